import { createSqlAppleAccountStore } from './apple/sqlStore';
import { createSqlCompassStore } from './compass/sqlStore';
import { createSqlContentStore } from './content/sqlStore';
import { createSqlCourseStore } from './courses/sqlStore';
import type { DataKeys } from './crypto/keys';
import { registerDataKey } from './crypto/registerDataKey';
import { createSealer } from './crypto/sealer';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { createSqlMapStore } from './maps/sqlStore';
import { createSqlPendingActionStore } from './pendingActions/sqlStore';
import { createSqlPurchaseStore } from './purchases/sqlStore';
import { createSqlRateLimitStore } from './rateLimits/sqlStore';
import { createSqlSessionStore } from './sessions/sqlStore';
import { createSqlSyncStore } from './sync/sqlStore';
import { createSqlUserStore } from './users/sqlStore';
import type { Stores } from './stores';

// Frees the connections to a database host that stops answering without closing them, as in a failover.
const QUERY_TIMEOUT_MS = 30_000;

/** Connects to PostgreSQL, applies pending migrations and checks `dataKeys` against the database. */
export const openSqlStores = async (databaseUrl: string, dataKeys: DataKeys): Promise<Stores> => {
  await migrateDatabase(databaseUrl);

  const database = connectDatabase(databaseUrl, QUERY_TIMEOUT_MS);
  const close = () => database.$client.end();
  try {
    await registerDataKey(database, dataKeys);
  } catch (error) {
    await close();
    throw error;
  }

  const sealer = createSealer(dataKeys);
  return {
    appleAccounts: createSqlAppleAccountStore(database, sealer),
    compass: createSqlCompassStore(database),
    content: createSqlContentStore(database),
    courses: createSqlCourseStore(database),
    maps: createSqlMapStore(database, sealer),
    pendingActions: createSqlPendingActionStore(database, sealer),
    purchases: createSqlPurchaseStore(database),
    rateLimits: createSqlRateLimitStore(database),
    sessions: createSqlSessionStore(database),
    sync: createSqlSyncStore(database, sealer),
    users: createSqlUserStore(database),
    checkHealth: async () => {
      await database.execute('select 1');
    },
    close
  };
};
