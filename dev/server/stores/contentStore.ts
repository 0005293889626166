import type { Locale } from '@leeward/domain';

import type { CatalogueItem, CatalogueQuestion, ContentStore } from '../../../server/src/content/store';

import { findTranslation, mergeById } from './catalogueEntries';

const joinTranslation = (item: CatalogueItem, locale: Locale) => ({
  item,
  translation: findTranslation(item.translations, locale)
});

export const createMemoryContentStore = (): ContentStore => {
  let items: CatalogueItem[] = [];
  let questions: CatalogueQuestion[] = [];
  const listPublishedItems = (now: Date) => items.filter(({ publishedAt }) => publishedAt <= now);

  return {
    listItems: async (locale, now) => listPublishedItems(now).map((item) => joinTranslation(item, locale)),
    findItem: async (id, locale, now) => {
      const item = listPublishedItems(now).find((candidate) => candidate.id === id);
      return item && joinTranslation(item, locale);
    },
    listItemsByMediaKey: async (mediaKey, now) =>
      listPublishedItems(now).filter((item) => [item, ...item.translations].some((row) => row.mediaKey === mediaKey)),
    listQuestions: async (locale) =>
      questions.map(({ translations, ...question }) => ({
        ...question,
        text: findTranslation(translations, locale)?.text ?? question.text
      })),
    addCatalogueItems: async (entries) => {
      items = mergeById(items, entries).sort((first, second) => (first.id < second.id ? -1 : 1));
    },
    addCatalogueQuestions: async (entries) => {
      questions = mergeById(questions, entries).sort((first, second) => first.order - second.order);
    }
  };
};
