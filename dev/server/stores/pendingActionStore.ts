import type { PendingAction, PendingActionStore, Purpose } from '../../../server/src/pendingActions/store';

import { deleteWhere } from './memoryDatabase';

export const createMemoryPendingActionStore = (): PendingActionStore => {
  const entries = new Map<string, { action: PendingAction; attemptCount: number }>();

  const listByPurpose = <P extends Purpose>(purpose: P) =>
    [...entries.values()]
      .map(({ action }) => action)
      .filter((action): action is PendingAction<P> => action.purpose === purpose);

  return {
    insert: async (action) => {
      entries.set(action.id, { action, attemptCount: 0 });
    },
    find: async (purpose, id, now) =>
      listByPurpose(purpose).find((action) => action.id === id && action.expiresAt > now),
    recordAttempt: async (id, maxAttempts) => {
      const entry = entries.get(id);
      if (!entry || entry.attemptCount >= maxAttempts) return false;
      entry.attemptCount += 1;
      return true;
    },
    listByPurpose: async (purpose) => listByPurpose(purpose),
    delete: async (id) => entries.delete(id),
    deleteByEmail: async (email) => deleteWhere(entries, ({ action }) => action.email === email),
    deleteExpired: async (now) => deleteWhere(entries, ({ action }) => action.expiresAt <= now)
  };
};
