import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { DEFAULT_LOCALE, type LessonKind, type Locale } from '@leeward/domain';

import { type LocalizedText, readCatalogueDirectory } from '../catalogue/files';
import { TRANSLATED_LOCALES } from '../content/constraints';

import type { CatalogueCourse, CatalogueLesson, CourseStore } from './store';

/** The body is in content/courses/<course id>/<id>.<locale>.md. */
type LessonSource = {
  id: string;
  kind: LessonKind;
  durationMin: number;
  contentItemId?: string;
  title: LocalizedText;
  summary: LocalizedText;
  prompts?: { id: string; label: LocalizedText; hint: LocalizedText }[];
};

/** Format of content/courses/<id>.yaml. */
type CourseSource = {
  id: string;
  order: number;
  title: LocalizedText;
  description: LocalizedText;
  lessons: LessonSource[];
};

const convertCourse = ({ id, order, title, description }: CourseSource, publishedAt: Date): CatalogueCourse => ({
  id,
  order,
  title: title[DEFAULT_LOCALE],
  description: description[DEFAULT_LOCALE],
  publishedAt,
  translations: TRANSLATED_LOCALES.map((locale) => ({ locale, title: title[locale], description: description[locale] }))
});

const readLessonText = async (
  courseDirectory: string,
  { id, title, summary, prompts = [] }: LessonSource,
  locale: Locale
) => ({
  title: title[locale],
  summary: summary[locale],
  body: await readFile(path.join(courseDirectory, `${id}.${locale}.md`), 'utf8'),
  prompts: prompts.map((prompt) => ({ id: prompt.id, label: prompt.label[locale], hint: prompt.hint[locale] }))
});

const readLessons = (coursesDirectory: string, course: CourseSource): Promise<CatalogueLesson>[] =>
  course.lessons.map(async (lesson, index) => {
    const readText = (locale: Locale) => readLessonText(path.join(coursesDirectory, course.id), lesson, locale);
    return {
      id: lesson.id,
      courseId: course.id,
      order: index + 1,
      kind: lesson.kind,
      durationMin: lesson.durationMin,
      contentItemId: lesson.contentItemId ?? null,
      ...(await readText(DEFAULT_LOCALE)),
      translations: await Promise.all(
        TRANSLATED_LOCALES.map(async (locale) => ({ locale, ...(await readText(locale)) }))
      )
    };
  });

export const loadCourseCatalogue = async (store: CourseStore, contentDirectory: string, now: Date): Promise<void> => {
  const coursesDirectory = path.join(contentDirectory, 'courses');
  const courses = await readCatalogueDirectory<CourseSource>(coursesDirectory);
  const lessons = await Promise.all(courses.flatMap((course) => readLessons(coursesDirectory, course)));

  await store.addCatalogueCourses(courses.map((course) => convertCourse(course, now)));
  await store.addCatalogueLessons(lessons);
};
