import type { Billing } from '@/services/billing';

// PLACEHOLDER
export const sandboxBilling: Billing | undefined = undefined;
