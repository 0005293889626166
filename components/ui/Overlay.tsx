import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useIsHiddenByLock } from '@/hooks/useAppLock';

import { GestureRoot } from './GestureRoot';
import { AppSwitcherCover } from './AppSwitcherCover';

type Props = { label: string; onClose: () => void; children: ReactNode };

/** The base of dialogs and sheets. A Modal traps focus, hides the screen from screen readers, and closes on Back or Escape. */
export const Overlay = ({ label, onClose, children }: Props) => {
  // A Modal is drawn above every view, so it would stay visible over the lock screen.
  const isHiddenByLock = useIsHiddenByLock();
  return (
    <Modal
      visible={!isHiddenByLock}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureRoot>
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          <View className="flex-1">{children}</View>
        </KeyboardAvoidingView>
      </GestureRoot>
      <AppSwitcherCover />
    </Modal>
  );
};
