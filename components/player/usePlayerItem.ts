import { useEffect, useRef } from 'react';
import { usePracticeItems } from '@/hooks/usePracticeItems';
import { useRouteParams } from '@/hooks/useRouteParams';
import { selectItem } from '@/stores/playback/engine';
import { usePlaybackStore, usePlayRequestStore } from '@/stores/playback/playbackStore';

/** The item to show. After a link or a reload nothing is selected yet, so the route's item is selected, paused. */
export const usePlayerItem = () => {
  const { itemId } = useRouteParams<'Player'>();
  const { itemsById, query } = usePracticeItems();
  const item = usePlaybackStore((state) => state.item);
  const hasRequest = usePlayRequestStore((state) => state.request !== null);
  const routeItem = itemsById.get(itemId);
  // The engine can move on from the route's item (from a story to its soundscape), which must not be undone.
  const selectedItemId = useRef<string | null>(null);

  useEffect(() => {
    if (item?.id === itemId) selectedItemId.current = itemId;
    else if (selectedItemId.current !== itemId && !hasRequest && routeItem?.mediaKey) selectItem(routeItem);
  }, [item, itemId, hasRequest, routeItem]);

  return { item, isMissing: query.data !== undefined && !hasRequest && !routeItem?.mediaKey, query };
};
