import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from './types';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

const deleteSharedFiles = () => {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
};

export const fileSharing: FileSharing = {
  deleteSharedFiles,
  shareFile: async ({ fileName, mimeType, content }) => {
    // On Android the receiving app may read the file after shareAsync resolves, so only the previous export is deleted.
    deleteSharedFiles();
    const directory = getExportDirectory();
    directory.create();
    const file = new File(directory, fileName);
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  }
};
