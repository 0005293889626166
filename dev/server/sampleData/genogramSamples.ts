import {
  createGenogram,
  createTidyEdit,
  type Genogram,
  type GenogramPersonData,
  type GenogramRelationData,
  parseRecordData,
  previewEdit
} from '@leeward/domain';

import { createSampleChange, pushSampleChanges } from './sampleChanges';
import type { SampleContext } from './sampleContext';

// prettier-ignore
const PEOPLE: Record<string, Partial<GenogramPersonData>> = {
  arthur: { name: 'Arthur', gender: 'male', birthYear: 1929, isDeceased: true, deathYear: 2004, stressPattern: 'fight', traits: ['Quick temper', 'Hard worker'], notes: 'Ran the boatyard. Never said sorry, but mended something of yours instead.' },
  edith: { name: 'Edith', gender: 'female', birthYear: 1934, stressPattern: 'fawn', traits: ['Peacemaker'] },
  ruth: { name: 'Ruth', gender: 'female', birthYear: 1956, stressPattern: 'flight', traits: ['Hard worker'], notes: 'Moved abroad at nineteen.' },
  david: { name: 'David', gender: 'male', birthYear: 1959, stressPattern: 'fight', traits: ['Quick temper', 'Hard worker'], notes: 'Gets louder when he is worried.' },
  anjali: { name: 'Anjali', gender: 'female', birthYear: 1962, stressPattern: 'freeze', traits: ['Goes quiet', 'Warm'] },
  ines: { name: 'Inés', gender: 'female', birthYear: 1968, traits: ['Warm'] },
  maya: { name: 'Maya', gender: 'female', birthYear: 1988, isSelf: true, stressPattern: 'fight', traits: ['Quick temper', 'Hard worker'] },
  sam: { name: 'Sam', gender: 'other', birthYear: 1987, stressPattern: 'freeze', traits: ['Goes quiet'] },
  theo: { name: 'Theo', gender: 'male', birthYear: 1991, stressPattern: 'fawn', traits: ['Peacemaker'] },
  lucia: { name: 'Lucía', gender: 'female', birthYear: 2003 },
  kit: { name: 'Kit', gender: 'male', birthYear: 2017 },
  ada: { name: 'Ada', gender: 'female', birthYear: 2020, traits: ['Quick temper'] }
};

const linkChildren = (parentIds: string[], childIds: string[], fields?: Partial<GenogramRelationData>) =>
  parentIds.flatMap((fromId) => childIds.map((toId) => ({ kind: 'parent' as const, fromId, toId, ...fields })));

const RELATIONS: Partial<GenogramRelationData>[] = [
  { kind: 'partner', fromId: 'arthur', toId: 'edith' },
  { kind: 'partner', fromId: 'david', toId: 'anjali', partnershipStatus: 'divorced' },
  { kind: 'partner', fromId: 'david', toId: 'ines' },
  { kind: 'partner', fromId: 'maya', toId: 'sam' },
  ...linkChildren(['arthur', 'edith'], ['ruth', 'david']),
  ...linkChildren(['david', 'anjali'], ['maya', 'theo']),
  ...linkChildren(['david', 'ines'], ['lucia']),
  ...linkChildren(['maya', 'sam'], ['kit'], { parentType: 'adoptive' }),
  ...linkChildren(['maya', 'sam'], ['ada']),
  { kind: 'conflict', fromId: 'david', toId: 'maya' },
  { kind: 'close', fromId: 'maya', toId: 'theo' },
  { kind: 'distant', fromId: 'arthur', toId: 'ruth' }
];

/** Four generations, with a divorce, a remarriage and an adoption. */
export const createSampleFamily = (): Genogram => {
  const genogram = createGenogram(
    Object.entries(PEOPLE).map(([id, fields]) => ({ ...parseRecordData('genogramPerson', fields), id })),
    RELATIONS.map((fields, index) => ({ ...parseRecordData('genogramRelation', fields), id: `relation-${index}` }))
  );
  return previewEdit(genogram, createTidyEdit(genogram));
};

/** Returns the sync changes that create `genogram`, people first. */
export const createGenogramChanges = ({ people, relations }: Genogram, now: Date) => [
  ...people.map(({ id, ...data }) => createSampleChange('genogramPerson', id, data, now)),
  ...relations.map(({ id, ...data }) => createSampleChange('genogramRelation', id, data, now))
];

export const addGenogramSamples = async ({ maya, now }: SampleContext): Promise<void> => {
  await pushSampleChanges(maya, createGenogramChanges(createSampleFamily(), now));
};
