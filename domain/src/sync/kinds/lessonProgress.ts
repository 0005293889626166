import { type InferType, object } from 'yup';

import { createTextSchema } from '../../text';
import { createDictionarySchema, idSchema, timestampSchema } from '../fieldSchemas';

export const MAX_EXERCISE_PROMPT_COUNT = 12;

/** The record id is `lessonId`. */
export const lessonProgressSchema = object({
  lessonId: idSchema.required('required'),
  /** Null while the lesson is unfinished. */
  completedAt: timestampSchema.nullable().default(null),
  /** Maps the id of an exercise prompt to the user's text. */
  answers: createDictionarySchema(createTextSchema(), MAX_EXERCISE_PROMPT_COUNT)
});

export type LessonProgressData = InferType<typeof lessonProgressSchema>;
