import type { FileSharing } from './types';

let objectUrl: string | null = null;

const deleteSharedFiles = () => {
  if (objectUrl) URL.revokeObjectURL(objectUrl);
  objectUrl = null;
};

export const fileSharing: FileSharing = {
  deleteSharedFiles,
  shareFile: async ({ fileName, mimeType, content }) => {
    deleteSharedFiles();
    objectUrl = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
    const link = document.createElement('a');
    link.href = objectUrl;
    link.download = fileName;
    link.click();
  }
};
