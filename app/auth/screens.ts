import { createDeferredScreens } from '../createDeferredComponent';

export const AUTH_SCREENS = createDeferredScreens(['SignIn', 'Register', 'ResetPassword']);
