import { Platform } from 'react-native';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';

import type { DeviceLock } from './types';

const MAX_BLUR_INTENSITY = 1;

export const deviceLock: DeviceLock | undefined = {
  isEnrolled: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateUser: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
  // The system takes its snapshot before JavaScript could render a cover, so both covers are native.
  setAppSwitcherCover: (isCovered) => {
    if (Platform.OS === 'android') {
      return isCovered ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
    }
    return isCovered
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
};
