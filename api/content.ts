import type { ContentItem, Locale } from '@leeward/domain';

import { apiClient } from './client';

const fetchItems = async (path: string, locale: Locale) =>
  (await apiClient.get<{ items: ContentItem[] }>(path, { params: { locale } })).data.items;

export const fetchContentItems = (locale: Locale) => fetchItems('/content', locale);

export const fetchFirstAidItems = (locale: Locale) => fetchItems('/first-aid', locale);
