import type { AppleAccount, AppleAccountStore } from '../../../server/src/apple/store';

import { deleteWhere, type MemoryDatabase } from './memoryDatabase';

export const createMemoryAppleAccountStore = ({ onUserDeleted }: MemoryDatabase): AppleAccountStore => {
  const accountsBySubject = new Map<string, AppleAccount>();
  onUserDeleted((userId) => deleteWhere(accountsBySubject, (account) => account.userId === userId));

  return {
    findUserId: async (subject) => accountsBySubject.get(subject)?.userId,
    listByUser: async (userId) => [...accountsBySubject.values()].filter((account) => account.userId === userId),
    upsert: async (account) => {
      accountsBySubject.set(account.subject, account);
    }
  };
};
