import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { ErrorNotice } from './Notice';
import { Text } from './Text';

type Props = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  isLoading?: boolean;
  error?: unknown;
  children?: ReactNode;
};

/** Asks before a destructive action. */
export const ConfirmDialog = ({
  message,
  confirmLabel,
  onConfirm,
  isLoading,
  error,
  children,
  ...dialogProps
}: Props) => {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps}>
      <Text color="mist">{message}</Text>
      {children}
      <ErrorNotice error={error} />
      <Button variant="danger" label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
      <Button variant="secondary" label={t('actions.cancel')} onPress={dialogProps.onClose} />
    </Dialog>
  );
};
