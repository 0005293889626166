import path from 'node:path';
import { DEFAULT_LOCALE, type Dimension, type RenderedItem } from '@leeward/domain';

import { type LocalizedText, readCatalogueDirectory, readCatalogueList } from '../catalogue/files';

import { TRANSLATED_LOCALES } from './constraints';
import type { CatalogueItem, CatalogueQuestion, ContentStore } from './store';

type CardSource = { id: string; text: LocalizedText };
type QuestionSource = { id: string; dimension: Dimension; reverse?: boolean; text: LocalizedText };

const convertRenderedItem = ({ translations, ...item }: RenderedItem, publishedAt: Date): CatalogueItem => ({
  ...item,
  ...translations[DEFAULT_LOCALE],
  publishedAt,
  translations: TRANSLATED_LOCALES.map((locale) => {
    const { title, description, timeline, mediaKey, durationSec } = translations[locale];
    const hasOwnMedia = mediaKey !== translations[DEFAULT_LOCALE].mediaKey;
    const media = hasOwnMedia ? { mediaKey, durationSec } : { mediaKey: null, durationSec: null };
    return { locale, title, description, timeline, ...media };
  })
});

const convertCard = ({ id, text }: CardSource, publishedAt: Date): CatalogueItem => ({
  id,
  type: 'inspiration',
  title: text[DEFAULT_LOCALE],
  description: '',
  durationSec: 0,
  mediaKey: null,
  coverKey: null,
  audioLocale: null,
  timeline: null,
  firstAidNeeds: [],
  patternTags: [],
  triggerTags: [],
  isPremium: false,
  isSleepItem: false,
  isLessonVideo: false,
  publishedAt,
  translations: TRANSLATED_LOCALES.map((locale) => ({
    locale,
    title: text[locale],
    description: '',
    mediaKey: null,
    durationSec: null,
    timeline: null
  }))
});

const convertQuestion = (
  { id, dimension, reverse = false, text }: QuestionSource,
  index: number
): CatalogueQuestion => ({
  id,
  order: index + 1,
  text: text[DEFAULT_LOCALE],
  dimension,
  reverse,
  translations: TRANSLATED_LOCALES.map((locale) => ({ locale, text: text[locale] }))
});

export const loadContentCatalogue = async (store: ContentStore, contentDirectory: string, now: Date): Promise<void> => {
  const renderedItems = await readCatalogueDirectory<RenderedItem>(path.join(contentDirectory, 'rendered'));
  const cards = await readCatalogueList<CardSource>(path.join(contentDirectory, 'inspiration.yaml'));
  const questions = await readCatalogueList<QuestionSource>(path.join(contentDirectory, 'questions.yaml'));

  await store.addCatalogueItems([
    ...renderedItems.map((item) => convertRenderedItem(item, now)),
    ...cards.map((card) => convertCard(card, now))
  ]);
  await store.addCatalogueQuestions(questions.map(convertQuestion));
};
