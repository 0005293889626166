import { fetchTimeline } from '@/api/media';
import { BUNDLED_ITEMS } from '@/constants/bundledItems';
import { useDownloadStore } from '@/stores/downloadStore';
import type { ContentItem, Timeline } from '@leeward/domain';

import { usePersistedQuery } from './usePersistedQuery';

const EMPTY_TIMELINE: Timeline = { captions: [], breathCues: [], steps: [] };

const findBundledTimeline = ({ locale, mediaKey }: ContentItem) =>
  BUNDLED_ITEMS.map(({ rendered }) => rendered.translations[locale]).find(
    (translation) => translation.mediaKey === mediaKey
  )?.timeline;

/** The captions, breath cues and steps of an item. They are empty while `query` has no data. */
export const useTimeline = (item: ContentItem) => {
  const bundledTimeline = findBundledTimeline(item);
  const download = useDownloadStore((state) => state.downloads[item.id]);
  const downloadedTimeline = download?.item.mediaKey === item.mediaKey ? download.timeline : undefined;
  const query = usePersistedQuery({
    queryKey: ['timeline', item.id, item.mediaKey, item.locale],
    queryFn: () => fetchTimeline(item),
    enabled: !bundledTimeline && item.type !== 'sound'
  });
  return { timeline: bundledTimeline ?? query.data ?? downloadedTimeline ?? EMPTY_TIMELINE, query };
};
