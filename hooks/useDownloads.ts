import { useCallback } from 'react';
import { isPreinstalled } from '@/services/playback/bundledMedia';
import { useDownloadStore } from '@/stores/downloadStore';
import { useNetworkStore } from '@/stores/networkStore';
import type { ContentItem } from '@leeward/domain';

/** Returns a predicate that is true for an item that plays without a connection. */
export const useIsItemStored = () => {
  const downloads = useDownloadStore((state) => state.downloads);
  return useCallback((item: ContentItem) => isPreinstalled(item.mediaKey) || item.id in downloads, [downloads]);
};

export const useNeedsConnection = (item: ContentItem): boolean => {
  const isOnline = useNetworkStore((network) => network.isOnline);
  const isItemStored = useIsItemStored();
  return !isOnline && !isItemStored(item);
};
