import { i18n } from '@/locales/i18n';
import { MAX_ANSWER, MIN_ANSWER } from '@leeward/domain';

export const ANSWER_VALUES = Array.from({ length: MAX_ANSWER - MIN_ANSWER + 1 }, (_, index) => MIN_ANSWER + index);

export const getAnswerLabel = (answer: number): string =>
  i18n.t('map:questionnaire.answers', { returnObjects: true })[answer - MIN_ANSWER] ?? '';
