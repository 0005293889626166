import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/RowCard';
import lightbulbIcon from '@iconify-icons/mdi/head-lightbulb-outline';
import { useNavigation } from '@react-navigation/native';

export const StartWorksheetRow = ({ entryId }: { entryId: string }) => {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  return (
    <RowCard
      icon={lightbulbIcon}
      title={t('editor.startWorksheet')}
      subtitle={t('editor.startWorksheetHint')}
      onPress={() => navigation.navigate('BeliefWorksheet', { entryId })}
    />
  );
};
