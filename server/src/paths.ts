import path from 'node:path';

// This module runs from server/src or, bundled, from server/dist. Both have the same parent directory.
const SERVER_DIRECTORY = path.resolve(__dirname, '..');

export const MIGRATIONS_DIRECTORY = path.join(SERVER_DIRECTORY, 'migrations');
export const CONTENT_DIRECTORY = path.join(SERVER_DIRECTORY, '..', 'content');
export const MEDIA_DIRECTORY = path.join(CONTENT_DIRECTORY, 'media');
