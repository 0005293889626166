import { DAY_MS, HOUR_MS } from '../../server/src/clock';

import { describeApi } from './support/describeApi';
import { GRACE_PERIOD_MS } from './support/fakeStores/fakeStoreServer';
import { setUpFakeStore, STORE_NAMES } from './support/fakeStores/setUpFakeStore';

const verifiers = new Map();

const toIsoString = (timeMs) => new Date(timeMs).toISOString();

const defineStoreTests = (server, storeName) => {
  const store = setUpFakeStore(server, verifiers, storeName);
  const { submitPurchase, fetchUser, runMaintenanceAfter } = store;
  const fetchStatus = async () => (await server.request('GET', '/me/subscription', { token: store.buyer.token })).body;

  describe('a new purchase', () => {
    test("grants premium until the store's expiry", async () => {
      const { body } = await submitPurchase();
      expect(body).toMatchObject({ isPremium: true, premiumExpiresAt: toIsoString(store.subscription.expiresAtMs) });
    });

    test('adds no time when it is sent twice', async () => {
      const { body } = await submitPurchase();
      expect((await submitPurchase()).body).toEqual(body);
    });

    test('is refused if the store does not know the token', async () => {
      expect(await submitPurchase(store.buyer, '404')).toMatchObject({
        status: 422,
        body: { code: 'purchase_invalid' }
      });
    });

    test.each([{ appId: 'com.example.other' }, { productId: 'other_product' }])(
      'is refused with %j',
      async (fields) => {
        Object.assign(store.subscription, fields);
        expect((await submitPurchase()).body.code).toBe('purchase_invalid');
      }
    );

    test.each(['refunded', 'billing_retry'])('grants nothing in the state %s', async (state) => {
      store.subscription.state = state;
      expect((await submitPurchase()).body.isPremium).toBe(false);
    });

    test('is not shortened by an older one', async () => {
      store.fake.subscriptions.set('1', { ...store.subscription, token: '1', expiresAtMs: Date.now() - DAY_MS });
      await submitPurchase();
      expect((await submitPurchase(store.buyer, '1')).body.isPremium).toBe(true);
    });
  });

  describe('ownership', () => {
    test('another account cannot claim a purchase, even before the buyer does', async () => {
      const otherAccount = await server.createAccount();
      expect(await submitPurchase(otherAccount)).toMatchObject({ status: 409, body: { code: 'purchase_in_use' } });
      expect((await fetchUser(otherAccount)).isPremium).toBe(false);
    });

    test("a purchase can be restored to another account once the buyer's is deleted", async () => {
      await submitPurchase();
      await server.request('DELETE', '/me', { token: store.buyer.token });
      expect((await submitPurchase(await server.createAccount())).body.isPremium).toBe(true);
    });

    test.each([undefined, 'not-a-uuid'])(
      'with the account id %s, one of five parallel claims succeeds',
      async (accountId) => {
        store.subscription.accountId = accountId;
        const accounts = await Promise.all(Array.from({ length: 5 }, () => server.createAccount()));
        const responses = await Promise.all(accounts.map((account) => submitPurchase(account)));
        expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
      }
    );

    test('a subscription moves to the account that bought it again', async () => {
      await submitPurchase();
      const newBuyer = await server.createAccount();
      store.subscription.accountId = newBuyer.user.id;

      expect((await submitPurchase(newBuyer)).body.isPremium).toBe(true);
      expect((await fetchUser()).isPremium).toBe(false);
    });
  });

  describe('after the purchase', () => {
    beforeEach(async () => {
      await submitPurchase();
    });

    test('a renewal arrives without a request from the device', async () => {
      store.subscription.expiresAtMs += 30 * DAY_MS;
      await runMaintenanceAfter(30 * DAY_MS);
      expect((await fetchUser()).premiumExpiresAt).toBe(toIsoString(store.subscription.expiresAtMs));
    });

    test('the status is rechecked at expiry, even within a day of the last check', async () => {
      await runMaintenanceAfter(29 * DAY_MS);
      await runMaintenanceAfter(23 * HOUR_MS);
      store.subscription.expiresAtMs += 30 * DAY_MS;
      server.clock.advance(HOUR_MS);
      expect(await fetchStatus()).toMatchObject({ user: { isPremium: true }, store: storeName, isRenewing: true });
    });

    test('a refund ends premium within a day', async () => {
      store.subscription.state = 'refunded';
      await runMaintenanceAfter(DAY_MS);
      expect((await fetchUser()).isPremium).toBe(false);
    });

    test('a restore asks the store at once', async () => {
      store.subscription.state = 'refunded';
      expect((await submitPurchase()).body.isPremium).toBe(false);
    });

    test.each([
      [29, true],
      [30, false]
    ])('%i days into a cancelled subscription, isPremium is %s', async (dayCount, isPremium) => {
      store.subscription.isAutoRenewOn = false;
      server.clock.advance(dayCount * DAY_MS);
      expect(await fetchStatus()).toMatchObject({ user: { isPremium }, isRenewing: false });
    });

    test("premium lasts through the store's grace period", async () => {
      store.subscription.state = 'grace_period';
      await runMaintenanceAfter(30 * DAY_MS);
      expect((await fetchUser()).premiumExpiresAt).toBe(toIsoString(store.subscription.expiresAtMs + GRACE_PERIOD_MS));
    });

    test('a payment that is recovered after the expiry restores premium', async () => {
      store.subscription.state = 'billing_retry';
      await runMaintenanceAfter(31 * DAY_MS);
      Object.assign(store.subscription, { state: 'active', expiresAtMs: Date.now() + 62 * DAY_MS });
      await runMaintenanceAfter(DAY_MS);
      expect((await fetchUser()).isPremium).toBe(true);
    });

    test('the paid period stands if the store no longer knows the token', async () => {
      store.fake.subscriptions.clear();
      await runMaintenanceAfter(DAY_MS);
      expect((await fetchUser()).premiumExpiresAt).toBe(toIsoString(store.subscription.expiresAtMs));
    });

    test.each([
      [1, true],
      [36, true],
      [37, false]
    ])('during a store outage on day %i of a renewing subscription, isPremium is %s', async (dayCount, isPremium) => {
      store.fake.setFailure({ status: 503 });
      await runMaintenanceAfter(dayCount * DAY_MS);
      expect((await fetchUser()).isPremium).toBe(isPremium);
    });

    test('a store outage does not extend a cancelled subscription', async () => {
      store.subscription.isAutoRenewOn = false;
      await runMaintenanceAfter(DAY_MS);
      store.fake.setFailure({ status: 503 });
      await runMaintenanceAfter(29 * DAY_MS);
      expect((await fetchUser()).isPremium).toBe(false);
    });

    test("the store's answer replaces the extension after an outage", async () => {
      store.fake.setFailure({ status: 503 });
      await runMaintenanceAfter(30 * DAY_MS);
      store.fake.setFailure(null);
      await runMaintenanceAfter(HOUR_MS);
      expect((await fetchUser()).isPremium).toBe(false);
    });
  });
};

describeApi(
  'purchases',
  (server) => describe.each(STORE_NAMES)('%s', (storeName) => defineStoreTests(server, storeName)),
  { contentDirectory: null, purchases: verifiers }
);
