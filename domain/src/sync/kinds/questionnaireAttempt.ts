import { type InferType, object } from 'yup';

import { MAX_ANSWER, MIN_ANSWER } from '../../map/scoring';
import { createDictionarySchema, createEnumSchema, createIntegerSchema, timestampSchema } from '../fieldSchemas';

const MAX_QUESTION_COUNT = 100;

export const questionnaireAttemptSchema = object({
  answers: createDictionarySchema(createIntegerSchema(MIN_ANSWER, MAX_ANSWER).required('required'), MAX_QUESTION_COUNT),
  /** Only the server sets `submitted` and `submittedAt`. */
  status: createEnumSchema(['in_progress', 'submitted'] as const).default('in_progress'),
  startedAt: timestampSchema.required('required'),
  submittedAt: timestampSchema.nullable().default(null)
});

export type QuestionnaireAttemptData = InferType<typeof questionnaireAttemptSchema>;

/** Returns the id of the open attempt of a user who has `mapCount` maps. It is equal on all devices. */
export const getOpenAttemptId = (mapCount: number): string => `attempt-${mapCount + 1}`;
