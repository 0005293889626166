import type { Locale } from '@leeward/domain';

import type { CatalogueCourse, CatalogueLesson, CourseStore } from '../../../server/src/courses/store';

import { findTranslation, mergeById } from './catalogueEntries';

const joinTranslation = (lesson: CatalogueLesson, locale: Locale) => ({
  lesson,
  translation: findTranslation(lesson.translations, locale)
});

const compareByOrder = (first: { order: number }, second: { order: number }) => first.order - second.order;

export const createMemoryCourseStore = (): CourseStore => {
  let courses: CatalogueCourse[] = [];
  let lessons: CatalogueLesson[] = [];

  const listPublishedCourses = (now: Date) => courses.filter(({ publishedAt }) => publishedAt <= now);
  const listPublishedLessons = (now: Date) =>
    lessons.filter(({ courseId }) => listPublishedCourses(now).some(({ id }) => id === courseId));

  return {
    listCourses: async (locale, now) =>
      listPublishedCourses(now).map((course) => ({
        course,
        translation: findTranslation(course.translations, locale)
      })),

    listOutlines: async (locale, now) => listPublishedLessons(now).map((lesson) => joinTranslation(lesson, locale)),

    findLesson: async (id, locale, now) => {
      const lesson = listPublishedLessons(now).find((candidate) => candidate.id === id);
      return lesson && joinTranslation(lesson, locale);
    },

    addCatalogueCourses: async (entries) => {
      courses = mergeById(courses, entries).sort(compareByOrder);
    },

    addCatalogueLessons: async (entries) => {
      lessons = mergeById(lessons, entries).sort(compareByOrder);
    }
  };
};
