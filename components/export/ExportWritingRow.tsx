import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { showToast } from '@/stores/toastStore';
import exportIcon from '@iconify-icons/mdi/file-export-outline';
import { useMutation } from '@tanstack/react-query';

import { exportWriting } from './exportWriting';

export const ExportWritingRow = () => {
  const { t } = useTranslation('journal');
  const syncStatus = useSyncStatus();
  const isIncomplete = syncStatus.isLoaded && syncStatus.lastSyncedAt === null;
  const { mutate, isPending } = useMutation({
    mutationFn: exportWriting,
    onError: () => showToast({ message: t('export.failed'), isError: true })
  });
  const description = t(isIncomplete ? 'export.incomplete' : 'export.subtitle');

  return (
    <ListRow
      icon={exportIcon}
      title={t('export.title')}
      subtitle={isPending ? t('export.preparing') : description}
      onPress={() => {
        if (!isPending) mutate({ isIncomplete });
      }}
    />
  );
};
