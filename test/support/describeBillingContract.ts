import { randomUUID } from 'node:crypto';
import type { Billing, PurchaseResult } from '@/services/billing';
import { PREMIUM_PRODUCT_IDS } from '@leeward/domain';

export type BillingHarness = {
  /** Returns a new Billing for the same store account, as after a relaunch. Its purchases end with `purchaseStatus`. */
  createBilling: (purchaseStatus?: PurchaseResult['status']) => Billing;
  expireSubscription: () => unknown;
};

const ACCOUNT_ID = randomUUID();

const purchaseMonthlyPlan = (billing) => billing.purchase(PREMIUM_PRODUCT_IDS.monthly, ACCOUNT_ID);

/** What the app requires of any Billing. `createHarness` runs before each test, and starts with no purchases. */
export const describeBillingContract = (name: string, createHarness: () => BillingHarness) =>
  describe(`Billing contract: ${name}`, () => {
    let harness: BillingHarness;
    beforeEach(() => {
      harness = createHarness();
    });

    it.each(['monthly', 'yearly'] as const)('offers the %s plan with a price', async (period) => {
      const plans = await harness.createBilling().getPlans();

      const plan = plans.find(({ id }) => id === PREMIUM_PRODUCT_IDS[period]);
      expect(plan).toMatchObject({ period, displayPrice: expect.stringMatching(/\p{N}/u) });
      expect(plan.price).toBeGreaterThan(0);
    });

    it.each(['getEntitlement', 'restore'] as const)('%s resolves to null before a purchase', async (method) => {
      expect(await harness.createBilling()[method]()).toBeNull();
    });

    it.each(Object.values(PREMIUM_PRODUCT_IDS))('returns a receipt that names the buyer of %s', async (planId) => {
      const result = await harness.createBilling('purchased').purchase(planId, ACCOUNT_ID);

      expect(result).toMatchObject({
        status: 'purchased',
        entitlement: {
          store: expect.stringMatching(/^\w+$/),
          token: expect.stringMatching(/^[\w.-]+$/),
          accountId: ACCOUNT_ID
        }
      });
    });

    it.each(['getEntitlement', 'restore'] as const)('%s returns the purchase after a relaunch', async (method) => {
      const { entitlement } = await purchaseMonthlyPlan(harness.createBilling('purchased'));

      expect(await harness.createBilling()[method]()).toEqual(entitlement);
    });

    it.each(['getEntitlement', 'restore'] as const)('%s resolves to null after expiry', async (method) => {
      await purchaseMonthlyPlan(harness.createBilling('purchased'));
      await harness.expireSubscription();

      expect(await harness.createBilling()[method]()).toBeNull();
    });

    it.each(['cancelled', 'refused', 'pending'] as const)('grants nothing for a %s purchase', async (status) => {
      const billing = harness.createBilling(status);

      expect(await purchaseMonthlyPlan(billing)).toEqual({ status });
      expect(await billing.getEntitlement()).toBeNull();
    });

    it('rejects an unknown planId', async () => {
      await expect(harness.createBilling('purchased').purchase('unknown_plan', ACCOUNT_ID)).rejects.toThrow();
    });
  });
