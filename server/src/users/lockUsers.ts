import { inArray } from 'drizzle-orm';

import type { Transaction } from '../database/connection';

import { users } from './schema';

/** Locks the users' rows until `transaction` ends. The fixed order prevents a deadlock between two callers. */
export const lockUsers = async (transaction: Transaction, userIds: string[]): Promise<void> => {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
};
