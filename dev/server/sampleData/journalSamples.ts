import { randomUUID } from 'node:crypto';
import moment from 'moment';
import { createJournalEntryData, createWorksheetData } from '@leeward/domain';

import { SAMPLE_ENTRIES, SAMPLE_WORKSHEETS } from './journalSampleTexts';
import { createSampleChange, pushSampleChanges } from './sampleChanges';
import type { SampleContext } from './sampleContext';

/** Returns the sync changes that create two months of entries, a finished worksheet and a draft. */
export const createJournalSampleChanges = (now: Date) => {
  const getPastDate = (daysAgo: number, time = '20:00') =>
    moment(now).subtract(daysAgo, 'days').startOf('day').add(moment.duration(time)).toDate();

  const entries = SAMPLE_ENTRIES.map(({ daysAgo, time, emotions, ...fields }) =>
    createJournalEntryData(getPastDate(daysAgo, time), {
      ...fields,
      emotions: Object.entries(emotions).map(([name, intensity]) => ({ name, intensity }))
    })
  );
  const worksheets = SAMPLE_WORKSHEETS.map(({ daysAgo, ...fields }) =>
    createWorksheetData(getPastDate(daysAgo), fields)
  );
  return [
    ...entries.map((data) => createSampleChange('journalEntry', randomUUID(), data, now)),
    ...worksheets.map((data) => createSampleChange('beliefWorksheet', randomUUID(), data, now))
  ];
};

export const addJournalSamples = async ({ maya, now }: SampleContext): Promise<void> => {
  await pushSampleChanges(maya, createJournalSampleChanges(now));
};
