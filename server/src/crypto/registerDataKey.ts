import { sql } from 'drizzle-orm';

import { type Database, runTransaction } from '../database/connection';
import { StartupError } from '../StartupError';

import { type DataKeys, getKeyId } from './keys';
import { dataKeyIds } from './schema';

/** Records the current key's id. Throws if the database has used a key that `dataKeys` lacks. */
export const registerDataKey = (database: Database, dataKeys: DataKeys): Promise<void> =>
  runTransaction(database, async (transaction) => {
    // Without the lock, two instances with different keys could both claim an empty database.
    await transaction.execute(sql`lock table ${dataKeyIds} in exclusive mode`);

    const availableIds = dataKeys.map(getKeyId);
    const usedKeys = await transaction.select().from(dataKeyIds);
    const missingKey = usedKeys.find(({ id }) => !availableIds.includes(id));
    if (missingKey) {
      throw new StartupError(
        `The database is sealed with another key (id ${missingKey.id}): set that key as DATA_KEY or add it to PREVIOUS_DATA_KEYS.`
      );
    }

    await transaction
      .insert(dataKeyIds)
      .values({ id: getKeyId(dataKeys[0]) })
      .onConflictDoNothing();
  });
