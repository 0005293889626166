import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { toast, Toaster } from 'sonner-native';
import { useToastStore } from '@/stores/toastStore';

import { Button } from './Button';
import { Text } from './Text';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 10_000;

// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 84;

// The library's own overlay is modal, which confines VoiceOver to the toast.
const NonModalOverlay = ({ children }: { children: ReactNode }) => (
  <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>
);

export const ToastHost = () => {
  const insets = useSafeAreaInsets();
  const queue = useToastStore((state) => state.queue);

  useEffect(() => {
    if (queue.length === 0) return;
    useToastStore.setState((state) => ({ queue: state.queue.slice(queue.length) }));
    for (const { message, isError, action } of queue) {
      AccessibilityInfo.announceForAccessibility(message);
      const runAction = () => {
        toast.dismiss(toastId);
        action?.onPress();
      };
      const toastId = toast.custom(
        <View className="mx-4 min-h-12 flex-row items-center rounded-control border border-outline bg-raised pl-4">
          <Text role="alert" variant="smallStrong" color={isError ? 'danger' : 'ink'} className="flex-1 py-3 pr-4">
            {message}
          </Text>
          {action && <Button variant="text" isCompact label={action.label} onPress={runAction} />}
        </View>,
        { duration: action ? DURATION_WITH_ACTION_MS : DURATION_MS }
      );
    }
  }, [queue]);

  return (
    <Toaster
      theme="dark"
      position="bottom-center"
      offset={insets.bottom + BOTTOM_OFFSET}
      visibleToasts={2}
      ToasterOverlayWrapper={Platform.select({ ios: NonModalOverlay })}
    />
  );
};
