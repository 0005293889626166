import type { Course, LessonOutline } from './types';

export type LessonActivity = { isCompleted: boolean; updatedAt: string };

/** Keyed by lesson id. A lesson that the user has not started has no entry. */
export type LessonActivities = ReadonlyMap<string, LessonActivity>;

type CourseProgress = {
  completedCount: number;
  /** Null until the course is started. */
  lastActiveAt: string | null;
  /** Null once every lesson is completed. */
  nextLesson: LessonOutline | null;
};

/** `nextLesson` is the first unfinished lesson from the most recently used one on, wrapping to skipped lessons. */
export const getCourseProgress = ({ lessons }: Course, activities: LessonActivities): CourseProgress => {
  const isUnfinished = ({ id }: LessonOutline) => !activities.get(id)?.isCompleted;
  const updateTimes = lessons.map(({ id }) => activities.get(id)?.updatedAt);
  const lastActiveAt = updateTimes.filter(Boolean).sort().at(-1) ?? null;
  const startIndex = lastActiveAt ? updateTimes.indexOf(lastActiveAt) : 0;
  const unfinishedLessons = lessons.filter(isUnfinished);

  return {
    completedCount: lessons.length - unfinishedLessons.length,
    lastActiveAt,
    nextLesson: lessons.slice(startIndex).find(isUnfinished) ?? unfinishedLessons[0] ?? null
  };
};

/** Returns the next lesson of the most recently used course that is started and unfinished. */
export const findLessonToContinue = (courses: Course[], activities: LessonActivities): LessonOutline | null => {
  const candidates = courses.flatMap((course) => {
    const { lastActiveAt, nextLesson } = getCourseProgress(course, activities);
    return lastActiveAt && nextLesson ? [{ lastActiveAt, nextLesson }] : [];
  });
  candidates.sort((first, second) => Date.parse(second.lastActiveAt) - Date.parse(first.lastActiveAt));
  return candidates[0]?.nextLesson ?? null;
};
