import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { type MediaFileId, type MediaFiles, StorageFullError } from './types';
import { validateMediaFile } from './validateMediaFile';

const PATH_SEGMENT = /^\w[\w.-]*$/;
const MIN_FREE_BYTES = 1_000_000;

let temporaryFileCount = 0;

const validatePathSegment = (segment: string): string => {
  if (!PATH_SEGMENT.test(segment)) throw new Error(`Path segment "${segment}" is not a plain file name`);
  return segment;
};

const getUserDirectory = (userId: string) => new Directory(Paths.document, 'media', validatePathSegment(userId));

const getFile = ({ userId, fileName }: MediaFileId) =>
  new File(getUserDirectory(userId), validatePathSegment(fileName));

const deleteIfExists = (entry: File | Directory) => {
  if (entry.exists) entry.delete();
};

const validateFile = async (fileName: string, file: File) => {
  const handle = file.open(FileMode.ReadOnly);
  const readBytes = async (offset: number, length: number) => {
    handle.offset = offset;
    return handle.readBytes(length);
  };
  try {
    await validateMediaFile(fileName, { byteCount: file.size, readBytes });
  } finally {
    handle.close();
  }
};

export const mediaFiles: MediaFiles = {
  downloadFile: async (url, fileId, { signal, onProgress }) => {
    const file = getFile(fileId);
    // The system purges the cache directory, so a file left by a killed process needs no clean-up.
    const temporaryFile = new File(Paths.cache, `media-${temporaryFileCount++}.part`);
    let requiredBytes = MIN_FREE_BYTES;
    try {
      await File.downloadFileAsync(url, temporaryFile, {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) => {
          requiredBytes = Math.max(requiredBytes, totalBytes);
          if (totalBytes > 0) onProgress(bytesWritten / totalBytes);
        }
      });
      await validateFile(fileId.fileName, temporaryFile);
      getUserDirectory(fileId.userId).create({ intermediates: true, idempotent: true });
      await temporaryFile.move(file, { overwrite: true });
      return file.size;
    } catch (error) {
      // Native errors carry only a localized message, so free space identifies a full disk.
      const isStorageFull = Paths.availableDiskSpace < requiredBytes;
      deleteIfExists(temporaryFile);
      throw isStorageFull ? new StorageFullError() : error;
    }
  },

  getFileUri: async (fileId) => {
    const file = getFile(fileId);
    return file.exists ? file.uri : null;
  },

  listFileNames: async (userId) => {
    const directory = getUserDirectory(userId);
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },

  deleteFile: async (fileId) => deleteIfExists(getFile(fileId)),

  deleteUserFiles: async (userId) => deleteIfExists(getUserDirectory(userId))
};
