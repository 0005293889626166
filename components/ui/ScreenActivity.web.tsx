import { Activity, type ReactNode, useEffect, useRef } from 'react';
import { useIsFocused } from '@react-navigation/native';

/**
 * Suspends the effects of its children while another screen is open. In a browser a covered screen is `display: none`,
 * where FlashList would measure each row as 0 high, render every row and lose its scroll position.
 */
export const ScreenActivity = ({ children }: { children: ReactNode }) => {
  const isFocused = useIsFocused();
  const scrollerRef = useRef<EventTarget>(null);

  // react-native-web reports the end of a scroll 100 ms late, and with offset 0 if the screen is covered by then.
  useEffect(() => {
    if (isFocused) scrollerRef.current?.dispatchEvent(new Event('scroll'));
  }, [isFocused]);

  return (
    <div style={{ display: 'contents' }} onScrollCapture={({ target }) => (scrollerRef.current = target)}>
      <Activity mode={isFocused ? 'visible' : 'hidden'}>{children}</Activity>
    </div>
  );
};
