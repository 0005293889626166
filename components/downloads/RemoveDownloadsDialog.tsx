import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { removeDownload } from '@/stores/downloadStore';
import type { ContentItem } from '@leeward/domain';
import { useMutation } from '@tanstack/react-query';

type Props = {
  /** The dialog is open while this is not empty. */
  items: ContentItem[];
  onClose: () => void;
};

export const RemoveDownloadsDialog = ({ items, onClose }: Props) => {
  const { t } = useTranslation('downloads');
  const removal = useMutation({
    mutationFn: () => Promise.all(items.map((item) => removeDownload(item.id))),
    onSuccess: onClose
  });
  return (
    <ConfirmDialog
      isOpen={items.length > 0}
      title={t('confirm.title', { count: items.length, title: items[0]?.title })}
      message={t('confirm.message', { count: items.length })}
      confirmLabel={t('confirm.action')}
      isLoading={removal.isPending}
      error={removal.error}
      onConfirm={removal.mutate}
      onClose={onClose}
    />
  );
};
