import { randomInt } from 'node:crypto';
import { PREMIUM_PRODUCT_IDS } from '@leeward/domain';

import { DAY_MS } from '../../../../server/src/clock';
import type { StoreVerifier } from '../../../../server/src/purchases/verifier';
import type { TestAccount, TestServer } from '../startTestServer';

import { startFakeAppStore } from './fakeAppStore';
import { startFakeGooglePlay } from './fakeGooglePlay';
import { APP_ID, type FakeSubscription } from './fakeStoreServer';

const FAKE_STARTERS = { app_store: startFakeAppStore, google_play: startFakeGooglePlay };

export const STORE_NAMES = Object.keys(FAKE_STARTERS);

/**
 * Adds a verifier for a fake of `storeName` to `verifiers`, which must be the server's. Before each test, a new `buyer`
 * has a 30-day `subscription` in the store that the server has not seen yet.
 */
export const setUpFakeStore = (server: TestServer, verifiers: Map<string, StoreVerifier>, storeName: string) => {
  const store = {
    fake: undefined,
    buyer: undefined as TestAccount,
    subscription: undefined as FakeSubscription,
    submitPurchase: (account = store.buyer, token = store.subscription.token) =>
      server.request('POST', '/me/purchases', { token: account.token, body: { store: storeName, token } }),
    fetchUser: async (account = store.buyer) => (await server.request('GET', '/me', { token: account.token })).body,
    runMaintenanceAfter: (elapsedMs: number) => {
      server.clock.advance(elapsedMs);
      return server.app.runMaintenance();
    }
  };

  beforeEach(async () => {
    store.fake = await FAKE_STARTERS[storeName](server.clock);
    verifiers.set(storeName, store.fake.verifier);
    store.buyer = await server.createAccount();
    store.subscription = {
      token: String(randomInt(2 ** 47)),
      appId: APP_ID,
      productId: PREMIUM_PRODUCT_IDS.monthly,
      accountId: store.buyer.user.id,
      state: 'active',
      expiresAtMs: server.clock.now().getTime() + 30 * DAY_MS,
      isAutoRenewOn: true
    };
    store.fake.subscriptions.set(store.subscription.token, store.subscription);
  });

  afterEach(async () => {
    verifiers.delete(storeName);
    await server.stores.users.delete(store.buyer.user.id);
    await store.fake.stop();
  });

  return store;
};
