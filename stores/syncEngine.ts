import { ApiError } from '@/api/ApiError';
import { sendSyncRequest } from '@/api/sync';
import { getServices } from '@/services/registry';
import { createStorageCoordinator } from '@/services/storage/coordinator';
import { createSyncEngine, type SyncEngine } from '@/sync/createSyncEngine';
import { createId } from '@/utils/createId';
import { RecordError } from '@leeward/domain';

import { type SessionEndReason, useSessionStore } from './sessionStore';

const coordinator = createStorageCoordinator();
let activeEngine: SyncEngine | null = null;

const getSessionUserId = () => useSessionStore.getState().user?.id;

const openEngine = (userId: string) =>
  createSyncEngine({
    userId,
    storage: getServices().storage,
    coordinator,
    // The API client sends the current session's token, which must be this user's.
    sendRequest: async (request) => {
      if (getSessionUserId() !== userId) throw new ApiError('unauthorized');
      return sendSyncRequest(request);
    },
    getTime: () => Date.now(),
    createId
  });

useSessionStore.subscribe(({ user }) => {
  if (activeEngine?.userId === user?.id) return;
  activeEngine?.close();
  activeEngine = null;
});

/** Returns the signed-in user's engine, or null while signed out. */
export const getSyncEngine = (): SyncEngine | null => {
  const userId = getSessionUserId();
  return userId ? (activeEngine ??= openEngine(userId)) : null;
};

export const requireSyncEngine = (): SyncEngine => {
  const engine = getSyncEngine();
  if (!engine) throw new RecordError('signed_out');
  return engine;
};

/** An expired session keeps unsent changes and drafts for the same user's next sign-in. */
export const clearSessionData = async ({ userId, reason }: { userId: string; reason: SessionEndReason }) => {
  const { repository, close } = openEngine(userId);
  await (reason === 'expired' ? repository.clearSyncedData() : repository.clearAllData()).finally(close);
};
