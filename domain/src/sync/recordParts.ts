import { isEqualJson } from './json';
import type { PartStamps } from './protocol';
import type { RecordData, RecordKind } from './recordKinds';

/** A part is the unit of conflict resolution. Most kinds have only CONTENT_PART. */
type RecordParts = Record<string, unknown>;

export const CONTENT_PART = 'content';
const FIELD_PREFIX = 'field:';
const ANSWER_PREFIX = 'answer:';

type MergeRule = {
  /** The user writes text in this kind, so data that loses a conflict is kept. */
  hasText?: boolean;
  /** Each entry of the `answers` field is a part. */
  hasAnswers?: boolean;
  /** Each of these fields is a part whose edit neither overrides other fields nor reverts a deletion. */
  independentFields?: string[];
};

const MERGE_RULES: Record<RecordKind, MergeRule> = {
  beliefWorksheet: { hasText: true },
  completion: {},
  dailyCard: {},
  favourite: {},
  genogramPerson: { hasText: true, independentFields: ['x', 'y'] },
  genogramRelation: {},
  journalEntry: { hasText: true },
  lessonProgress: { hasText: true, hasAnswers: true, independentFields: ['completedAt'] },
  questionnaireAttempt: { hasAnswers: true },
  safetyPlan: { hasText: true }
};

export const isIndependentPart = (partName: string): boolean => partName.startsWith(FIELD_PREFIX);

export const isTextPart = (kind: RecordKind, partName: string): boolean =>
  Boolean(MERGE_RULES[kind].hasText) && !isIndependentPart(partName);

export const splitParts = (kind: RecordKind, data: RecordData | null): RecordParts => {
  if (!data) return {};
  const { hasAnswers, independentFields = [] } = MERGE_RULES[kind];
  const content: Record<string, unknown> = { ...data };
  const parts: RecordParts = { [CONTENT_PART]: content };
  for (const field of independentFields) {
    // Null is no part, so that a record created on a second device does not clear the field.
    if (content[field] !== null) parts[FIELD_PREFIX + field] = content[field];
    delete content[field];
  }
  if (hasAnswers) {
    for (const [key, answer] of Object.entries(content.answers as object)) parts[ANSWER_PREFIX + key] = answer;
    delete content.answers;
  }
  return parts;
};

const joinParts = (kind: RecordKind, parts: RecordParts): RecordData => {
  const { hasAnswers, independentFields = [] } = MERGE_RULES[kind];
  const data = { ...(parts[CONTENT_PART] as Record<string, unknown>) };
  for (const field of independentFields) data[field] = parts[FIELD_PREFIX + field] ?? null;
  if (hasAnswers) {
    data.answers = Object.fromEntries(
      Object.entries(parts)
        .filter(([name, answer]) => name.startsWith(ANSWER_PREFIX) && answer !== undefined)
        .map(([name, answer]) => [name.slice(ANSWER_PREFIX.length), answer])
    );
  }
  return data as RecordData;
};

/** Returns `target` with the parts `partNames` taken from `source`. */
export const copyParts = (
  kind: RecordKind,
  partNames: string[],
  source: RecordData,
  target: RecordData
): RecordData => {
  const sourceParts = splitParts(kind, source);
  const parts = splitParts(kind, target);
  for (const name of partNames) parts[name] = sourceParts[name];
  return joinParts(kind, parts);
};

export const listDifferingParts = (kind: RecordKind, left: RecordData | null, right: RecordData | null): string[] => {
  const leftParts = splitParts(kind, left);
  const rightParts = splitParts(kind, right);
  return Object.keys({ ...leftParts, ...rightParts }).filter((name) => !isEqualJson(leftParts[name], rightParts[name]));
};

export const stampParts = (partNames: string[], stamp: string): PartStamps =>
  Object.fromEntries(partNames.map((name) => [name, stamp]));

/** A deletion (`data` null) is an edit of CONTENT_PART. */
export const stampAllParts = (kind: RecordKind, data: RecordData | null, stamp: string): PartStamps =>
  stampParts(data ? Object.keys(splitParts(kind, data)) : [CONTENT_PART], stamp);
