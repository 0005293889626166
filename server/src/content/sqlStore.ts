import { and, eq, getTableColumns, lte, not, or, sql } from 'drizzle-orm';
import type { Locale } from '@leeward/domain';

import { insertCatalogueEntries } from '../catalogue/insertCatalogueEntries';
import type { Database } from '../database/connection';

import { items, itemTranslations, questions, questionTranslations } from './schema';
import type { ContentStore } from './store';

// Timelines are most of a row's size, so lists leave them out.
const { timeline: itemTimeline, ...itemColumns } = getTableColumns(items);
const { timeline: translationTimeline, ...translationColumns } = getTableColumns(itemTranslations);

const isPublished = (now: Date) => and(lte(items.publishedAt, now), not(items.isWithdrawn));

const isTranslationTo = (locale: Locale) =>
  and(eq(itemTranslations.itemId, items.id), eq(itemTranslations.locale, locale));

export const createSqlContentStore = (database: Database): ContentStore => ({
  listItems: (locale, now) =>
    database
      .select({ item: itemColumns, translation: translationColumns })
      .from(items)
      .leftJoin(itemTranslations, isTranslationTo(locale))
      .where(isPublished(now))
      .orderBy(sql`${items.id} collate "C"`),

  findItem: async (id, locale, now) => {
    const [storedItem] = await database
      .select({
        item: { ...itemColumns, timeline: itemTimeline },
        translation: { ...translationColumns, timeline: translationTimeline }
      })
      .from(items)
      .leftJoin(itemTranslations, isTranslationTo(locale))
      .where(and(eq(items.id, id), isPublished(now)));
    return storedItem;
  },

  listItemsByMediaKey: (mediaKey, now) =>
    database
      .select(itemColumns)
      .from(items)
      .leftJoin(itemTranslations, eq(itemTranslations.itemId, items.id))
      .where(and(isPublished(now), or(eq(items.mediaKey, mediaKey), eq(itemTranslations.mediaKey, mediaKey)))),

  listQuestions: (locale) =>
    database
      .select({
        ...getTableColumns(questions),
        text: sql<string>`coalesce(${questionTranslations.text}, ${questions.text})`
      })
      .from(questions)
      .leftJoin(
        questionTranslations,
        and(eq(questionTranslations.questionId, questions.id), eq(questionTranslations.locale, locale))
      )
      .orderBy(questions.order, questions.id),

  addCatalogueItems: (entries) =>
    insertCatalogueEntries(database, 'item', entries, async (transaction, newEntries) => {
      const insertedRows = await transaction
        .insert(items)
        .values(newEntries)
        .onConflictDoNothing()
        .returning({ id: items.id });
      // An entry whose id an editor has already used is skipped with its translations.
      const translations = newEntries
        .filter(({ id }) => insertedRows.some((row) => row.id === id))
        .flatMap((entry) => entry.translations.map((translation) => ({ ...translation, itemId: entry.id })));
      if (translations.length > 0) await transaction.insert(itemTranslations).values(translations);
    }),

  addCatalogueQuestions: (entries) =>
    insertCatalogueEntries(database, 'question', entries, async (transaction, newEntries) => {
      const insertedRows = await transaction
        .insert(questions)
        .values(newEntries)
        .onConflictDoNothing()
        .returning({ id: questions.id });
      const translations = newEntries
        .filter(({ id }) => insertedRows.some((row) => row.id === id))
        .flatMap((entry) => entry.translations.map((translation) => ({ ...translation, questionId: entry.id })));
      if (translations.length > 0) await transaction.insert(questionTranslations).values(translations);
    })
});
