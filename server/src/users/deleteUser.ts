import { eq } from 'drizzle-orm';

import { links } from '../compass/schema';
import { type Database, runTransaction } from '../database/connection';
import { purchases } from '../purchases/schema';
import { syncCounters } from '../sync/schema';

import { lockUsers } from './lockUsers';
import { users } from './schema';

/** Foreign keys delete the user's rows. The statements before the last take locks in the order that writers do. */
export const deleteUser = (database: Database, userId: string): Promise<void> =>
  runTransaction(database, async (transaction) => {
    // A sync or a purchase locks its own row before the user's, so the cascade alone would deadlock with it.
    await transaction.delete(syncCounters).where(eq(syncCounters.userId, userId));
    await transaction.delete(purchases).where(eq(purchases.userId, userId));

    // The cascade also updates the partner's side of the link.
    const [link] = await transaction.select().from(links).where(eq(links.userId, userId));
    if (link?.partnerId) await lockUsers(transaction, [userId, link.partnerId]);

    await transaction.delete(users).where(eq(users.id, userId));
  });
