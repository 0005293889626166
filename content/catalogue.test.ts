import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { FIRST_AID_NEEDS, LOCALES, PATTERNS } from '@leeward/domain';

const listFiles = (directory) => readdirSync(path.join(__dirname, directory));
const listIds = (directory) => listFiles(directory).map((fileName) => path.parse(fileName).name);
const readText = (filePath) => readFileSync(path.join(__dirname, filePath), 'utf8');
const sumMediaBytes = (keys) =>
  keys.reduce((total, key) => total + statSync(path.join(__dirname, 'media', key)).size, 0);
const listMediaKeys = ({ coverKey, translations }) => [
  ...new Set([coverKey, translations.en.mediaKey, translations.es.mediaKey])
];
const listDurations = (items) =>
  items.flatMap((item) => LOCALES.map((locale) => item.translations[locale].durationSec));

const listSpokenTexts = (script = []) =>
  script
    .flatMap((entry) => (entry.breathe ? Array(entry.breathe.repeat).fill(entry.breathe.phases).flat() : entry))
    .flatMap((entry) => entry.say ?? []);

const sourcesById = Object.fromEntries(listIds('items').map((id) => [id, parse(readText(`items/${id}.yaml`))]));
const allItems = listIds('rendered').map((id) => JSON.parse(readText(`rendered/${id}.json`)));
const libraryItems = allItems.filter((item) => !item.isLessonVideo);
const freeItems = libraryItems.filter((item) => !item.isPremium);
const firstAidItems = libraryItems.filter((item) => item.firstAidNeeds.length > 0);

describe.each([
  { type: 'breathing', minimumCount: 10, minimumSec: 120, maximumSec: 300 },
  { type: 'regulation', minimumCount: 12, minimumSec: 120, maximumSec: 300 },
  { type: 'meditation', minimumCount: 8, minimumSec: 180, maximumSec: 600 },
  { type: 'video', minimumCount: 6, minimumSec: 120, maximumSec: 240 },
  { type: 'sound', minimumCount: 8, minimumSec: 120, maximumSec: Infinity },
  { type: 'story', minimumCount: 6, minimumSec: 420, maximumSec: 720 }
])('$type items', ({ type, minimumCount, minimumSec, maximumSec }) => {
  const items = libraryItems.filter((item) => item.type === type);

  it(`number at least ${minimumCount}`, () => {
    expect(items.length).toBeGreaterThanOrEqual(minimumCount);
  });

  it(`last from ${minimumSec} to ${maximumSec} seconds`, () => {
    expect(Math.min(...listDurations(items))).toBeGreaterThanOrEqual(minimumSec);
    expect(Math.max(...listDurations(items))).toBeLessThanOrEqual(maximumSec);
  });
});

describe('first aid', () => {
  it.each(FIRST_AID_NEEDS)('lists 3 to 5 items for %s', (need) => {
    const items = firstAidItems.filter((item) => item.firstAidNeeds.includes(need));
    expect([3, 4, 5]).toContain(items.length);
  });

  it.each(FIRST_AID_NEEDS)('bundles an item with Spanish narration for %s', (need) => {
    const items = firstAidItems.filter((item) => item.firstAidNeeds.includes(need) && sourcesById[item.id].isBundled);
    expect(items.map((item) => item.translations.es.audioLocale)).toContain('es');
  });

  it('is free', () => {
    expect(firstAidItems.filter((item) => item.isPremium)).toEqual([]);
  });

  it('lasts from 2 to 5 minutes', () => {
    expect(Math.min(...listDurations(firstAidItems))).toBeGreaterThanOrEqual(120);
    expect(Math.max(...listDurations(firstAidItems))).toBeLessThanOrEqual(300);
  });

  it.each(['insomnia', 'night_racing_thoughts'])('lists only sleep items for %s', (need) => {
    expect(firstAidItems.filter((item) => item.firstAidNeeds.includes(need) && !item.isSleepItem)).toEqual([]);
  });
});

describe.each(PATTERNS)('the %s pattern', (pattern) => {
  it.each(['breathing', 'regulation'])('has at least two free %s items', (type) => {
    const items = freeItems.filter((item) => item.type === type && item.patternTags.includes(pattern));
    expect(items.length).toBeGreaterThanOrEqual(2);
  });
});

describe('premium', () => {
  it('covers 20% to 30% of the library', () => {
    expect(1 - freeItems.length / libraryItems.length).toBeCloseTo(0.25, 1);
  });

  it('covers every lesson video', () => {
    expect(allItems.filter((item) => item.isLessonVideo && !item.isPremium)).toEqual([]);
  });

  it.each(['rain', 'ocean'])('excludes %s', (id) => {
    expect(freeItems.map((item) => item.id)).toContain(id);
  });
});

describe('media files', () => {
  it('are exactly those that the items refer to', () => {
    expect(listFiles('media').sort()).toEqual(allItems.flatMap(listMediaKeys).sort());
  });

  it('total less than 100 MB', () => {
    expect(sumMediaBytes(listFiles('media'))).toBeLessThan(100e6);
  });

  it('add less than 20 MB to the app', () => {
    const bundledItems = allItems.filter((item) => sourcesById[item.id].isBundled);
    expect(sumMediaBytes(bundledItems.flatMap(listMediaKeys))).toBeLessThan(20e6);
  });
});

describe.each(Object.entries(sourcesById))('rendered item %s', (id, source) => {
  const { title, description, script, soundscape: _soundscape, isBundled: _isBundled, ...metadata } = source;
  const renderedItem = allItems.find((item) => item.id === id);

  it('has the metadata of its source', () => {
    expect(renderedItem).toMatchObject(metadata);
  });

  it.each(LOCALES)('has the %s texts of its source', (locale) => {
    expect(renderedItem.translations[locale]).toMatchObject({
      title: title[locale],
      description: description[locale],
      timeline: { captions: listSpokenTexts(script).map((text) => ({ text: text[locale] })) }
    });
  });
});
