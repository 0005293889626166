import type { UserStore } from '../../../server/src/users/store';

import type { MemoryDatabase } from './memoryDatabase';

export const createMemoryUserStore = ({ users, deleteUser }: MemoryDatabase): UserStore => {
  const findByEmail = (email: string) => [...users.values()].find((user) => user.email === email);

  return {
    insert: async (user) => {
      if (findByEmail(user.email)) return false;
      users.set(user.id, user);
      return true;
    },
    findById: async (id) => users.get(id),
    findByEmail: async (email) => findByEmail(email),
    update: async (id, changes) => {
      const user = users.get(id);
      if (user) users.set(id, { ...user, ...changes });
    },
    delete: async (id) => deleteUser(id)
  };
};
