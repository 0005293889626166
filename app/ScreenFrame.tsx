import type { ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createDeferredComponent } from './createDeferredComponent';

const MiniPlayer = createDeferredComponent('MiniPlayer');

/** Keeps a stack screen clear of the keyboard and the home indicator, and shows the mini player below it. */
export const ScreenFrame = ({ children }: { children: ReactElement }) => {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
      {/* Android is edge-to-edge and does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {children}
      </KeyboardAvoidingView>
      <MiniPlayer />
    </View>
  );
};
