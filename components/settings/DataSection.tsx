import { useTranslation } from 'react-i18next';
import { ExportWritingRow } from '@/components/export/ExportWritingRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useExportUserData } from '@/hooks/useAccount';
import { showErrorToast } from '@/stores/toastStore';
import jsonIcon from '@iconify-icons/mdi/code-json';
import syncIcon from '@iconify-icons/mdi/sync';
import downloadIcon from '@iconify-icons/mdi/tray-arrow-down';
import { useNavigation } from '@react-navigation/native';

export const DataSection = () => {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const dataExport = useExportUserData();

  const startExport = () => {
    if (!dataExport.isPending) dataExport.mutate(undefined, { onError: showErrorToast });
  };

  return (
    <Section title={t('sections.data')}>
      <ListGroup>
        <ListRow icon={downloadIcon} title={t('rows.downloads')} onPress={() => navigation.navigate('Downloads')} />
        <ListRow icon={syncIcon} title={t('rows.sync')} onPress={() => navigation.navigate('Sync')} />
        <ExportWritingRow />
        <ListRow
          icon={jsonIcon}
          title={t('dataCopy.title')}
          subtitle={t(dataExport.isPending ? 'dataCopy.preparing' : 'dataCopy.subtitle')}
          onPress={startExport}
        />
      </ListGroup>
    </Section>
  );
};
