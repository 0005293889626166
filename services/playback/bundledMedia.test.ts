import { readFileSync } from 'node:fs';
import path from 'node:path';
import { BUNDLED_ITEMS } from '@/constants/bundledItems';
import { validateMediaFile } from '@/services/mediaFiles/validateMediaFile';
import { FIRST_AID_NEEDS } from '@leeward/domain';

import { isPreinstalled } from './bundledMedia';

const items = BUNDLED_ITEMS.map(({ rendered }) => rendered);
const mediaKeys = [
  ...new Set(items.flatMap((item) => Object.values(item.translations).map(({ mediaKey }) => mediaKey)))
];
const readMediaFile = (key) => readFileSync(path.join(__dirname, '../../content/media', key));

describe('the bundled kit', () => {
  it('has an item for every need', () => {
    expect(new Set(items.flatMap((item) => item.firstAidNeeds))).toEqual(new Set(FIRST_AID_NEEDS));
  });

  it('includes the audio of every item in every language', () => {
    expect(mediaKeys.filter((mediaKey) => !isPreinstalled(mediaKey))).toEqual([]);
  });

  it('is at most 20 MB', () => {
    const keys = [...mediaKeys, ...items.map((item) => item.coverKey)];
    expect(keys.reduce((byteCount, key) => byteCount + readMediaFile(key).length, 0)).toBeLessThanOrEqual(20_000_000);
  });

  it.each(mediaKeys)('has a complete file for %s', async (mediaKey) => {
    const bytes = readMediaFile(mediaKey);
    const readBytes = async (offset, length) => bytes.subarray(offset, offset + length);
    await expect(validateMediaFile(mediaKey, { byteCount: bytes.length, readBytes })).resolves.toBeUndefined();
  });
});
