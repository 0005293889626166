import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useIsSignedIn } from '@/hooks/useSession';
import phoneIcon from '@iconify-icons/mdi/phone-outline';
import { useNavigation } from '@react-navigation/native';

export const TalkToSomeoneCard = () => {
  const { t } = useTranslation('firstAid');
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  return (
    <Card hasPadding={false}>
      <ListRow
        icon={phoneIcon}
        color="ink"
        title={t('talk.title')}
        subtitle={t(isSignedIn ? 'talk.subtitle' : 'talk.guestSubtitle')}
        onPress={() => navigation.navigate('Help')}
      />
    </Card>
  );
};
