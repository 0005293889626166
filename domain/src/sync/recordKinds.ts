import type { InferType } from 'yup';

import { beliefWorksheetSchema } from './kinds/beliefWorksheet';
import { completionSchema } from './kinds/completion';
import { dailyCardSchema } from './kinds/dailyCard';
import { favouriteSchema } from './kinds/favourite';
import { genogramPersonSchema } from './kinds/genogramPerson';
import { genogramRelationSchema } from './kinds/genogramRelation';
import { journalEntrySchema } from './kinds/journalEntry';
import { lessonProgressSchema } from './kinds/lessonProgress';
import { questionnaireAttemptSchema } from './kinds/questionnaireAttempt';
import { safetyPlanSchema } from './kinds/safetyPlan';

export const RECORD_SCHEMAS = {
  beliefWorksheet: beliefWorksheetSchema,
  completion: completionSchema,
  dailyCard: dailyCardSchema,
  favourite: favouriteSchema,
  genogramPerson: genogramPersonSchema,
  genogramRelation: genogramRelationSchema,
  journalEntry: journalEntrySchema,
  lessonProgress: lessonProgressSchema,
  questionnaireAttempt: questionnaireAttemptSchema,
  safetyPlan: safetyPlanSchema
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];

export const isRecordKind = (value: unknown): value is RecordKind => RECORD_KINDS.includes(value as RecordKind);

type RecordDataByKind = { [Kind in RecordKind]: InferType<(typeof RECORD_SCHEMAS)[Kind]> };
export type RecordData<Kind extends RecordKind = RecordKind> = RecordDataByKind[Kind];

export type RecordReference<Kind extends RecordKind = RecordKind> = { kind: Kind; id: string };

/** Returns a key that is unique among one user's records. */
export const getRecordKey = ({ kind, id }: { kind: string; id: string }): string => `${kind}:${id}`;

/** A save, or a deletion if `data` is null. */
export type RecordWrite = {
  [Kind in RecordKind]: RecordReference<Kind> & { data: RecordData<Kind> | null };
}[RecordKind];
