import { PREMIUM_PRODUCT_IDS } from '@leeward/domain';

import { createSandboxToken, SANDBOX_STORE } from '../../../dev/sandboxToken';

import type { TestAccount, TestServer } from './startTestServer';

/** Makes a 30-day sandbox purchase. Returns the account with its updated user. */
export const purchasePremium = async (server: TestServer, account: TestAccount) => {
  const token = createSandboxToken(PREMIUM_PRODUCT_IDS.monthly, account.user.id, server.clock.now());
  const response = await server.request('POST', '/me/purchases', {
    token: account.token,
    body: { store: SANDBOX_STORE, token }
  });
  if (response.status !== 200) throw new Error(`POST /me/purchases responded with status ${response.status}.`);
  return { ...account, user: response.body };
};
