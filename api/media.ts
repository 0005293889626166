import type { ContentItem, Timeline } from '@leeward/domain';

import { apiClient } from './client';

/** Resolves to a signed, short-lived URL. */
export const fetchMediaUrl = async (mediaKey: string): Promise<string> =>
  (await apiClient.get<{ url: string }>(`/media/${encodeURIComponent(mediaKey)}`)).data.url;

export const fetchTimeline = async ({ id, locale }: ContentItem): Promise<Timeline> =>
  (await apiClient.get<Timeline>(`/content/${encodeURIComponent(id)}/timeline`, { params: { locale } })).data;
