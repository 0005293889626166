import Constants from 'expo-constants';
import { disable as disableRejectionTracking } from 'promise/setimmediate/rejection-tracking';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { redactError } from './redactError';
import type { CrashReporter } from './types';

/** Returns undefined in a build without Firebase credentials. */
export const startCrashReporter = (): CrashReporter | undefined => {
  if (!Constants.expoConfig?.extra?.hasFirebase) return undefined;

  // getCrashlytics() installs two handlers that send messages verbatim: one for errors and one for rejections.
  const crashlytics = getCrashlytics();
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleError(redactError(error), isFatal));
  disableRejectionTracking();

  return { reportCrash: (error) => recordError(crashlytics, redactError(error)) };
};
