import type { UserRecord } from '../../../server/src/users/store';

/** The state that the in-memory stores share. */
export type MemoryDatabase = {
  users: Map<string, UserRecord>;
  /** The counterpart of a foreign key's ON DELETE action. */
  onUserDeleted: (listener: (userId: string) => void) => void;
  deleteUser: (userId: string) => void;
};

export const createMemoryDatabase = (): MemoryDatabase => {
  const users = new Map<string, UserRecord>();
  const listeners: ((userId: string) => void)[] = [];

  return {
    users,
    onUserDeleted: (listener) => {
      listeners.push(listener);
    },
    deleteUser: (userId) => {
      users.delete(userId);
      for (const listener of listeners) listener(userId);
    }
  };
};

export const deleteWhere = <Key, Value>(map: Map<Key, Value>, predicate: (value: Value, key: Key) => boolean): void => {
  for (const [key, value] of map) {
    if (predicate(value, key)) map.delete(key);
  }
};
