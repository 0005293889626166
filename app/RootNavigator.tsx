import { useIsSignedIn } from '@/hooks/useSession';

import { AUTH_SCREENS } from './auth/screens';
import { MAIN_SCREENS } from './main/screens';
import { WELCOME_SCREENS } from './welcome/screens';
import { ScreenStack } from './ScreenStack';

/** The one guard: without a session the private screens are not registered at all. */
export const RootNavigator = () => (
  <ScreenStack screens={useIsSignedIn() ? MAIN_SCREENS : [...WELCOME_SCREENS, ...AUTH_SCREENS]} />
);
