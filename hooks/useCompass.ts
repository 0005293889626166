import { fetchCompass } from '@/api/compass';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useLocale } from './useLocale';

const POLL_INTERVAL_MS = 4000;

/** Polls while the screen is focused. The reply is dropped when the screen closes, since it holds the partner's data. */
export const useCompass = () => {
  const locale = useLocale();
  const query = useQuery({
    queryKey: ['compass', locale],
    queryFn: () => fetchCompass(locale),
    enabled: useIsFocused(),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: POLL_INTERVAL_MS
  });
  // While the server cannot confirm the link, the partner may have ended it.
  const isUnconfirmed = query.data?.state === 'ready' && (query.isError || query.isPaused);
  return { query, compass: isUnconfirmed ? undefined : query.data };
};

/** A mutation that stays pending until the compass has been fetched again. */
export const useCompassMutation = <Input = void>(mutationFn: (input: Input) => Promise<unknown>) => {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => queryClient.invalidateQueries({ queryKey: ['compass'] }) });
};
