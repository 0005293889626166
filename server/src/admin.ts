import { resealDatabase } from './crypto/resealDatabase';
import { connectDatabase } from './database/connection';
import { openSqlStores } from './openSqlStores';
import { runEntryPoint } from './runEntryPoint';
import { readDatabaseSettings } from './settings';
import { StartupError } from './StartupError';

const USAGE = `Usage: node server/dist/admin.js <command>
  reseal         Re-encrypt everything under DATA_KEY, so that PREVIOUS_DATA_KEYS can be removed.
  after-restore  Make every device sync all of its records, after the database was restored from a backup.`;

runEntryPoint(async () => {
  const command = process.argv[2];
  if (command !== 'reseal' && command !== 'after-restore') throw new StartupError(USAGE);

  const { databaseUrl, dataKeys } = readDatabaseSettings(process.env);
  const stores = await openSqlStores(databaseUrl, dataKeys);

  if (command === 'reseal') {
    const database = connectDatabase(databaseUrl);
    const valueCount = await resealDatabase(database, dataKeys);
    await database.$client.end();
    console.log(`Resealed ${valueCount} values. The database no longer needs PREVIOUS_DATA_KEYS.`);
  } else {
    await stores.sync.startNewEpoch();
    console.log('Started a new sync epoch. Each device will upload what the backup lacks.');
  }
  await stores.close();
});
