import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showSaveError } from '@/hooks/showSaveError';

type Props = { subject: 'refused' | 'recovered' | 'versions'; onDiscard: () => Promise<void> };

export const DiscardButton = ({ subject, onDiscard }: Props) => {
  const { t } = useTranslation('sync');
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmDiscard = () => {
    setIsConfirming(false);
    onDiscard().catch(showSaveError);
  };

  return (
    <>
      <Button variant="dangerText" isCompact label={t('discard')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t(`${subject}.discardTitle`)}
        message={t(`${subject}.discardMessage`)}
        confirmLabel={t('confirmDiscard')}
        onConfirm={confirmDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};
