import { useEffect, useSyncExternalStore } from 'react';
import { fetchCompass } from '@/api/compass';
import { useNetworkStore } from '@/stores/networkStore';
import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useLocale } from './useLocale';

const POLL_INTERVAL_MS = 4000;

/** Polls while the screen is visible. The reply holds the partner's data, so it is dropped whenever polling stops. */
export const useCompass = () => {
  const locale = useLocale();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnline = useNetworkStore((network) => network.isOnline);
  const isPolling = isScreenFocused && isAppActive && isOnline;
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!isPolling) void queryClient.resetQueries({ queryKey: ['compass'] });
  }, [isPolling, queryClient]);

  const query = useQuery({
    queryKey: ['compass', locale],
    queryFn: () => fetchCompass(locale),
    enabled: isScreenFocused && isAppActive,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: POLL_INTERVAL_MS
  });
  // While the server cannot confirm the link, the partner may have ended it.
  const isUnconfirmed = query.data?.state === 'ready' && query.isError;
  return { query, compass: isUnconfirmed ? undefined : query.data };
};

/** A mutation that stays pending until the compass has been fetched again. */
export const useCompassMutation = <Input = void>(mutationFn: (input: Input) => Promise<unknown>) => {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => queryClient.invalidateQueries({ queryKey: ['compass'] }) });
};
