import type { ContentItem } from '@leeward/domain';

export const createPracticeItem = (overrides: Partial<ContentItem> & { id: string }): ContentItem => ({
  type: 'meditation',
  title: overrides.id,
  description: '',
  durationSec: 100,
  mediaKey: `${overrides.id}.en.m4a`,
  coverUrl: null,
  firstAidNeeds: [],
  patternTags: [],
  triggerTags: [],
  isPremium: false,
  isSleepItem: false,
  locale: 'en',
  audioLocale: 'en',
  publishedAt: '2026-01-01T00:00:00.000Z',
  ...overrides
});

const createMp4Box = (type: string, byteCount: number): Buffer => {
  const box = Buffer.alloc(byteCount);
  box.writeUInt32BE(byteCount);
  box.write(type, 4);
  return box;
};

/** The box structure of a 1,000-byte MP4 file. */
export const MP4_BYTES = Buffer.concat([
  createMp4Box('ftyp', 20),
  createMp4Box('moov', 180),
  createMp4Box('mdat', 800)
]);

export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
