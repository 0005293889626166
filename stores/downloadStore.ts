import { create } from 'zustand';
import { ApiError } from '@/api/ApiError';
import { fetchMediaUrl, fetchTimeline } from '@/api/media';
import { type DownloadFileOptions, StorageFullError } from '@/services/mediaFiles/types';
import { getServices } from '@/services/registry';
import type { ContentItem, Timeline } from '@leeward/domain';

import { useNetworkStore } from './networkStore';
import { onSessionEnd, useSessionStore } from './sessionStore';

/** Holds the item and its timeline too, so that it is listed and played without the catalogue. */
export type Download = {
  contentItemId: string;
  /** Relative to the user's media directory. */
  localUri: string;
  bytes: number;
  downloadedAt: string;
  item: ContentItem;
  timeline: Timeline;
};

export type DownloadErrorCode = 'offline' | 'storage_full' | 'premium_required' | 'failed';

/** A download that is running, or that failed and can be retried. */
export type Transfer = {
  item: ContentItem;
  progress: number;
  errorCode: DownloadErrorCode | null;
  abortController: AbortController;
};

type DownloadState = {
  userId: string | null;
  isLoaded: boolean;
  downloads: Record<string, Download>;
  transfers: Record<string, Transfer>;
};

export const useDownloadStore = create<DownloadState>(() => ({
  userId: null,
  isLoaded: false,
  downloads: {},
  transfers: {}
}));
const { getState, setState } = useDownloadStore;

const getKeyPrefix = (userId: string) => `user:${userId}:download:`;

const omitKey = <Value>(values: Record<string, Value>, omittedKey: string) =>
  Object.fromEntries(Object.entries(values).filter(([key]) => key !== omittedKey));

const parseDownload = (serializedDownload: string | null): Download[] => {
  try {
    return serializedDownload ? [JSON.parse(serializedDownload) as Download] : [];
  } catch {
    // One unreadable record must not hide the other downloads.
    return [];
  }
};

const getErrorCode = (error: unknown): DownloadErrorCode => {
  if (error instanceof StorageFullError) return 'storage_full';
  if (error instanceof ApiError && error.code === 'premium_required') return 'premium_required';
  return useNetworkStore.getState().isOnline ? 'failed' : 'offline';
};

const readDownloads = async (userId: string): Promise<Download[]> => {
  const { storage } = getServices();
  return (await storage.getItems(await storage.listKeys(getKeyPrefix(userId)))).flatMap(parseDownload);
};

const switchUser = async (userId: string | null) => {
  Object.values(getState().transfers).forEach(({ abortController }) => abortController.abort());
  setState({ userId, isLoaded: userId === null, downloads: {}, transfers: {} });
  if (!userId) return;
  // Bundled and streamed items must still play when storage cannot be read.
  const downloads = await readDownloads(userId).catch(() => []);
  if (getState().userId !== userId) return;
  setState({
    isLoaded: true,
    downloads: Object.fromEntries(downloads.map((download) => [download.contentItemId, download]))
  });
};

/** Also dismisses a failed transfer. */
export const cancelDownload = (itemId: string): void => {
  getState().transfers[itemId]?.abortController.abort();
  setState(({ transfers }) => ({ transfers: omitKey(transfers, itemId) }));
};

const storeItem = async (userId: string, item: ContentItem, options: DownloadFileOptions): Promise<Download> => {
  const { mediaKey } = item;
  if (!mediaKey) throw new Error(`Content item "${item.id}" has no mediaKey`);
  const { mediaFiles, storage } = getServices();
  const [url, timeline] = await Promise.all([fetchMediaUrl(mediaKey), fetchTimeline(item)]);
  const bytes = await mediaFiles.downloadFile(url, { userId, mediaKey }, options);
  const download = {
    contentItemId: item.id,
    localUri: mediaKey,
    bytes,
    downloadedAt: new Date().toISOString(),
    item,
    timeline
  };
  try {
    await storage.setItem(getKeyPrefix(userId) + item.id, JSON.stringify(download));
  } catch {
    await mediaFiles.deleteFile({ userId, mediaKey });
    throw new StorageFullError();
  }
  return download;
};

const deleteStoredItem = async (userId: string, { contentItemId, localUri }: Download) => {
  const { mediaFiles, storage } = getServices();
  await mediaFiles.deleteFile({ userId, mediaKey: localUri });
  await storage.removeItems([getKeyPrefix(userId) + contentItemId]);
};

/** Resolves to the error code if the download fails, and to null if it succeeds or is cancelled. */
export const startDownload = async (item: ContentItem): Promise<DownloadErrorCode | null> => {
  const { userId, transfers } = getState();
  if (!userId || transfers[item.id]?.errorCode === null) return null;
  const abortController = new AbortController();
  const { signal } = abortController;
  const setTransfer = (progress: number, errorCode: DownloadErrorCode | null = null) => {
    if (signal.aborted) return;
    setState({ transfers: { ...getState().transfers, [item.id]: { item, progress, errorCode, abortController } } });
  };

  setTransfer(0);
  try {
    const download = await storeItem(userId, item, { signal, onProgress: setTransfer });
    if (signal.aborted) await deleteStoredItem(userId, download);
    else
      setState((state) => ({
        downloads: { ...state.downloads, [item.id]: download },
        transfers: omitKey(state.transfers, item.id)
      }));
    return null;
  } catch (error) {
    const errorCode = signal.aborted ? null : getErrorCode(error);
    setTransfer(0, errorCode);
    return errorCode;
  }
};

export const removeDownload = async (itemId: string): Promise<void> => {
  const { userId, downloads } = getState();
  const download = downloads[itemId];
  if (!userId || !download) return;
  await deleteStoredItem(userId, download);
  setState((state) => ({ downloads: omitKey(state.downloads, itemId) }));
};

const deleteUserDownloads = async (userId: string) => {
  const { mediaFiles, storage } = getServices();
  await storage.removeItems(await storage.listKeys(getKeyPrefix(userId)));
  await mediaFiles.deleteUserFiles(userId);
};

/** Keeps the store on the signed-in user. An expired session only hides the downloads; signing out deletes them. */
export const startDownloadTracking = (): void => {
  void switchUser(useSessionStore.getState().user?.id ?? null);
  useSessionStore.subscribe(({ user }, previous) => {
    if (user?.id !== previous.user?.id) void switchUser(user?.id ?? null);
  });
  onSessionEnd(({ userId, reason }) => reason !== 'expired' && deleteUserDownloads(userId));
};
