import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runWithClient } from '../../../dev/server/postgres';

const GUIDE = readFileSync(path.join(__dirname, '../../../docs/content.md'), 'utf8');

export const listSqlExamples = (markdown = GUIDE) =>
  [...markdown.matchAll(/```sql\n(.*?)```/gs)].map((match) => match[1]);

/** Returns the first SQL example under `heading` in docs/content.md. */
export const getSqlExample = (heading: string) => listSqlExamples(GUIDE.split(`## ${heading}\n`)[1] ?? '')[0];

/** Returns a function that runs SQL on the server's database with the role leeward_editor. */
export const createEditorConsole = (server: { databaseUrl?: string }) => (statement: string) =>
  runWithClient(server.databaseUrl, (client) => client.query(`set role leeward_editor; ${statement}`));
