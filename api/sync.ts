import type { SyncRequest, SyncResponse } from '@leeward/domain';

import { apiClient } from './client';

// A request or a response can be 1 MB, which a slow connection does not transfer within the default timeout.
const SYNC_TIMEOUT_MS = 60_000;

export const sendSyncRequest = async (request: SyncRequest): Promise<SyncResponse> =>
  (await apiClient.post<SyncResponse>('/sync', request, { timeout: SYNC_TIMEOUT_MS })).data;
