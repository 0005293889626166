import { create } from 'zustand';
import { ApiError } from '@/api/ApiError';
import { StorageFullError } from '@/services/mediaFiles/types';
import type { ContentItem } from '@leeward/domain';

import { createDownload, deleteDownload, deleteUserDownloads, type Download, readDownloads } from './downloadStorage';
import { useNetworkStore } from './networkStore';
import { onSessionEnd, useSessionStore } from './sessionStore';

type DownloadErrorCode = 'offline' | 'storage_full' | 'premium_required' | 'failed';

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

const omitKey = <Value>(values: Record<string, Value>, omittedKey: string) =>
  Object.fromEntries(Object.entries(values).filter(([key]) => key !== omittedKey));

const getErrorCode = (error: unknown): DownloadErrorCode => {
  if (error instanceof StorageFullError) return 'storage_full';
  if (error instanceof ApiError && error.code === 'premium_required') return 'premium_required';
  return useNetworkStore.getState().isOnline ? 'failed' : 'offline';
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
    const download = await createDownload(userId, item, { signal, onProgress: setTransfer });
    if (signal.aborted) {
      await deleteDownload(userId, download);
      return null;
    }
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
  await deleteDownload(userId, download);
  setState((state) => ({ downloads: omitKey(state.downloads, itemId) }));
};

/** Keeps the store on the signed-in user. An expired session only hides the downloads; signing out deletes them. */
export const startDownloadTracking = (): void => {
  void switchUser(useSessionStore.getState().user?.id ?? null);
  useSessionStore.subscribe(({ user }, previous) => {
    if (user?.id !== previous.user?.id) void switchUser(user?.id ?? null);
  });
  onSessionEnd(({ userId, reason }) => reason !== 'expired' && deleteUserDownloads(userId));
};
