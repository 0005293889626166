import path from 'node:path';

import { REPOSITORY_ROOT, runExpo } from './expoCli';
import { exportWeb } from './exportWeb';

const exportApp = async () => {
  const projectRoot = REPOSITORY_ROOT;
  await exportWeb({
    projectRoot,
    outputDirectory: path.join(projectRoot, 'dist/web'),
    apiUrl: process.env.EXPO_PUBLIC_API_URL
  });
  await runExpo(
    ['export', '--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', 'dist/native'],
    { projectRoot }
  );
};

void exportApp();
