import type { Locale } from '@leeward/domain';

import type { CatalogueCourse, CatalogueLesson, CourseStore } from '../../../server/src/courses/store';

const findTranslation = <Translation extends { locale: Locale }>(translations: Translation[], locale: Locale) =>
  translations.find((translation) => translation.locale === locale) ?? null;

const joinTranslation = (lesson: CatalogueLesson, locale: Locale) => ({
  lesson,
  translation: findTranslation(lesson.translations, locale)
});

const addMissingEntries = <Entry extends { id: string }>(entriesById: Map<string, Entry>, entries: Entry[]) => {
  for (const entry of entries) {
    if (!entriesById.has(entry.id)) entriesById.set(entry.id, entry);
  }
};

const listInOrder = <Entry extends { order: number }>(entriesById: Map<string, Entry>) =>
  [...entriesById.values()].sort((first, second) => first.order - second.order);

export const createMemoryCourseStore = (): CourseStore => {
  const courses = new Map<string, CatalogueCourse>();
  const lessons = new Map<string, CatalogueLesson>();

  const isPublished = (courseId: string, now: Date) => {
    const course = courses.get(courseId);
    return course !== undefined && course.publishedAt <= now;
  };

  return {
    listCourses: async (locale, now) =>
      listInOrder(courses)
        .filter(({ id }) => isPublished(id, now))
        .map((course) => ({ course, translation: findTranslation(course.translations, locale) })),
    listOutlines: async (locale, now) =>
      listInOrder(lessons)
        .filter(({ courseId }) => isPublished(courseId, now))
        .map((lesson) => joinTranslation(lesson, locale)),
    findLesson: async (id, locale, now) => {
      const lesson = lessons.get(id);
      return lesson && isPublished(lesson.courseId, now) ? joinTranslation(lesson, locale) : undefined;
    },
    addCatalogueCourses: async (entries) => addMissingEntries(courses, entries),
    addCatalogueLessons: async (entries) => addMissingEntries(lessons, entries)
  };
};
