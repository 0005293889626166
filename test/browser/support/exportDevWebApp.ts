import path from 'node:path';

import { REPOSITORY_ROOT } from '../../../tools/build/expoCli';
import { exportWeb } from '../../../tools/build/exportWeb';

import { DEV_WEB_DIRECTORY } from './startWebApp';

/** Builds the dev entry in production mode, unless METRO_URL names a Metro server or WEB_DIRECTORY an export. */
export default async function exportDevWebApp() {
  if (process.env.METRO_URL || process.env.WEB_DIRECTORY) return;
  await exportWeb({
    projectRoot: path.join(REPOSITORY_ROOT, 'dev'),
    outputDirectory: DEV_WEB_DIRECTORY,
    apiUrl: '/api'
  });
}
