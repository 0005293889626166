import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/RowCard';
import shieldIcon from '@iconify-icons/mdi/shield-outline';
import { useNavigation } from '@react-navigation/native';

/** Shown with each relationship exercise, none of which suits a relationship with fear or control. */
export const AbuseHelpCard = () => {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  return (
    <RowCard
      icon={shieldIcon}
      title={t('abuse.title')}
      subtitle={t('abuse.summary')}
      onPress={() => navigation.navigate('Help')}
    />
  );
};
