export type DeviceLock = {
  /** True if the device has a passcode or biometrics. */
  isEnrolled: () => Promise<boolean>;
  /** Shows the system prompt, and resolves to true if the user passed it. */
  authenticateUser: (promptMessage: string) => Promise<boolean>;
  setAppSwitcherCover: (isCovered: boolean) => Promise<void>;
};
