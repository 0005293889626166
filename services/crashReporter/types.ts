export type CrashReporter = {
  /** Reports a render crash that the error boundary caught. */
  reportCrash: (error: unknown) => void;
};
