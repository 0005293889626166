import { useIsItemStored } from '@/hooks/useDownloads';
import { usePracticeItems } from '@/hooks/usePracticeItems';
import { useRecords } from '@/hooks/useRecords';
import { useNetworkStore } from '@/stores/networkStore';
import { type FirstAidNeed, rankFirstAidItems } from '@leeward/domain';

export const useRankedItems = (need: FirstAidNeed) => {
  const { items, query } = usePracticeItems();
  const completions = useRecords('completion').records.map((record) => record.data);
  const isOnline = useNetworkStore((network) => network.isOnline);
  const isStored = useIsItemStored();
  return {
    rankedItems: rankFirstAidItems(items, { need, completions, isOnline, isStored }),
    isPartialKit: !query.data && !query.isFetching
  };
};
