import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';

/** Asks before the screen closes with an answer that could not be saved. */
export const UnsavedAnswerGuard = ({ isActive }: { isActive: boolean }) => {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmDialog
        isOpen
        title={t('exercise.discardTitle')}
        message={t('exercise.discardMessage')}
        confirmLabel={t('exercise.discard')}
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
};
