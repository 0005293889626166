import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

// Conditions for CHECK constraints. DDL takes no parameters, so the constant values are inlined.

const toArrayLiteral = (values: readonly string[]) => sql.raw(`'{${values.join(',')}}'::text[]`);

export const isOneOf = (column: SQLWrapper, values: readonly string[]): SQL =>
  sql`${column} = any (${toArrayLiteral(values)})`;

export const isSubsetOf = (column: SQLWrapper, values: readonly string[]): SQL =>
  sql`${column} <@ ${toArrayLiteral(values)}`;

export const matchesPattern = (column: SQLWrapper, pattern: string): SQL => sql`${column} ~ ${sql.raw(`'${pattern}'`)}`;

export const isNotBlank = (column: SQLWrapper): SQL => matchesPattern(column, '[^[:space:]]');

export const isSlug = (column: SQLWrapper): SQL => matchesPattern(column, '^[a-z0-9][a-z0-9_-]{0,63}$');
