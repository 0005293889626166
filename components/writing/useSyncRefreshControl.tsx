import { RefreshControl } from 'react-native';
import { COLORS } from '@/constants/tokens';
import { syncNow } from '@/hooks/useSyncStatus';
import { useMutation } from '@tanstack/react-query';

/** The `refreshControl` of a list of synchronized records. */
export const useSyncRefreshControl = () => {
  const { mutate, isPending } = useMutation({ mutationFn: syncNow });
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={() => mutate()}
      tintColor={COLORS.sea}
      colors={[COLORS.sea]}
      progressBackgroundColor={COLORS.raised}
    />
  );
};
