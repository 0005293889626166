import { type InferType, object } from 'yup';

import { FIRST_AID_NEEDS } from '../../content/types';
import { createIntegerSchema, createOptionalEnumSchema, idSchema, timestampSchema } from '../fieldSchemas';

/** How the user feels after a practice. */
export const COMPLETION_RATINGS = ['better', 'same', 'worse'] as const;
export type CompletionRating = (typeof COMPLETION_RATINGS)[number];

const MAX_SECONDS_PLAYED = 24 * 60 * 60;

export const completionSchema = object({
  contentItemId: idSchema.required('required'),
  completedAt: timestampSchema.required('required'),
  secondsPlayed: createIntegerSchema(0, MAX_SECONDS_PLAYED).required('required'),
  rating: createOptionalEnumSchema(COMPLETION_RATINGS),
  /** The need that the item was opened from, if any. */
  firstAidNeed: createOptionalEnumSchema(FIRST_AID_NEEDS)
});

export type CompletionData = InferType<typeof completionSchema>;
