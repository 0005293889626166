import { ne, sql } from 'drizzle-orm';

import { type Database, runTransaction } from '../database/connection';

import { type DataKeys, getKeyId } from './keys';
import { dataKeyIds } from './schema';
import { createSealer, createSealHeader } from './sealer';

type SealedColumn = { tableName: string; columnName: string; ownerColumnName: string };

/** Reads PostgreSQL's catalog, so that a new sealed column cannot be missed. */
const listSealedColumns = async (database: Database) => {
  const { rows } = await database.execute<SealedColumn>(sql`
    select sealed.table_name as "tableName", sealed.column_name as "columnName",
           coalesce(owner.column_name, 'id') as "ownerColumnName"
    from information_schema.columns sealed
    left join information_schema.columns owner
      on (owner.table_schema, owner.table_name, owner.column_name) = (sealed.table_schema, sealed.table_name, 'user_id')
    where sealed.table_schema = 'public' and starts_with(sealed.column_name, 'sealed_')`);
  return rows;
};

const resealColumn = async (database: Database, dataKeys: DataKeys, target: SealedColumn): Promise<number> => {
  const sealer = createSealer(dataKeys);
  const header = createSealHeader(dataKeys[0]);
  const table = sql.identifier(target.tableName);
  const column = sql.identifier(target.columnName);
  const ownerColumn = sql.identifier(target.ownerColumnName);
  const usesPreviousKey = sql`substr(${column}, 1, ${header.length}) <> ${header}`;

  // The row locks keep each ctid valid, and keep a user's concurrent write from being overwritten.
  const resealOwnerRows = (ownerId: string) =>
    runTransaction(database, async (transaction) => {
      const { rows } = await transaction.execute<{ ctid: string; sealed: Buffer }>(sql`
        select ctid, ${column} as sealed from ${table}
        where ${ownerColumn} = ${ownerId} and ${usesPreviousKey} for update skip locked`);
      for (const { ctid, sealed } of rows) {
        const resealed = sealer.seal(sealer.unseal(sealed, ownerId), ownerId);
        await transaction.execute(sql`update ${table} set ${column} = ${resealed} where ctid = ${ctid}`);
      }
      return rows.length;
    });

  const listRemainingOwners = async () => {
    const query = sql`select distinct ${ownerColumn} as "ownerId" from ${table} where ${usesPreviousKey}`;
    return (await database.execute<{ ownerId: string }>(query)).rows;
  };

  let valueCount = 0;
  // Rows that were locked are skipped, which avoids deadlocks, and are found again by the next pass.
  for (let owners = await listRemainingOwners(); owners.length > 0; owners = await listRemainingOwners()) {
    for (const { ownerId } of owners) valueCount += await resealOwnerRows(ownerId);
  }
  return valueCount;
};

/** Re-encrypts every value under the current key and retires the previous keys. Returns the number of values changed. */
export const resealDatabase = async (database: Database, dataKeys: DataKeys): Promise<number> => {
  let valueCount = 0;
  for (const column of await listSealedColumns(database)) valueCount += await resealColumn(database, dataKeys, column);
  await database.delete(dataKeyIds).where(ne(dataKeyIds.id, getKeyId(dataKeys[0])));
  return valueCount;
};
