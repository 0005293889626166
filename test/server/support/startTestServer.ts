import { randomUUID } from 'node:crypto';

import { startAppleIssuer } from '../../../dev/server/apple/startAppleIssuer';
import { DEV_SETTINGS, DEV_SHUTDOWN_TIMEOUT_MS, type StoreKind } from '../../../dev/server/devSettings';
import { createSandboxPurchaseVerifier } from '../../../dev/server/sandboxPurchaseVerifier';
import { createMemoryStores } from '../../../dev/server/stores/createMemoryStores';
import { createAppleClient } from '../../../server/src/apple/httpClient';
import { hashPassword } from '../../../server/src/auth/passwords';
import type { ServerOptions } from '../../../server/src/context';
import { createServer } from '../../../server/src/createServer';
import { stopListening } from '../../../server/src/http/lifecycle';
import { loadCatalogue } from '../../../server/src/loadCatalogue';
import { openSqlStores } from '../../../server/src/openSqlStores';
import { CONTENT_DIRECTORY } from '../../../server/src/paths';
import { startSession } from '../../../server/src/sessions/session';
import { createUserRecord } from '../../../server/src/users/user';

import { type RequestOptions, sendRequest } from './sendRequest';
import { createTestClock } from './testClock';
import { createTestDatabase } from './testDatabase';
import { createTestMailbox } from './testMailbox';

export type TestServerOptions = Partial<Omit<ServerOptions, 'stores' | 'clock'>> & {
  storeKind?: StoreKind;
  /** An existing database to use instead of a throw-away one. `stop` does not drop it. */
  databaseUrl?: string;
  /** Defaults to the shipped catalogue. Null loads none. */
  contentDirectory?: string | null;
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestAccount = Awaited<ReturnType<TestServer['createAccount']>>;

export const TEST_PASSWORD = 'quiet-test-harbour';
// Far enough back that items stay published when a test moves the clock into the past.
const CATALOGUE_PUBLISHED_AT = new Date('2020-01-01T00:00:00Z');

let testPasswordHash: Promise<string> | undefined;

/** Starts the real API on a loopback port, with the dev stand-ins for Apple and billing and an in-memory mailbox. */
export const startTestServer = async (options: TestServerOptions = {}) => {
  const {
    storeKind = 'postgres',
    databaseUrl: existingUrl,
    contentDirectory = CONTENT_DIRECTORY,
    ...overrides
  } = options;
  const ownDatabase = storeKind === 'postgres' && !existingUrl ? await createTestDatabase() : undefined;
  const databaseUrl = existingUrl ?? ownDatabase?.url;
  const dataKeys = overrides.dataKeys ?? DEV_SETTINGS.dataKeys;
  const stores = databaseUrl ? await openSqlStores(databaseUrl, dataKeys) : createMemoryStores();
  if (contentDirectory) await loadCatalogue(stores, contentDirectory, CATALOGUE_PUBLISHED_AT);

  const clock = createTestClock();
  const mailbox = createTestMailbox();
  const appleIssuer = await startAppleIssuer();
  const app = await createServer({
    ...DEV_SETTINGS,
    trustedProxies: ['loopback'],
    log: { level: 'silent' },
    stores,
    clock,
    mailer: mailbox,
    apple: createAppleClient(appleIssuer.settings),
    purchases: createSandboxPurchaseVerifier(),
    ...overrides
  });
  if (!overrides.log) {
    // The server's log omits error messages, which a failing test needs.
    app.addHook('onError', async (_request, _reply, error) => {
      if (!error.statusCode) console.error(error);
    });
  }
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  /** Creates a signed-in account without the mail round trip. */
  const createAccount = async ({ displayName = 'Alex', email = `${randomUUID()}@example.com` } = {}) => {
    const passwordHash = await (testPasswordHash ??= hashPassword(TEST_PASSWORD));
    const user = createUserRecord({ email, displayName, locale: 'en', passwordHash }, clock.now());
    if (!(await stores.users.insert(user))) throw new Error(`An account with email ${email} already exists.`);
    return { ...(await startSession({ stores, clock }, user)), email, password: TEST_PASSWORD };
  };

  const request = (method: string, path: string, requestOptions?: RequestOptions) =>
    sendRequest(method, `${url}${path}`, requestOptions);

  const stop = async () => {
    await stopListening(app, DEV_SHUTDOWN_TIMEOUT_MS);
    await appleIssuer.stop();
    await stores.close();
    await ownDatabase?.drop();
  };

  return { url, databaseUrl, app, stores, clock, mailbox, appleIssuer, createAccount, request, stop };
};
