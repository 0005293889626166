import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from './expoCli';

const BUNDLE_DIRECTORIES = [
  'dist/web/_expo/static/js/web',
  'dist/native/_expo/static/js/ios',
  'dist/native/_expo/static/js/android',
  'server/dist'
];
const DEVELOPMENT_SOURCE = /^(dev|test)\/|^(?!node_modules\/).*\.test\.tsx?$/;

/** Returns paths relative to the repository. Metro's sources start at its root; esbuild's are relative to the map. */
const listSources = (sourceMapPath: string): string[] => {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.map((source) =>
    source.startsWith('/') ? source.slice(1) : path.relative(REPOSITORY_ROOT, path.resolve(sourceMapPath, '..', source))
  );
};

for (const bundleDirectory of BUNDLE_DIRECTORIES) {
  const directoryPath = path.join(REPOSITORY_ROOT, bundleDirectory);
  const sources = readdirSync(directoryPath)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => listSources(path.join(directoryPath, fileName)));

  // Every bundle uses domain/, so its absence means that the paths were misread and the check would pass vacuously.
  if (!sources.some((source) => source.startsWith('domain/src/'))) {
    throw new Error(`The source maps in ${bundleDirectory} list no file from domain/src.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${bundleDirectory} contains development sources: ${developmentSources.join(', ')}`);
  }
  console.log(`${bundleDirectory}: ${sources.length} sources, none from dev/ or test/`);
}
