import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { QUESTIONS } from './questionnaire';

export const MEDIA_BYTES = '0123456789';

const createTranslation = (title: string, mediaKey: string, durationSec: number) => ({
  title,
  description: `${title}.`,
  mediaKey,
  durationSec,
  audioLocale: 'en',
  timeline: { captions: [{ startSec: 0, endSec: 2, text: title }], breathCues: [], steps: [] }
});

export const createRenderedItem = (id: string, type: string, { hasSpanishAudio = false, ...fields } = {}) => {
  const mediaKey = `${id}.en.${type === 'video' ? 'mp4' : 'm4a'}`;
  return {
    id,
    type,
    coverKey: `${id}.webp`,
    firstAidNeeds: [],
    patternTags: ['fight'],
    triggerTags: [],
    isPremium: false,
    isSleepItem: false,
    isLessonVideo: false,
    ...fields,
    translations: {
      en: createTranslation(`${id} in English`, mediaKey, 120),
      es: createTranslation(
        `${id} en español`,
        hasSpanishAudio ? `${id}.es.m4a` : mediaKey,
        hasSpanishAudio ? 130 : 120
      )
    }
  };
};

const ITEMS = [
  createRenderedItem('first-aid', 'breathing', { firstAidNeeds: ['stress'], hasSpanishAudio: true }),
  createRenderedItem('free', 'regulation'),
  createRenderedItem('lesson', 'video', { isPremium: true, isLessonVideo: true }),
  createRenderedItem('premium', 'sound', { isPremium: true }),
  createRenderedItem('sound', 'sound')
];

/** Provides the enclosing Jest suite with a small catalogue in a temporary directory. Returns test server options. */
export const setUpFixtureContent = () => {
  const contentDirectory = path.join(tmpdir(), `leeward-content-${randomUUID()}`);
  const mediaDirectory = path.join(contentDirectory, 'media');
  // JSON is valid YAML.
  const writeJson = (fileName: string, value: unknown) =>
    writeFileSync(path.join(contentDirectory, fileName), JSON.stringify(value));

  beforeAll(() => {
    mkdirSync(mediaDirectory, { recursive: true });
    mkdirSync(path.join(contentDirectory, 'rendered'));
    writeJson('inspiration.yaml', [{ id: 'card-001', text: { en: 'A card', es: 'Una tarjeta' } }]);
    writeJson(
      'questions.yaml',
      QUESTIONS.map(({ id, dimension, text, order }) => ({ id, dimension, text: { en: text, es: `Frase ${order}` } }))
    );
    for (const item of ITEMS) {
      writeJson(`rendered/${item.id}.json`, item);
      for (const key of [item.coverKey, item.translations.en.mediaKey, item.translations.es.mediaKey]) {
        writeFileSync(path.join(mediaDirectory, key), MEDIA_BYTES);
      }
    }
  });
  afterAll(() => rmSync(contentDirectory, { recursive: true }));

  return { contentDirectory, mediaDirectory };
};
