import { generateKeyPairSync } from 'node:crypto';

import { HOUR_MS } from '../../server/src/clock';
import { createPurchaseVerifier } from '../../server/src/purchases/createPurchaseVerifier';

import { setUpTestServer } from './support/describeApi';
import { setUpFakeStore, STORE_NAMES } from './support/fakeStores/setUpFakeStore';
import { purchasePremium } from './support/purchasePremium';

const verifiers = new Map();
const server = setUpTestServer({ storeKind: 'memory', contentDirectory: null, purchases: verifiers });

describe.each(STORE_NAMES)('a failure of %s', (storeName) => {
  const store = setUpFakeStore(server, verifiers, storeName);

  test.each([
    ['a timeout', {}],
    ['a server error', { status: 500 }],
    ['a rate limit', { status: 429 }],
    ['refused credentials', { status: 401 }],
    ['an HTML page', { urlPart: 'subscriptions', status: 200, body: '<html></html>' }],
    ['a reply with missing fields', { urlPart: 'subscriptions', status: 200, body: {} }]
  ])('%s is reported as store_unavailable', async (_description, failure) => {
    store.fake.setFailure(failure);
    expect(await store.submitPurchase()).toMatchObject({ status: 503, body: { code: 'store_unavailable' } });
  });
});

describe('App Store', () => {
  const store = setUpFakeStore(server, verifiers, 'app_store');

  test("a purchase in Apple's sandbox environment is accepted, for App Review", async () => {
    store.subscription.isSandbox = true;
    expect((await store.submitPurchase()).body.isPremium).toBe(true);
  });

  test('the sandbox environment is asked while production refuses an unreleased app', async () => {
    store.subscription.isSandbox = true;
    store.fake.setFailure({ urlPart: '/production/', status: 401 });
    expect((await store.submitPurchase()).body.isPremium).toBe(true);
  });

  test.each([
    ['a 401', { status: 401 }],
    ['a retryable 404', { status: 404, body: { errorCode: 4040002 } }]
  ])('%s from production does not mark a purchase as invalid', async (_description, failure) => {
    store.fake.setFailure({ urlPart: '/production/', ...failure });
    expect((await store.submitPurchase()).body.code).toBe('store_unavailable');
  });

  test("a renewal's transaction id counts as the same purchase", async () => {
    store.subscription.accountId = undefined;
    store.fake.subscriptions.set('2', store.subscription);
    await store.submitPurchase();
    expect((await store.submitPurchase(await server.createAccount(), '2')).body.code).toBe('purchase_in_use');
  });

  test.each(['..', 'a/b', ''])('the token %j is refused before any store request', async (token) => {
    expect((await store.submitPurchase(store.buyer, token)).status).toBe(400);
  });
});

describe('Google Play', () => {
  const store = setUpFakeStore(server, verifiers, 'google_play');

  test('a delivered purchase is acknowledged', async () => {
    await store.submitPurchase();
    expect(store.subscription.isAcknowledged).toBe(true);
  });

  test('a failed acknowledgement does not hold up premium', async () => {
    store.fake.setFailure({ urlPart: ':acknowledge', status: 500 });
    expect((await store.submitPurchase()).body.isPremium).toBe(true);
  });

  test('a failed acknowledgement is repeated', async () => {
    store.fake.setFailure({ urlPart: ':acknowledge', status: 500 });
    await store.submitPurchase();
    store.fake.setFailure(null);
    await store.runMaintenanceAfter(HOUR_MS);
    expect(store.subscription.isAcknowledged).toBe(true);
  });

  test('a purchase whose payment is pending is refused', async () => {
    store.subscription.state = 'pending';
    expect((await store.submitPurchase()).body.code).toBe('purchase_invalid');
  });

  test('a token that Google has retired is refused', async () => {
    store.fake.setFailure({ urlPart: 'subscriptionsv2', status: 410 });
    expect((await store.submitPurchase()).body.code).toBe('purchase_invalid');
  });

  test('a 400 from the token endpoint does not mark a purchase as invalid', async () => {
    store.fake.setFailure({ urlPart: '/oauth/token', status: 400, body: { error: 'invalid_grant' } });
    expect((await store.submitPurchase()).body.code).toBe('store_unavailable');
  });
});

describe('release settings', () => {
  const createPem = (type, options) =>
    generateKeyPairSync(type, options).privateKey.export({ type: 'pkcs8', format: 'pem' });
  const environment = {
    APP_STORE_BUNDLE_ID: 'com.example.leeward',
    APP_STORE_ISSUER_ID: 'test-issuer',
    APP_STORE_KEY_ID: 'TESTKEY',
    APP_STORE_PRIVATE_KEY: createPem('ec', { namedCurve: 'P-256' }),
    GOOGLE_PLAY_PACKAGE_NAME: 'com.example.leeward',
    GOOGLE_PLAY_CLIENT_EMAIL: 'verifier@example.com',
    GOOGLE_PLAY_PRIVATE_KEY: createPem('rsa', { modulusLength: 2048 }).replaceAll('\n', '\\n')
  };

  test('no store is enabled without settings', () => {
    expect(createPurchaseVerifier({}).size).toBe(0);
  });

  test('complete settings enable the two app stores and no sandbox', () => {
    expect([...createPurchaseVerifier(environment).keys()]).toEqual(['app_store', 'google_play']);
  });

  test.each([
    ['APP_STORE_KEY_ID', 'empty', ''],
    ['APP_STORE_PRIVATE_KEY', 'not PEM', 'secret'],
    ['GOOGLE_PLAY_PRIVATE_KEY', 'an EC key', environment.APP_STORE_PRIVATE_KEY]
  ])('the error names %s if it is %s', (name, _description, value) => {
    expect(() => createPurchaseVerifier({ ...environment, [name]: value })).toThrow(name);
  });

  test('a server without the sandbox verifier refuses a sandbox token', async () => {
    await expect(purchasePremium(server, await server.createAccount())).rejects.toThrow('status 422');
  });
});
