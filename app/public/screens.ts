import { createDeferredScreens } from '../createDeferredComponent';

/** Reachable with and without a session. */
export const PUBLIC_SCREENS = createDeferredScreens([
  'FirstAid',
  'FirstAidNeed',
  'Player',
  'Help',
  'Join',
  'About',
  'Privacy'
]);
