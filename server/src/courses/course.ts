import { type ContentItem, type Course, type Lesson, LESSON_KINDS, type LessonOutline } from '@leeward/domain';
import { Type } from '@sinclair/typebox';

import { contentItemSchema } from '../content/contentItem';
import { createEnumSchema, createNullableSchema } from '../http/schemas';

import type { StoredCourse, StoredLesson, StoredOutline } from './store';

const outlineProperties = {
  id: Type.String(),
  courseId: Type.String(),
  order: Type.Integer(),
  kind: createEnumSchema(LESSON_KINDS),
  title: Type.String(),
  summary: Type.String(),
  durationMin: Type.Integer()
};

export const courseSchema = Type.Object({
  id: Type.String(),
  title: Type.String(),
  description: Type.String(),
  isPremium: Type.Boolean(),
  lessonIds: Type.Array(Type.String()),
  lessons: Type.Array(Type.Object(outlineProperties))
});

export const lessonSchema = Type.Object({
  ...outlineProperties,
  body: Type.String({ description: 'Markdown' }),
  prompts: Type.Array(Type.Object({ id: Type.String(), label: Type.String(), hint: Type.String() })),
  contentItemId: createNullableSchema(Type.String()),
  video: createNullableSchema(contentItemSchema)
});

const toOutline = ({ lesson, translation }: StoredOutline): LessonOutline => ({
  id: lesson.id,
  courseId: lesson.courseId,
  order: lesson.order,
  kind: lesson.kind,
  title: translation?.title ?? lesson.title,
  summary: translation?.summary || lesson.summary,
  durationMin: lesson.durationMin
});

/** Omits a course that has no lesson yet. */
export const toCourses = (storedCourses: StoredCourse[], storedOutlines: StoredOutline[]): Course[] => {
  const lessonsByCourseId = new Map(storedCourses.map(({ course }) => [course.id, [] as LessonOutline[]]));
  for (const outline of storedOutlines) lessonsByCourseId.get(outline.lesson.courseId)?.push(toOutline(outline));

  return storedCourses.flatMap(({ course, translation }) => {
    const lessons = lessonsByCourseId.get(course.id);
    if (!lessons?.length) return [];
    return {
      id: course.id,
      title: translation?.title ?? course.title,
      description: translation?.description || course.description,
      isPremium: true,
      lessonIds: lessons.map(({ id }) => id),
      lessons
    };
  });
};

export const toLesson = ({ lesson, translation }: StoredLesson, video: ContentItem | null): Lesson => ({
  ...toOutline({ lesson, translation }),
  body: translation?.body || lesson.body,
  // The English prompts define the ids, so a user's answers survive a change of language.
  prompts: lesson.prompts.map((prompt) => translation?.prompts.find(({ id }) => id === prompt.id) ?? prompt),
  contentItemId: lesson.contentItemId,
  video
});
