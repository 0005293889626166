import { Platform } from 'react-native';

const BUNDLED_ASSETS = new Map<string | null, string | number>([]);

export const findBundledAsset = (mediaKey: string | null) => BUNDLED_ASSETS.get(mediaKey);

/** A browser requests a bundled asset only when it is played, so there it needs a connection like any other item. */
export const isPreinstalled = (mediaKey: string | null): boolean =>
  Platform.OS !== 'web' && BUNDLED_ASSETS.has(mediaKey);
