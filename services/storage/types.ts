type StorageEntry = readonly [key: string, value: string];

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  /** Returns the values in the order of `keys`. */
  getItems: (keys: readonly string[]) => Promise<(string | null)[]>;
  setItem: (key: string, value: string) => Promise<void>;
  setItems: (entries: readonly StorageEntry[]) => Promise<void>;
  removeItems: (keys: readonly string[]) => Promise<void>;
  listKeys: (prefix: string) => Promise<string[]>;
  listEntries: (prefix: string) => Promise<StorageEntry[]>;
};

/** Coordinates the instances of the app that share one storage, such as two browser tabs. */
export type StorageCoordinator = {
  /** Runs the tasks of one `lockName` one at a time, in the order of the calls. */
  runExclusive: <Result>(lockName: string, task: () => Promise<Result>) => Promise<Result>;
  /** Tells the other instances that the values of `keys` have changed. */
  publishChange: (keys: string[]) => void;
  subscribeToChanges: (listener: (keys: string[]) => unknown) => () => void;
};
