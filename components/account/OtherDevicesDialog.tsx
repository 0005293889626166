import { useTranslation } from 'react-i18next';
import { revokeOtherSessions } from '@/api/account';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/stores/toastStore';
import { useMutation } from '@tanstack/react-query';

export const OtherDevicesDialog = ({ onClose }: { onClose: () => void }) => {
  const { t } = useTranslation('settings');
  const revocation = useMutation({
    mutationFn: revokeOtherSessions,
    onSuccess: () => {
      showToast({ message: t('otherDevices.done') });
      onClose();
    }
  });
  return (
    <ConfirmDialog
      isOpen
      title={t('otherDevices.title')}
      message={t('otherDevices.message')}
      confirmLabel={t('otherDevices.confirm')}
      isLoading={revocation.isPending}
      error={revocation.error}
      onConfirm={revocation.mutate}
      onClose={onClose}
    />
  );
};
