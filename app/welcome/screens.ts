import { WelcomeScreen } from '@/components/welcome/WelcomeScreen';

import { createDeferredScreens } from '../createDeferredComponent';

export const WELCOME_SCREENS = [
  { name: 'Welcome' as const, component: WelcomeScreen },
  ...createDeferredScreens(['Introduction'])
];
