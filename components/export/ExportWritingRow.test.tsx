import { useToastStore } from '@/stores/toastStore';
import {
  BERLIN_NEW_YEAR,
  createEntry,
  createFinishedWorksheetData,
  MULTILINGUAL_TEXT
} from '@/test/support/journalFixtures';
import { renderScreen } from '@/test/support/renderScreen';
import { pressControl, storeRecords } from '@/test/support/writingActions';
import { act } from '@testing-library/react-native';

import { ExportWritingRow } from './ExportWritingRow';

const ENTRY = createEntry('entry-1', {
  ...BERLIN_NEW_YEAR,
  emotions: { anger: 6 },
  situation: MULTILINGUAL_TEXT,
  reactionPattern: 'fight',
  insight: '{{date}} $t(title) <b>'
});

const EXPECTED_SECTIONS = `Journal
=======


1 January 2027, 00:30
---------------------

Emotions
Anger, 6 of 10

What happened
${MULTILINGUAL_TEXT}

Reaction pattern
Fight

My insight
{{date}} $t(title) <b>


Beliefs
=======


5 January 2027
--------------

Automatic thought
I always fail

Evidence for
One missed deadline

Evidence against
Ten met deadlines

Does it serve me?
No

Supportive alternative
I usually manage

Belief in the old thought
Before: 80 of 100
After: 40 of 100
`;

let shareFile;
beforeEach(async () => {
  ({ shareFile } = (await renderScreen(ExportWritingRow)).fileSharing);
});

const runExport = async () => {
  await pressControl(/^Export/);
  // React Query reports the end of a mutation in a timer.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
};

const getLastToastMessage = () => useToastStore.getState().queue.at(-1).message;

test('exports unsent writing unchanged while the server is unreachable', async () => {
  await storeRecords('journalEntry', [ENTRY]);
  await storeRecords('beliefWorksheet', [{ id: 'worksheet-1', data: createFinishedWorksheetData() }]);
  await runExport();

  const [{ content }] = shareFile.mock.lastCall;
  expect(content.slice(content.indexOf('Journal\n'))).toBe(EXPECTED_SECTIONS);
});

test('the file says so if the device has never finished a sync', async () => {
  await storeRecords('journalEntry', [ENTRY]);
  await runExport();
  expect(shareFile.mock.lastCall[0].content).toContain('writing from other devices may be missing');
});

test('shares no file when nothing has been written', async () => {
  await runExport();
  expect(shareFile).not.toHaveBeenCalled();
  expect(getLastToastMessage()).toBe('There is nothing to export yet.');
});

test('reports a failure to share the file', async () => {
  shareFile.mockRejectedValue(new Error('No space left on device'));
  await storeRecords('journalEntry', [ENTRY]);
  await runExport();
  expect(getLastToastMessage()).toBe('The file couldn’t be exported. Please try again.');
});
