import type { PurchaseReceipt, SubscriptionStatus, User } from '@leeward/domain';

import { apiClient } from './client';

export const fetchSubscriptionStatus = async (signal: AbortSignal): Promise<SubscriptionStatus> =>
  (await apiClient.get<SubscriptionStatus>('/me/subscription', { signal })).data;

export const submitPurchase = async ({ store, token }: PurchaseReceipt): Promise<User> =>
  (await apiClient.post<User>('/me/purchases', { store, token })).data;
