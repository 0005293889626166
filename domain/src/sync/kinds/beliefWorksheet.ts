import { type InferType, object } from 'yup';

import {
  createEnumSchema,
  createIntegerSchema,
  createOptionalEnumSchema,
  createOptionalTextSchema,
  idSchema,
  timestampSchema
} from '../fieldSchemas';

export const BELIEF_THOUGHT_LIMIT = 500;
export const MAX_BELIEF_STRENGTH = 100;
export const SERVES_ANSWERS = ['yes', 'partly', 'no'] as const;

const strengthSchema = createIntegerSchema(0, MAX_BELIEF_STRENGTH);

export const beliefWorksheetSchema = object({
  thought: createOptionalTextSchema(BELIEF_THOUGHT_LIMIT),
  evidenceFor: createOptionalTextSchema(),
  evidenceAgainst: createOptionalTextSchema(),
  serves: createOptionalEnumSchema(SERVES_ANSWERS),
  alternative: createOptionalTextSchema(BELIEF_THOUGHT_LIMIT),
  strengthBefore: strengthSchema.required('required'),
  strengthAfter: strengthSchema.nullable().default(null),
  status: createEnumSchema(['draft', 'done'] as const).default('draft'),
  createdAt: timestampSchema.nullable().default(null),
  /** The journal entry that the worksheet was started from. */
  journalEntryId: idSchema.nullable().default(null)
});

export type BeliefWorksheetData = InferType<typeof beliefWorksheetSchema>;
