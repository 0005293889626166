import type { DeviceLock } from './types';

/** A page cannot ask for the device's passcode, so the web app offers no app lock. */
export const deviceLock: DeviceLock | undefined = undefined;
