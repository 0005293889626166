import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/RowCard';
import { useIsSignedIn } from '@/hooks/useSession';
import phoneIcon from '@iconify-icons/mdi/phone-outline';
import { useNavigation } from '@react-navigation/native';

export const TalkToSomeoneCard = () => {
  const { t } = useTranslation('firstAid');
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  return (
    <RowCard
      icon={phoneIcon}
      color="ink"
      title={t('talk.title')}
      subtitle={t(isSignedIn ? 'talk.subtitle' : 'talk.guestSubtitle')}
      onPress={() => navigation.navigate('Help')}
    />
  );
};
