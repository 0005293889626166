import { type InferType, object, string } from 'yup';

import { PATTERNS } from '../../map/dimensions';
import {
  createIntegerSchema,
  createListSchema,
  createOptionalEnumSchema,
  createOptionalTextSchema,
  timestampSchema
} from '../fieldSchemas';

export const JOURNAL_TEXT_LIMITS = { situation: 2000, reaction: 1000, insight: 1000, differentlyNote: 1000 } as const;
export const MAX_EMOTION_INTENSITY = 10;
const MAX_EMOTION_COUNT = 100;
const MAX_UTC_OFFSET_MIN = 14 * 60;

const journalEmotionSchema = object({
  /** A stable key such as `anger`. Any key is valid, so the vocabulary can grow without a server release. */
  name: string()
    .required('required')
    .matches(/^[a-z][a-z_]{0,39}$/, 'invalid_value'),
  intensity: createIntegerSchema(0, MAX_EMOTION_INTENSITY).required('required')
}).noUnknown('invalid_value');

export const journalEntrySchema = object({
  situation: createOptionalTextSchema(JOURNAL_TEXT_LIMITS.situation),
  emotions: createListSchema(journalEmotionSchema, MAX_EMOTION_COUNT),
  reaction: createOptionalTextSchema(JOURNAL_TEXT_LIMITS.reaction),
  reactionPattern: createOptionalEnumSchema(PATTERNS),
  insight: createOptionalTextSchema(JOURNAL_TEXT_LIMITS.insight),
  differentlyNote: createOptionalTextSchema(JOURNAL_TEXT_LIMITS.differentlyNote),
  /** The time that the entry is listed under. Backdating changes it. */
  createdAt: timestampSchema.required('required'),
  /** Minutes east of UTC at `createdAt` where the entry was written: 60 in Berlin in winter. */
  utcOffsetMin: createIntegerSchema(-MAX_UTC_OFFSET_MIN, MAX_UTC_OFFSET_MIN).default(0)
});

export type JournalEmotion = InferType<typeof journalEmotionSchema>;
export type JournalEntryData = InferType<typeof journalEntrySchema>;
