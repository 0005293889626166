import { useMemo } from 'react';
import { Asset } from 'expo-asset';
import { BUNDLED_ITEMS } from '@/constants/bundledItems';
import { useDownloadStore } from '@/stores/downloadStore';
import type { ContentItem, Locale } from '@leeward/domain';

import { useContentItems } from './useContent';
import { useLocale } from './useLocale';

const createBundledItems = (locale: Locale): ContentItem[] =>
  BUNDLED_ITEMS.map(({ rendered: { translations, coverKey, isLessonVideo, ...sharedFields }, cover }) => {
    const { timeline, ...translatedFields } = translations[locale];
    return {
      ...sharedFields,
      ...translatedFields,
      locale,
      coverUrl: Asset.fromModule(cover).uri,
      publishedAt: new Date(0).toISOString()
    };
  });

/** The bundled cover needs no network. The whole bundled item wins if the stored catalogue is in the other language. */
const mergeBundledItem = (item: ContentItem, bundledItem: ContentItem | undefined): ContentItem => {
  if (!bundledItem) return item;
  return item.locale === bundledItem.locale ? { ...item, coverUrl: bundledItem.coverUrl } : bundledItem;
};

/** The catalogue. Until it has loaded once, the items that are on the device: bundled and downloaded ones. */
export const usePracticeItems = () => {
  const locale = useLocale();
  const query = useContentItems();
  const downloads = useDownloadStore((state) => state.downloads);

  const itemsById = useMemo(() => {
    const bundledItems = new Map(createBundledItems(locale).map((item) => [item.id, item]));
    const items = query.data ?? [...Object.values(downloads).map(({ item }) => item), ...bundledItems.values()];
    // Bundled items stay first, so that a row does not move under the user's finger when the catalogue arrives.
    const sortedItems = [...items].sort(
      (first, second) => Number(bundledItems.has(second.id)) - Number(bundledItems.has(first.id))
    );
    return new Map(sortedItems.map((item) => [item.id, mergeBundledItem(item, bundledItems.get(item.id))]));
  }, [locale, query.data, downloads]);
  const items = useMemo(() => [...itemsById.values()], [itemsById]);

  return { items, itemsById, query };
};
