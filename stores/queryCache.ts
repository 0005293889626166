import { ApiError } from '@/api/ApiError';
import { getServices } from '@/services/registry';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';

import { useSessionStore } from './sessionStore';

const isClientError = (error: Error) => error instanceof ApiError && error.status !== null && error.status < 500;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: 60_000, retry: (failureCount, error) => failureCount < 1 && !isClientError(error) },
    // By default an offline mutation is paused and sent later. The user needs an immediate error instead.
    mutations: { networkMode: 'always' }
  }
});

const getKeyPrefix = (userId: string | null) => (userId ? `user:${userId}:query` : 'guest:query');

/** Persists each query under a key of its own, so that no stored value approaches Android's 2 MB limit. */
export const createQueryPersister = (userId: string | null) =>
  experimental_createQueryPersister({
    prefix: getKeyPrefix(userId),
    maxAge: Infinity,
    refetchOnRestore: 'always',
    storage: {
      getItem: (key) => getServices().storage.getItem(key),
      removeItem: (key) => getServices().storage.removeItems([key]),
      setItem: async (key, value) => {
        // A response that arrives after sign-out must not be written back.
        if ((useSessionStore.getState().user?.id ?? null) !== userId) return;
        // The server still has this data, so a full store only costs a refetch.
        await getServices()
          .storage.setItem(key, value)
          .catch(() => undefined);
      }
    }
  });

export const clearQueryCache = async (userId: string): Promise<void> => {
  const { storage } = getServices();
  queryClient.clear();
  await storage.removeItems(await storage.listKeys(getKeyPrefix(userId)));
};
