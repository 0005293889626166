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
    insertCatalogueEntries(database, {
      kind: 'item',
      table: items,
      entries,
      insertTranslations: (transaction, insertedEntries) =>
        transaction
          .insert(itemTranslations)
          .values(
            insertedEntries.flatMap(({ id, translations }) => translations.map((row) => ({ ...row, itemId: id })))
          )
    }),

  addCatalogueQuestions: (entries) =>
    insertCatalogueEntries(database, {
      kind: 'question',
      table: questions,
      entries,
      insertTranslations: (transaction, insertedEntries) =>
        transaction
          .insert(questionTranslations)
          .values(
            insertedEntries.flatMap(({ id, translations }) => translations.map((row) => ({ ...row, questionId: id })))
          )
    })
});
