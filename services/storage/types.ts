export type StorageEntry = readonly [key: string, value: string];

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  /** Returns the values in the order of `keys`. */
  getItems: (keys: readonly string[]) => Promise<(string | null)[]>;
  setItem: (key: string, value: string) => Promise<void>;
  setItems: (entries: readonly StorageEntry[]) => Promise<void>;
  removeItems: (keys: readonly string[]) => Promise<void>;
  listKeys: (prefix: string) => Promise<string[]>;
};
