import { useState } from 'react';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';

import { DiscardDialog } from './DiscardDialog';

type Props = { isActive: boolean; onDiscard?: () => void };

/** While active, asks before Back or a swipe closes the screen. */
export const LeaveGuard = ({ isActive, onDiscard }: Props) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const discardAndLeave = () => {
    setBlockedAction(null);
    onDiscard?.();
    navigation.dispatch(blockedAction);
  };

  return <DiscardDialog onDiscard={discardAndLeave} onClose={() => setBlockedAction(null)} />;
};
