import type { PurchaseVerifier, StoreVerifier } from '../../server/src/purchases/verifier';
import { parseSandboxToken, SANDBOX_STORE } from '../sandboxToken';

const sandboxVerifier: StoreVerifier = {
  fetchSubscription: async (token) => {
    const purchase = parseSandboxToken(token);
    return purchase && { ...purchase, token, isRenewing: false };
  }
};

export const createSandboxPurchaseVerifier = (): PurchaseVerifier => new Map([[SANDBOX_STORE, sandboxVerifier]]);
