import type { ContentItem } from '../content';

export const LESSON_KINDS = ['video', 'text', 'exercise'] as const;
export type LessonKind = (typeof LESSON_KINDS)[number];

/** The part of a lesson that needs no entitlement. */
export type LessonOutline = {
  id: string;
  courseId: string;
  order: number;
  kind: LessonKind;
  title: string;
  summary: string;
  durationMin: number;
};

/** `id` is the same in every language: it is the key of the user's answer. */
export type ExercisePrompt = { id: string; label: string; hint: string };

export type Lesson = LessonOutline & {
  /** Markdown. */
  body: string;
  prompts: ExercisePrompt[];
  contentItemId: string | null;
  /** The item that `contentItemId` names, which the library does not list. */
  video: ContentItem | null;
};

export type Course = {
  id: string;
  title: string;
  description: string;
  isPremium: true;
  lessonIds: string[];
  lessons: LessonOutline[];
};
