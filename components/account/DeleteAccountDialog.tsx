import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { useDeleteAccount } from '@/hooks/useAccount';

export const DeleteAccountDialog = ({ onClose }: { onClose: () => void }) => {
  const { t } = useTranslation('settings');
  const deletion = useDeleteAccount();
  return (
    <ConfirmDialog
      isOpen
      title={t('deletion.title')}
      message={t('deletion.message')}
      confirmLabel={t('deletion.confirm')}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onClose={onClose}
    >
      <Notice message={t('deletion.subscription')} />
    </ConfirmDialog>
  );
};
