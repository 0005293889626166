import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { toast, Toaster } from 'sonner-native';
import { useToastStore } from '@/stores/toastStore';

import { Button } from './Button';
import { Text } from './Text';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 10_000;

export const ToastHost = () => {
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

  // The offset clears the tab bar and a screen's footer button.
  return <Toaster theme="dark" position="bottom-center" offset={84} visibleToasts={2} />;
};
