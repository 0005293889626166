import { existsSync } from 'node:fs';

import { loadCompassCatalogue } from './compass/catalogue';
import { loadContentCatalogue } from './content/catalogue';
import { loadCourseCatalogue } from './courses/catalogue';
import { StartupError } from './StartupError';
import type { Stores } from './stores';

/** Adds the shipped entries that `stores` has not loaded before. Items come first, because lessons refer to them. */
export const loadCatalogue = async (stores: Stores, contentDirectory: string, now: Date): Promise<void> => {
  if (!existsSync(contentDirectory)) {
    throw new StartupError(`The content directory ${contentDirectory} does not exist.`);
  }

  await loadContentCatalogue(stores.content, contentDirectory, now);
  await loadCourseCatalogue(stores.courses, contentDirectory, now);
  await loadCompassCatalogue(stores.compass, contentDirectory);
};
