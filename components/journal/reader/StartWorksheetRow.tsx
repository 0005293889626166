import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import lightbulbIcon from '@iconify-icons/mdi/head-lightbulb-outline';
import { useNavigation } from '@react-navigation/native';

export const StartWorksheetRow = ({ entryId }: { entryId: string }) => {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={lightbulbIcon}
        title={t('editor.startWorksheet')}
        subtitle={t('editor.startWorksheetHint')}
        onPress={() => navigation.navigate('BeliefWorksheet', { entryId })}
      />
    </ListGroup>
  );
};
