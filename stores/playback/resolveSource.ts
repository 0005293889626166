import { ApiError } from '@/api/ApiError';
import { fetchMediaUrl } from '@/api/media';
import { findBundledAsset, isPreinstalled } from '@/services/playback/bundledMedia';
import type { TrackSource } from '@/services/playback/types';
import { getServices } from '@/services/registry';
import { removeDownload, useDownloadStore } from '@/stores/downloadStore';
import { useNetworkStore } from '@/stores/networkStore';
import type { ContentItem } from '@leeward/domain';

import type { PlaybackErrorCode } from './playbackStore';

const createSource = (item: ContentItem, location: TrackSource['location']): TrackSource => ({
  location,
  title: item.title,
  artworkUrl: item.coverUrl,
  isVideo: item.type === 'video'
});

const findDownloadedUri = async ({ id, mediaKey }: ContentItem): Promise<string | null> => {
  const { userId, downloads } = useDownloadStore.getState();
  const download = downloads[id];
  if (!userId || download?.item.mediaKey !== mediaKey) return null;
  const uri = await getServices().mediaFiles.getFileUri({ userId, fileName: download.localUri });
  // A restored backup or the browser's eviction can leave a record without its file.
  if (!uri) await removeDownload(id);
  return uri;
};

export const resolveStreamSource = async (item: ContentItem): Promise<TrackSource> => {
  if (!item.mediaKey) throw new Error(`Content item "${item.id}" has no mediaKey`);
  if (!useNetworkStore.getState().isOnline) throw new ApiError('network_unreachable');
  return createSource(item, await fetchMediaUrl(item.mediaKey));
};

/** Prefers a download, then a bundled asset, then a stream. */
export const resolveSource = async (item: ContentItem): Promise<TrackSource> => {
  const isBundleReachable = isPreinstalled(item.mediaKey) || useNetworkStore.getState().isOnline;
  const location = (await findDownloadedUri(item)) ?? (isBundleReachable ? findBundledAsset(item.mediaKey) : undefined);
  return location === undefined ? resolveStreamSource(item) : createSource(item, location);
};

export const getPlaybackErrorCode = (error?: unknown): PlaybackErrorCode => {
  const apiCode = error instanceof ApiError ? error.code : null;
  if (apiCode === 'premium_required') return 'premium_required';
  return apiCode === 'network_unreachable' || !useNetworkStore.getState().isOnline ? 'offline' : 'unavailable';
};
