export type Push = {
  /** Resolves to true if notifications are allowed. */
  requestPermission: () => Promise<boolean>;
  /** Replaces any earlier schedule. `time` is the local time as "HH:mm". */
  schedule: (time: string) => Promise<void>;
  cancel: () => Promise<void>;
};
