import type { ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const FADE_IN_STYLE = { animationName: { from: { opacity: 0 }, to: { opacity: 1 } }, animationDuration: 260 };

/** Fades its children in when it mounts. Change its `key` to replay. */
export const FadeIn = ({ children }: { children: ReactNode }) => (
  <Animated.View style={useReducedMotion() ? undefined : FADE_IN_STYLE}>{children}</Animated.View>
);
