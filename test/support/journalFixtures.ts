import { createJournalEntryData, createWorksheetData, DAY_MS, getEntryDay } from '@leeward/domain';

export const MULTILINGUAL_TEXT = 'Größe “x” Привет 👩‍👩‍👧\nsecond line';

/** 1 January 2027 at 00:30 in Berlin, which is still 31 December in UTC. */
export const BERLIN_NEW_YEAR = { createdAt: '2026-12-31T23:30:00.000Z', utcOffsetMin: 60 };

const NOW_MS = Date.now();

export const createEntry = (id, { daysAgo = 0, emotions = {}, ...fields } = {}) => ({
  id,
  data: createJournalEntryData(new Date(NOW_MS - daysAgo * DAY_MS), {
    utcOffsetMin: 0,
    emotions: Object.entries(emotions).map(([name, intensity]) => ({ name, intensity })),
    ...fields
  })
});

export const createEntries = (idPrefix, entryCount, fields) =>
  Array.from({ length: entryCount }, (_, index) => createEntry(`${idPrefix}-${index}`, fields));

export const TODAY = getEntryDay(createEntry('today').data);

export const createFinishedWorksheetData = (fields = {}) =>
  createWorksheetData(new Date('2027-01-05T12:00:00'), {
    thought: 'I always fail',
    evidenceFor: 'One missed deadline',
    evidenceAgainst: 'Ten met deadlines',
    serves: 'no',
    alternative: 'I usually manage',
    strengthBefore: 80,
    strengthAfter: 40,
    status: 'done',
    ...fields
  });
