export type SharedFile = { fileName: string; mimeType: string; content: string | Uint8Array };

export type FileSharing = {
  /** Opens the system share sheet on a phone, and downloads the file in a browser. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Deletes the copies that `shareFile` left in the app's cache. */
  deleteSharedFiles: () => void;
};
