import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateSW } from 'workbox-build';

import { runExpo } from './expoCli';

const MAX_PRECACHED_FILE_BYTES = 8 * 1024 * 1024;
// The delay keeps the precache downloads from competing with the first screen.
const REGISTRATION_SCRIPT = "setTimeout(() => navigator.serviceWorker?.register('/service-worker.js'), 1500);\n";

const createContentSecurityPolicy = (apiUrl = '') => {
  const apiOrigin = URL.canParse(apiUrl) ? new URL(apiUrl).origin : '';
  return [
    "default-src 'self'",
    // CanvasKit is WebAssembly.
    "script-src 'self' 'wasm-unsafe-eval'",
    // react-native-web inserts its style sheets at run time.
    "style-src 'self' 'unsafe-inline'",
    `img-src 'self' data: blob: ${apiOrigin}`,
    `media-src 'self' blob: ${apiOrigin}`,
    `connect-src 'self' ${apiOrigin}`,
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'none'"
  ].join('; ');
};

const addHeadTags = async (outputDirectory: string, apiUrl?: string) => {
  const indexPath = path.join(outputDirectory, 'index.html');
  const tags = [
    `<meta http-equiv="Content-Security-Policy" content="${createContentSecurityPolicy(apiUrl)}" />`,
    '<meta name="referrer" content="no-referrer" />',
    '<script src="/register-service-worker.js" async></script>'
  ];
  const html = await readFile(indexPath, 'utf8');
  await writeFile(indexPath, html.replace('<title>', `${tags.join('\n')}\n<title>`));
};

const addServiceWorker = async (outputDirectory: string) => {
  await writeFile(path.join(outputDirectory, 'register-service-worker.js'), REGISTRATION_SCRIPT);
  await generateSW({
    swDest: path.join(outputDirectory, 'service-worker.js'),
    globDirectory: outputDirectory,
    globPatterns: ['**/*.{html,js,css,ttf,webp,ico}'],
    // The default ignores node_modules, which is part of each font's exported path.
    globIgnores: [],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    runtimeCaching: [{ urlPattern: /\.wasm$/, handler: 'CacheFirst' }],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false
  });
};

type WebExportOptions = { projectRoot: string; outputDirectory: string; apiUrl?: string };

/** Exports the web app with a content security policy and a service worker that lets it open offline. */
export const exportWeb = async ({ projectRoot, outputDirectory, apiUrl }: WebExportOptions): Promise<void> => {
  await runExpo(['export', '--platform', 'web', '--source-maps', '--output-dir', outputDirectory], {
    projectRoot,
    env: { EXPO_PUBLIC_API_URL: apiUrl }
  });
  await addHeadTags(outputDirectory, apiUrl);
  await addServiceWorker(outputDirectory);
};
