import { randomUUID } from 'node:crypto';

/** Returns a stamp in the past, `minute` minutes after a fixed time. */
export const createStamp = (minute: number) => new Date(Date.UTC(2024, 0, 1, 0, minute)).toISOString();

/** `data` is null for a deletion. */
export const createChange = (kind, id, data, overrides = {}) => ({
  changeId: randomUUID(),
  kind,
  id,
  updatedAt: createStamp(0),
  baseUpdatedAt: null,
  ...(data === null ? { deleted: true } : { data }),
  ...overrides
});

/** Calls POST /sync as `account`, or as a new account. */
export const createSyncClient = async (server, account?) => {
  const { token, user } = account ?? (await server.createAccount());

  const sendChanges = async (changes, cursor = null) => {
    const { status, body } = await server.request('POST', '/sync', { token, body: { cursor, changes } });
    if (status !== 200) throw new Error(`POST /sync returned status ${status} with code ${body.code}.`);
    return body;
  };

  const pullAll = async (cursor = null) => {
    const page = await sendChanges([], cursor);
    const rest = page.more ? await pullAll(page.cursor) : { records: [], cursor: page.cursor };
    return { records: [...page.changes, ...rest.records], cursor: rest.cursor };
  };

  return { token, userId: user.id, sendChanges, pullAll };
};
