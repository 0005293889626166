import { Activity, type ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';

/**
 * Suspends the effects of its children while another screen is open. In a browser a covered screen is `display: none`,
 * where FlashList would measure each row as 0 high, render every row and lose its scroll position.
 */
export const ScreenActivity = ({ children }: { children: ReactNode }) => (
  <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>
);
