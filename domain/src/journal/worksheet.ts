import { createEnumSchema, createIntegerSchema } from '../sync/fieldSchemas';
import {
  BELIEF_THOUGHT_LIMIT,
  type BeliefWorksheetData,
  beliefWorksheetSchema,
  MAX_BELIEF_STRENGTH,
  SERVES_ANSWERS
} from '../sync/kinds/beliefWorksheet';
import { createTextSchema } from '../text';

import { sortNewestFirst } from './entry';

const DEFAULT_BELIEF_STRENGTH = 50;

export const WORKSHEET_TEXT_FIELDS = ['thought', 'evidenceFor', 'evidenceAgainst', 'alternative'] as const;

/** Each step is named after the field that answers it. */
export const WORKSHEET_STEPS = [
  'thought',
  'evidenceFor',
  'evidenceAgainst',
  'serves',
  'alternative',
  'strengthAfter'
] as const;
export type WorksheetStep = (typeof WORKSHEET_STEPS)[number];

/** The review page follows the last step. */
export const WORKSHEET_REVIEW_INDEX = WORKSHEET_STEPS.length;

export type BeliefWorksheet = { id: string; data: BeliefWorksheetData; updatedAt: string };

export const createWorksheetData = (now: Date, fields: Partial<BeliefWorksheetData> = {}): BeliefWorksheetData => ({
  thought: '',
  evidenceFor: '',
  evidenceAgainst: '',
  serves: null,
  alternative: '',
  strengthBefore: DEFAULT_BELIEF_STRENGTH,
  strengthAfter: null,
  status: 'draft',
  createdAt: now.toISOString(),
  journalEntryId: null,
  ...fields
});

const requiredThoughtSchema = createTextSchema(BELIEF_THOUGHT_LIMIT).matches(/\S/, 'required');

/** Evidence stays optional: finding none is an answer too. */
export const finishedWorksheetSchema = beliefWorksheetSchema.shape({
  thought: requiredThoughtSchema,
  serves: createEnumSchema(SERVES_ANSWERS).required('required'),
  alternative: requiredThoughtSchema,
  strengthAfter: createIntegerSchema(0, MAX_BELIEF_STRENGTH).required('required')
});

/** A finished worksheet is a draft again while a required answer is missing. */
export const resolveWorksheetStatus = (worksheet: BeliefWorksheetData): BeliefWorksheetData['status'] =>
  finishedWorksheetSchema.isValidSync(worksheet) ? worksheet.status : 'draft';

const isStepAnswered = (worksheet: BeliefWorksheetData, step: WorksheetStep) =>
  String(worksheet[step] ?? '').trim() !== '';

export const hasWorksheetAnswer = (worksheet: BeliefWorksheetData): boolean =>
  WORKSHEET_STEPS.some((step) => isStepAnswered(worksheet, step));

/** A draft resumes at its last answered step, because that answer may be unfinished. */
export const getResumeStepIndex = (worksheet: BeliefWorksheetData): number => {
  if (worksheet.status === 'done') return WORKSHEET_REVIEW_INDEX;
  return Math.max(0, WORKSHEET_STEPS.map((step) => isStepAnswered(worksheet, step)).lastIndexOf(true));
};

export const getWorksheetTimestamp = ({ data, updatedAt }: BeliefWorksheet): string => data.createdAt ?? updatedAt;

export const sortWorksheets = <Worksheet extends BeliefWorksheet>(worksheets: readonly Worksheet[]): Worksheet[] =>
  sortNewestFirst(worksheets, getWorksheetTimestamp);
