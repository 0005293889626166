import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useIsHiddenByLock } from '@/hooks/useAppLock';

import { AppSwitcherCover } from './AppSwitcherCover';
import { DoubleTapGuard } from './DoubleTapGuard';
import { GestureRoot } from './GestureRoot';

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
          {/* A browser's focus trap focuses the first focusable element, which must not be the backdrop. */}
          <View tabIndex={-1} className="flex-1 web:shadow-none web:outline-none">
            {children}
          </View>
        </KeyboardAvoidingView>
      </GestureRoot>
      <DoubleTapGuard />
      <AppSwitcherCover />
    </Modal>
  );
};
