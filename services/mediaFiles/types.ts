/** Identifies a stored file. It holds no absolute path, because iOS moves the documents directory on update. */
export type MediaFileId = { userId: string; fileName: string };

export type DownloadFileOptions = {
  signal: AbortSignal;
  /** `fraction` is between 0 and 1. Not called when the response has no Content-Length. */
  onProgress: (fraction: number) => void;
};

export class StorageFullError extends Error {
  constructor() {
    super('The device has no space left for the media file');
  }
}

/** Per-user storage of downloaded audio and video. */
export type MediaFiles = {
  /** Resolves to the size in bytes. Stores nothing unless the response is a complete media file. */
  downloadFile: (url: string, fileId: MediaFileId, options: DownloadFileOptions) => Promise<number>;
  /** Resolves to a playable URI, or to null when the file is missing. */
  getFileUri: (fileId: MediaFileId) => Promise<string | null>;
  listFileNames: (userId: string) => Promise<string[]>;
  deleteFile: (fileId: MediaFileId) => Promise<void>;
  deleteUserFiles: (userId: string) => Promise<void>;
};
