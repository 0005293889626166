import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

type Props = { onDiscard: () => void; onClose: () => void };

export const DiscardDialog = ({ onDiscard, onClose }: Props) => {
  const { t } = useTranslation('journal');
  return (
    <ConfirmDialog
      isOpen
      title={t('record.discardTitle')}
      message={t('record.discardMessage')}
      confirmLabel={t('record.discard')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
};
