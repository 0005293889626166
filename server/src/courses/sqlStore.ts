import { and, eq, lte, not } from 'drizzle-orm';
import type { Locale } from '@leeward/domain';

import { insertCatalogueEntries } from '../catalogue/insertCatalogueEntries';
import { items } from '../content/schema';
import type { Database } from '../database/connection';

import { courses, courseTranslations, lessons, lessonTranslations } from './schema';
import type { CourseStore } from './store';

const OUTLINE_COLUMNS = {
  lesson: {
    id: lessons.id,
    courseId: lessons.courseId,
    order: lessons.order,
    kind: lessons.kind,
    title: lessons.title,
    summary: lessons.summary,
    durationMin: lessons.durationMin
  },
  translation: { title: lessonTranslations.title, summary: lessonTranslations.summary }
};

const isPublished = (now: Date) => and(lte(courses.publishedAt, now), not(courses.isWithdrawn));

const isLessonTranslationTo = (locale: Locale) =>
  and(eq(lessonTranslations.lessonId, lessons.id), eq(lessonTranslations.locale, locale));

const listIds = async (database: Database, table: typeof courses | typeof items) => {
  const rows = await database.select({ id: table.id }).from(table);
  return new Set(rows.map(({ id }) => id));
};

export const createSqlCourseStore = (database: Database): CourseStore => ({
  listCourses: (locale, now) =>
    database
      .select({ course: courses, translation: courseTranslations })
      .from(courses)
      .leftJoin(
        courseTranslations,
        and(eq(courseTranslations.courseId, courses.id), eq(courseTranslations.locale, locale))
      )
      .where(isPublished(now))
      .orderBy(courses.order, courses.id),

  listOutlines: (locale, now) =>
    database
      .select(OUTLINE_COLUMNS)
      .from(lessons)
      .innerJoin(courses, eq(courses.id, lessons.courseId))
      .leftJoin(lessonTranslations, isLessonTranslationTo(locale))
      .where(isPublished(now))
      .orderBy(lessons.order, lessons.id),

  findLesson: async (id, locale, now) => {
    const [storedLesson] = await database
      .select({ lesson: lessons, translation: lessonTranslations })
      .from(lessons)
      .innerJoin(courses, eq(courses.id, lessons.courseId))
      .leftJoin(lessonTranslations, isLessonTranslationTo(locale))
      .where(and(eq(lessons.id, id), isPublished(now)));
    return storedLesson;
  },

  addCatalogueCourses: (entries) =>
    insertCatalogueEntries(database, {
      kind: 'course',
      table: courses,
      entries,
      insertTranslations: (transaction, insertedEntries) =>
        transaction
          .insert(courseTranslations)
          .values(
            insertedEntries.flatMap(({ id, translations }) => translations.map((row) => ({ ...row, courseId: id })))
          )
    }),

  addCatalogueLessons: async (entries) => {
    const courseIds = await listIds(database, courses);
    const itemIds = await listIds(database, items);
    const validEntries = entries.filter(
      ({ courseId, contentItemId }) => courseIds.has(courseId) && (contentItemId === null || itemIds.has(contentItemId))
    );

    await insertCatalogueEntries(database, {
      kind: 'lesson',
      table: lessons,
      entries: validEntries,
      insertTranslations: (transaction, insertedEntries) =>
        transaction
          .insert(lessonTranslations)
          .values(
            insertedEntries.flatMap(({ id, translations }) => translations.map((row) => ({ ...row, lessonId: id })))
          )
    });
  }
});
