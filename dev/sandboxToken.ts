import { DAY_MS, PREMIUM_PRODUCT_IDS } from '@leeward/domain';

export const SANDBOX_STORE = 'sandbox';

const PLAN_DAY_COUNTS = new Map<string, number>([
  [PREMIUM_PRODUCT_IDS.monthly, 30],
  [PREMIUM_PRODUCT_IDS.yearly, 365]
]);

const TOKEN_PATTERN = /^(\w+)\.([\w-]+)\.(\d{13})$/;

/** The token holds the whole purchase, so the sandbox Billing and the sandbox verifier share no state. */
export const createSandboxToken = (planId: string, accountId: string, purchasedAt: Date): string =>
  `${planId}.${accountId}.${purchasedAt.getTime()}`;

export const parseSandboxToken = (token: string): { accountId: string; expiresAt: Date } | null => {
  const [, planId = '', accountId = '', purchasedAtMs] = TOKEN_PATTERN.exec(token) ?? [];
  const dayCount = PLAN_DAY_COUNTS.get(planId);
  return dayCount ? { accountId, expiresAt: new Date(Number(purchasedAtMs) + dayCount * DAY_MS) } : null;
};
