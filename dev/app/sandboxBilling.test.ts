import { createMemoryStorage } from '@/test/support/createMemoryStorage';
import { describeBillingContract } from '@/test/support/describeBillingContract';
import { PREMIUM_PRODUCT_IDS } from '@leeward/domain';

import { createSandboxBilling } from './sandboxBilling';

jest.mock('@/services/storage/storage', () => ({ storage: null }));

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-01T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

describeBillingContract('sandbox', () => {
  const storage = createMemoryStorage();
  return {
    createBilling: (purchaseStatus = 'purchased') => createSandboxBilling(storage, purchaseStatus),
    expireSubscription: () => jest.setSystemTime(new Date('2027-03-31T12:00:00Z'))
  };
});

it.each([
  ['monthly', 30, '2027-03-31T12:00:00.000Z'],
  ['yearly', 365, '2028-02-29T12:00:00.000Z']
])('the %s sandbox plan grants %i days', async (period, _dayCount, expectedExpiry) => {
  const billing = createSandboxBilling(createMemoryStorage(), 'purchased');

  const { entitlement } = await billing.purchase(PREMIUM_PRODUCT_IDS[period], 'user-1');

  expect(entitlement.expiresAt).toBe(expectedExpiry);
});
