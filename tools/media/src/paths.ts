import path from 'node:path';

const PACKAGE_DIRECTORY = path.resolve(__dirname, '..');
const CONTENT_DIRECTORY = path.resolve(PACKAGE_DIRECTORY, '../../content');

export const ITEMS_DIRECTORY = path.join(CONTENT_DIRECTORY, 'items');
export const MEDIA_DIRECTORY = path.join(CONTENT_DIRECTORY, 'media');
export const RENDERED_DIRECTORY = path.join(CONTENT_DIRECTORY, 'rendered');
export const CACHE_DIRECTORY = path.join(PACKAGE_DIRECTORY, '.cache');
