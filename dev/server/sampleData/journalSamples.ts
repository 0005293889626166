import { randomUUID } from 'node:crypto';
import moment from 'moment';
import { createJournalEntryData, createWorksheetData, type RecordKind } from '@leeward/domain';

import { SAMPLE_ENTRIES, SAMPLE_WORKSHEETS } from './journalSampleTexts';
import type { SampleContext } from './sampleContext';

/** Returns the sync changes that create two months of entries, a finished worksheet and a draft. */
export const createJournalSampleChanges = (now: Date) => {
  const getPastDate = (daysAgo: number, time = '20:00') =>
    moment(now).subtract(daysAgo, 'days').startOf('day').add(moment.duration(time)).toDate();
  const createChange = (kind: RecordKind, data: object) => ({
    changeId: randomUUID(),
    kind,
    id: randomUUID(),
    updatedAt: now.toISOString(),
    baseUpdatedAt: null,
    data
  });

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
    ...entries.map((data) => createChange('journalEntry', data)),
    ...worksheets.map((data) => createChange('beliefWorksheet', data))
  ];
};

export const addJournalSamples = async ({ maya, now }: SampleContext): Promise<void> => {
  await maya.request('POST', '/sync', { cursor: null, changes: createJournalSampleChanges(now) });
};
