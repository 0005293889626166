import { fetchMediaUrl, fetchTimeline } from '@/api/media';
import { type DownloadFileOptions, StorageFullError } from '@/services/mediaFiles/types';
import { getServices } from '@/services/registry';
import type { ContentItem, Timeline } from '@leeward/domain';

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

const getKeyPrefix = (userId: string) => `user:${userId}:download:`;

const parseDownload = (serializedDownload: string | null): Download[] => {
  try {
    return serializedDownload ? [JSON.parse(serializedDownload) as Download] : [];
  } catch {
    // One unreadable record must not hide the other downloads.
    return [];
  }
};

export const readDownloads = async (userId: string): Promise<Download[]> => {
  const { mediaFiles, storage } = getServices();
  // This runs at launch, and storage.listKeys would read the key of every journal entry too.
  const keys = (await mediaFiles.listFileNames(userId)).map((fileName) => getKeyPrefix(userId) + fileName);
  return (await storage.getItems(keys)).flatMap(parseDownload);
};

export const createDownload = async (
  userId: string,
  item: ContentItem,
  options: DownloadFileOptions
): Promise<Download> => {
  const { mediaKey } = item;
  if (!mediaKey) throw new Error(`Content item "${item.id}" has no mediaKey`);
  const { mediaFiles, storage } = getServices();
  // Two items can share a mediaKey. iOS needs the extension to recognize the format.
  const fileName = item.id + mediaKey.slice(mediaKey.lastIndexOf('.'));
  const [url, timeline] = await Promise.all([fetchMediaUrl(mediaKey), fetchTimeline(item)]);
  const bytes = await mediaFiles.downloadFile(url, { userId, fileName }, options);
  const download = {
    contentItemId: item.id,
    localUri: fileName,
    bytes,
    downloadedAt: new Date().toISOString(),
    item,
    timeline
  };
  try {
    await storage.setItem(getKeyPrefix(userId) + fileName, JSON.stringify(download));
  } catch {
    await mediaFiles.deleteFile({ userId, fileName });
    throw new StorageFullError();
  }
  return download;
};

export const deleteDownload = async (userId: string, { localUri }: Download) => {
  const { mediaFiles, storage } = getServices();
  await mediaFiles.deleteFile({ userId, fileName: localUri });
  await storage.removeItems([getKeyPrefix(userId) + localUri]);
};

export const deleteUserDownloads = async (userId: string) => {
  const { mediaFiles, storage } = getServices();
  await storage.removeItems(await storage.listKeys(getKeyPrefix(userId)));
  await mediaFiles.deleteUserFiles(userId);
};
