import { useMemo } from 'react';
import { fetchCourses, fetchLesson } from '@/api/courses';
import { invalidateSubscription } from '@/stores/entitlement';
import { getErrorCode } from '@/utils/errorMessages';
import type { LessonActivities, LessonProgressData } from '@leeward/domain';

import { useLocalizedQuery } from './useLocalizedQuery';
import { updateRecord, useRecords } from './useRecords';

export const useCourses = () => useLocalizedQuery(['courses'], fetchCourses);

/** Answers from the device's copy too, so the caller must check the entitlement. */
export const useLesson = (lessonId: string) =>
  useLocalizedQuery(['lesson', lessonId], (locale) =>
    fetchLesson(lessonId, locale).catch((error: unknown) => {
      if (getErrorCode(error) === 'premium_required') invalidateSubscription();
      throw error;
    })
  );

export const useLessonActivities = (): LessonActivities => {
  const { records } = useRecords('lessonProgress');
  return useMemo(
    () =>
      new Map(records.map(({ id, data, updatedAt }) => [id, { isCompleted: data.completedAt !== null, updatedAt }])),
    [records]
  );
};

const updateLessonProgress = (lessonId: string, update: (progress: LessonProgressData) => LessonProgressData) =>
  updateRecord('lessonProgress', lessonId, (progress) =>
    update(progress ?? { lessonId, completedAt: null, answers: {} })
  );

/** Keeps the time of the first completion. */
export const completeLesson = (lessonId: string): Promise<void> =>
  updateLessonProgress(lessonId, (progress) => ({
    ...progress,
    completedAt: progress.completedAt ?? new Date().toISOString()
  }));

/** Leaves the answers to other prompts unchanged. */
export const saveLessonAnswers = (lessonId: string, answers: Record<string, string>): Promise<void> =>
  updateLessonProgress(lessonId, (progress) => ({ ...progress, answers: { ...progress.answers, ...answers } }));
