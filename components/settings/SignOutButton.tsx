import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { useSignOut } from '@/hooks/useAccount';
import { syncNow, useSyncStatus } from '@/hooks/useSyncStatus';

export const SignOutButton = () => {
  const { t } = useTranslation('settings');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { isLoaded, unsentCount, recoveredDraftCount } = useSyncStatus();
  const signOut = useSignOut();
  const deviceOnlyCount = unsentCount + recoveredDraftCount;

  const openDialog = () => {
    void syncNow();
    setIsDialogOpen(true);
  };

  return (
    <>
      <Button variant="secondary" className="mt-2" label={t('signOut.action')} onPress={openDialog} />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t(deviceOnlyCount > 0 ? 'signOut.discardAndSignOut' : 'signOut.action')}
        isLoading={!isLoaded || signOut.isPending}
        onConfirm={signOut.mutate}
        onClose={() => setIsDialogOpen(false)}
      >
        {deviceOnlyCount > 0 && <Notice isError message={t('signOut.unsent', { count: deviceOnlyCount })} />}
      </ConfirmDialog>
    </>
  );
};
