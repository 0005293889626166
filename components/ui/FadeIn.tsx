import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { MotiView } from 'moti';

/** Fades its children in when it mounts. Change its `key` to replay. */
export const FadeIn = ({ children }: { children: ReactNode }) => {
  const isMotionReduced = useReducedMotion();
  return (
    <MotiView
      from={{ opacity: isMotionReduced ? 1 : 0 }}
      animate={{ opacity: 1 }}
      transition={{ type: 'timing', duration: 260 }}
    >
      {children}
    </MotiView>
  );
};
