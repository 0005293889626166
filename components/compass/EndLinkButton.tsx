import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { endLink } from '@/api/compass';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { useCompassMutation } from '@/hooks/useCompass';
import unlinkIcon from '@iconify-icons/mdi/link-variant-off';

export const EndLinkButton = ({ partnerName }: { partnerName: string }) => {
  const { t } = useTranslation('compass');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { mutate, isPending, error } = useCompassMutation(endLink);
  return (
    <>
      <IconButton icon={unlinkIcon} color="mist" label={t('end.action')} onPress={() => setIsDialogOpen(true)} />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={t('end.title', { name: partnerName })}
        message={t('end.message')}
        confirmLabel={t('end.action')}
        isLoading={isPending}
        error={error}
        onConfirm={mutate}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
};
