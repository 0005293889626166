import { useMemo } from 'react';
import { createQueryPersister } from '@/stores/queryCache';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { useUserId } from './useSession';

/** The only queries that are written to the device. The compass holds another person's data and must never be listed. */
type PersistedQueryName = 'content' | 'timeline' | 'questions' | 'maps' | 'courses' | 'lesson';

export type PersistedQueryKey = readonly [PersistedQueryName, ...unknown[]];

type Options<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'persister'> & {
  queryKey: PersistedQueryKey;
};

/** `useQuery` that first answers from the signed-in user's stored copy, then refreshes it. Appends the user id to `queryKey`. */
export const usePersistedQuery = <Data>({ queryKey, ...options }: Options<Data>) => {
  const userId = useUserId();
  const persister = useMemo(() => createQueryPersister(userId).persisterFn, [userId]);
  return useQuery<Data>({ ...options, queryKey: [...queryKey, userId], persister });
};
