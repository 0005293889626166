import { parseRecordData } from '@leeward/domain';

export const createEntryData = (overrides = {}) =>
  parseRecordData('journalEntry', {
    situation: 'A tense call',
    emotions: [{ name: 'anger', intensity: 6 }],
    createdAt: '2027-01-01T09:00:00.000Z',
    ...overrides
  });

export const createPersonData = (overrides = {}) => parseRecordData('genogramPerson', { name: 'Ana', ...overrides });

export const createRelationData = (fromId, toId, kind = 'parent') =>
  parseRecordData('genogramRelation', { fromId, toId, kind });

export const createAttemptData = (answers) =>
  parseRecordData('questionnaireAttempt', { answers, startedAt: '2027-01-01T09:00:00.000Z' });
