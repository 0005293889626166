import type { Answers, AutopilotMap, Locale, Question } from '@leeward/domain';

import { apiClient } from './client';

export const fetchQuestions = async (locale: Locale) =>
  (await apiClient.get<{ questions: Question[] }>('/questions', { params: { locale } })).data.questions;

export const fetchMaps = async () => (await apiClient.get<{ maps: AutopilotMap[] }>('/maps')).data.maps;

export const submitAttempt = async (body: { attemptId: string; answers: Answers }) =>
  (await apiClient.post<AutopilotMap>('/maps', body)).data;
