import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { extractCode } from '../../dev/server/extractCode';
import { startMailSink } from '../../dev/server/mailSink';
import { runWithClient } from '../../dev/server/postgres';
import { readCatalogueDirectory } from '../../server/src/catalogue/files';
import { CONTENT_DIRECTORY } from '../../server/src/paths';

import { startDatabaseProxy } from './support/databaseProxy';
import { createJournalChange } from './support/populateAccount';
import { buildReleaseServer, RELEASE_PUBLIC_URL, runAdminCommand, startReleaseServer } from './support/serverProcess';
import { createSyncClient } from './support/syncClient';
import { createTestDatabase, queryDatabase } from './support/testDatabase';
import { waitForBlockedQuery, waitUntil } from './support/waitUntil';

let database;
let databaseProxy;
let mailSink;
let latestMail;
let instances = [];

const startInstance = (settings = {}) =>
  startReleaseServer({ DATABASE_URL: databaseProxy.url, SMTP_URL: mailSink.smtpUrl, ...settings });

/** Registers on one instance and verifies on the other. */
const registerAccount = async () => {
  const fields = { email: `${randomUUID()}@example.com`, password: 'tide tables at dawn', displayName: 'Maya' };
  const { body } = await instances[0].request('POST', '/auth/register', { body: fields });
  return (await instances[1].request('POST', '/auth/verify', { body: { ...body, code: extractCode(latestMail) } }))
    .body;
};

/** Writes to both instances while `injectFault` runs, and reports which acknowledged entries were not stored. */
const writeDuringFault = async (injectFault) => {
  const account = await registerAccount();
  const acknowledgedIds = [[], []];
  const statuses = new Set();
  let isWriting = true;

  const runWriter = async (instanceIndex, batchSize) => {
    let cursor = null;
    while (isWriting) {
      const changes = Array.from({ length: batchSize }, () => createJournalChange(randomUUID(), 'An entry'));
      const response = await instances[instanceIndex]
        .request('POST', '/sync', { token: account.token, body: { cursor, changes } })
        .catch(() => ({ status: 'unreachable' }));
      statuses.add(response.status);
      if (response.status === 200) {
        acknowledgedIds[instanceIndex].push(...changes.map(({ id }) => id));
        cursor = response.body.cursor;
      } else {
        await sleep(5);
      }
    }
  };

  const waitForWrites = () => {
    const initialCounts = acknowledgedIds.map((ids) => ids.length);
    return waitUntil(() => acknowledgedIds.every((ids, index) => ids.length > initialCounts[index] + 10));
  };

  // One change is written with a single statement, and several with a transaction.
  const writers = [0, 1].flatMap((instanceIndex) =>
    [1, 1, 3, 3].map((batchSize) => runWriter(instanceIndex, batchSize))
  );
  try {
    await waitForWrites();
    await injectFault(waitForWrites);
    await waitForWrites();
  } finally {
    isWriting = false;
    await Promise.all(writers);
  }

  const { records } = await (await createSyncClient(instances[0], account)).pullAll();
  const storedIds = new Set(records.map(({ id }) => id));
  return { lostIds: acknowledgedIds.flat().filter((id) => !storedIds.has(id)), statuses: [...statuses].sort() };
};

beforeAll(async () => {
  buildReleaseServer();
  database = await createTestDatabase({ isEmpty: true });
  databaseProxy = await startDatabaseProxy(database.url);
  mailSink = await startMailSink((message) => {
    latestMail = message;
  });
  instances = await Promise.all([startInstance(), startInstance()]);
});

afterEach(() => databaseProxy.reconnect());

afterAll(async () => {
  await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
  await mailSink.stop();
  await databaseProxy.stop();
  await database.drop();
});

describe('startup', () => {
  test('two instances that start together on an empty database load the catalogue once', async () => {
    expect(await queryDatabase(database.url, 'select from content.questions')).toHaveLength(30);
  });

  test('no account is created', async () => {
    expect(await queryDatabase(database.url, 'select from users')).toEqual([]);
  });

  test('a missing setting is named', async () => {
    await expect(startInstance({ MAIL_FROM: '' })).rejects.toThrow(
      /^Exit code 1: Missing required settings: MAIL_FROM\.\n$/
    );
  });

  test('an unreachable database is reported in one sentence', async () => {
    databaseProxy.disconnect();
    await expect(startInstance()).rejects.toThrow(/^Exit code 1: Cannot connect to PostgreSQL .* DATABASE_URL\.\n$/);
  });
});

test('serves the media, timeline and cover of every shipped item', async () => {
  const { token, user } = await registerAccount();
  await queryDatabase(database.url, "update users set premium_expires_at = now() + '1 day' where id = $1", [user.id]);
  const sendAsSubscriber = (method, url) =>
    instances[0].request(method, url.replace(RELEASE_PUBLIC_URL, ''), { token });
  const shippedItems = await readCatalogueDirectory(path.join(CONTENT_DIRECTORY, 'rendered'));
  const listedItems = (await sendAsSubscriber('GET', '/content')).body.items.filter(({ mediaKey }) => mediaKey);

  const urls = listedItems.map(({ coverUrl }) => coverUrl);
  for (const { id, translations } of shippedItems) {
    urls.push(`/content/${id}/timeline?locale=es`);
    for (const mediaKey of new Set([translations.en.mediaKey, translations.es.mediaKey])) {
      urls.push((await sendAsSubscriber('GET', `/media/${mediaKey}`)).body.url);
    }
  }
  const responses = await Promise.all(urls.map((url) => sendAsSubscriber('HEAD', url)));

  expect(listedItems).toHaveLength(shippedItems.filter(({ isLessonVideo }) => !isLessonVideo).length);
  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
});

describe('two instances', () => {
  test('share one rate limit', async () => {
    const statuses = [];
    for (let index = 0; index < 6; index += 1) {
      const body = { email: 'limited@example.com' };
      statuses.push((await instances[index % 2].request('POST', '/auth/reset', { body })).status);
    }
    expect(statuses).toEqual([202, 202, 202, 202, 202, 429]);
  });

  test('ignore X-Forwarded-For without TRUSTED_PROXIES', async () => {
    const body = { email: 'forwarded@example.com' };
    const requests = [1, 2, 3, 4, 5, 6].map((host) =>
      instances[0].request('POST', '/auth/reset', { body, ip: `203.0.113.${host}` })
    );
    expect((await Promise.all(requests)).map(({ status }) => status)).toContain(429);
  });

  test('lose no acknowledged write when one is killed', async () => {
    const result = await writeDuringFault(async () => {
      await instances[0].stop('SIGKILL');
      instances[0] = await startInstance();
    });
    expect(result).toEqual({ lostIds: [], statuses: [200, 'unreachable'] });
  });

  test('answer 503 while the database is cut off, recover and lose no acknowledged write', async () => {
    const result = await writeDuringFault(async (waitForWrites) => {
      // More outages than pooled connections, so that leaking one per outage would exhaust the pool.
      for (let outageCount = 0; outageCount < 12; outageCount += 1) {
        databaseProxy.disconnect();
        await waitUntil(async () => (await instances[0].request('GET', '/health')).status === 503);
        databaseProxy.reconnect();
        await waitForWrites();
      }
    });
    expect(result).toEqual({ lostIds: [], statuses: [200, 503] });
  });
});

test('the after-restore command starts a new sync epoch', async () => {
  const { sendChanges } = await createSyncClient(instances[0], await registerAccount());
  const { epoch } = await sendChanges([]);
  runAdminCommand('after-restore', { DATABASE_URL: database.url });
  expect((await sendChanges([])).epoch).not.toBe(epoch);
});

test('SIGTERM lets a request in progress finish, then exits with code 0', async () => {
  const { token } = await registerAccount();
  const instance = await startInstance();

  await runWithClient(database.url, async (client) => {
    await client.query('begin; lock table users in exclusive mode');
    const response = instance.request('PATCH', '/me', { token, body: { displayName: 'Changed' } });
    await waitForBlockedQuery(client);

    const exitCode = instance.stop('SIGTERM');
    await waitUntil(() =>
      instance.request('GET', '/health').then(
        () => false,
        () => true
      )
    );
    await client.query('commit');

    expect([(await response).status, await exitCode]).toEqual([200, 0]);
  });
});
