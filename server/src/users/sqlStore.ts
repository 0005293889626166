import { eq, type SQL } from 'drizzle-orm';

import type { Database } from '../database/connection';

import { deleteUser } from './deleteUser';
import { users } from './schema';
import type { UserStore } from './store';

export const createSqlUserStore = (database: Database): UserStore => {
  const findUser = async (condition: SQL) => {
    const [user] = await database.select().from(users).where(condition);
    return user;
  };

  return {
    insert: async (user) => {
      const { rowCount } = await database.insert(users).values(user).onConflictDoNothing();
      return rowCount === 1;
    },
    findById: (id) => findUser(eq(users.id, id)),
    findByEmail: (email) => findUser(eq(users.email, email)),
    update: async (id, changes) => {
      if (Object.keys(changes).length > 0) await database.update(users).set(changes).where(eq(users.id, id));
    },
    delete: (id) => deleteUser(database, id)
  };
};
