import type { Course, Lesson, Locale } from '@leeward/domain';

import { apiClient } from './client';

export const fetchCourses = async (locale: Locale): Promise<Course[]> =>
  (await apiClient.get<{ courses: Course[] }>('/courses', { params: { locale } })).data.courses;

export const fetchLesson = async (lessonId: string, locale: Locale): Promise<Lesson> =>
  (await apiClient.get<Lesson>(`/lessons/${encodeURIComponent(lessonId)}`, { params: { locale } })).data;
