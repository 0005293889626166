import axios from 'axios';
import { createStore, del, get, keys, set } from 'idb-keyval';

import { type MediaFileId, type MediaFiles, StorageFullError } from './types';
import { validateMediaFile } from './validateMediaFile';

const blobStore = createStore('leeward-media', 'files');
const objectUrls = new Map<string, string>();

const getBlobKey = ({ userId, fileName }: MediaFileId) => `${userId}/${fileName}`;

const listFileNames = async (userId: string) => {
  const keyPrefix = getBlobKey({ userId, fileName: '' });
  const blobKeys = await keys<string>(blobStore);
  return blobKeys.filter((key) => key.startsWith(keyPrefix)).map((key) => key.slice(keyPrefix.length));
};

const deleteFile = async (fileId: MediaFileId) => {
  const key = getBlobKey(fileId);
  const objectUrl = objectUrls.get(key);
  if (objectUrl) URL.revokeObjectURL(objectUrl);
  objectUrls.delete(key);
  await del(key, blobStore);
};

export const mediaFiles: MediaFiles = {
  downloadFile: async (url, fileId, { signal, onProgress }) => {
    const { data: blob } = await axios.get<Blob>(url, {
      responseType: 'blob',
      signal,
      onDownloadProgress: ({ progress }) => progress !== undefined && onProgress(progress)
    });
    await validateMediaFile(fileId.fileName, {
      byteCount: blob.size,
      readBytes: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer())
    });
    try {
      await set(getBlobKey(fileId), blob, blobStore);
    } catch (error) {
      throw error instanceof DOMException && error.name === 'QuotaExceededError' ? new StorageFullError() : error;
    }
    return blob.size;
  },

  getFileUri: async (fileId) => {
    const key = getBlobKey(fileId);
    const blob = await get<Blob>(key, blobStore);
    if (!blob) return null;
    const objectUrl = objectUrls.get(key) ?? URL.createObjectURL(blob);
    objectUrls.set(key, objectUrl);
    return objectUrl;
  },

  listFileNames,

  deleteFile,

  deleteUserFiles: async (userId) => {
    const fileNames = await listFileNames(userId);
    await Promise.all(fileNames.map((fileName) => deleteFile({ userId, fileName })));
  }
};
