const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** One Metro configuration for the release project and the dev project. It has no alias and replaces no module. */
const createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  // The API URL is inlined at transform time, and Metro's cache key does not include it.
  config.cacheVersion = `api-url:${process.env.EXPO_PUBLIC_API_URL ?? '/api'}`;
  config.resolver.assetExts.push('wasm');
  // With inline requires a module is evaluated at first use, so a screen's code runs only when it opens.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true }
  });
  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, 'global.css'),
    // NativeWind's default of 14 would make text smaller on phones than in a browser.
    inlineRem: 16,
    disableTypeScriptGeneration: true
  });
};

module.exports = { createMetroConfig };
