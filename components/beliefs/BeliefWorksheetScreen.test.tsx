import { createEntry, createFinishedWorksheetData } from '@/test/support/journalFixtures';
import { renderScreen } from '@/test/support/renderScreen';
import {
  createFillableStorage,
  enterText,
  pressControl,
  readRecords,
  storeRecords
} from '@/test/support/writingActions';
import { fireEvent, screen } from '@testing-library/react-native';

import { BeliefWorksheetScreen } from './BeliefWorksheetScreen';

const readWorksheets = () => readRecords('beliefWorksheet');

const restartAtWorksheet = async (worksheetId, services) => {
  await screen.unmountAsync();
  await renderScreen(BeliefWorksheetScreen, { params: { worksheetId }, services });
};

const openStoredWorksheet = async (fields) => {
  const services = await renderScreen(BeliefWorksheetScreen);
  await storeRecords('beliefWorksheet', [{ id: 'worksheet-1', data: createFinishedWorksheetData(fields) }]);
  await restartAtWorksheet('worksheet-1', services);
};

test('a worksheet without a thought neither advances nor is stored', async () => {
  await renderScreen(BeliefWorksheetScreen);
  await enterText('Automatic thought', ' ');
  await pressControl('Next');
  expect(screen.getByRole('alert')).toHaveTextContent('Please fill this in.');
  expect(await readWorksheets()).toEqual([]);
});

test('a draft resumes in mid-sentence after a restart', async () => {
  const services = await renderScreen(BeliefWorksheetScreen);
  await enterText('Automatic thought', 'I always fail');
  await pressControl('Next');
  await enterText('Evidence for', 'Last week I');
  const [{ id }] = await readWorksheets();

  await restartAtWorksheet(id, services);
  expect(await screen.findByLabelText('Evidence for')).toHaveDisplayValue('Last week I');
});

test('keystrokes that outpace the storage leave no earlier version', async () => {
  await renderScreen(BeliefWorksheetScreen);
  for (const text of ['I', 'I a', 'I am']) fireEvent.changeText(screen.getByLabelText('Automatic thought'), text);
  await enterText('Automatic thought', 'I am late');
  expect(await readWorksheets()).toMatchObject([{ data: { thought: 'I am late' }, earlierVersions: [] }]);
});

test('an untouched second rating equals the first', async () => {
  await openStoredWorksheet({ status: 'draft', strengthAfter: null });
  await pressControl('Next');
  await pressControl('Review');
  expect(await readWorksheets()).toMatchObject([{ data: { status: 'done', strengthBefore: 80, strengthAfter: 80 } }]);
});

test.each([
  [40, /loosened by 40 points/],
  [80, /hasn’t shifted yet/],
  [90, /feels stronger/]
])('the review page describes a change from 80 to %i', async (strengthAfter, expectedText) => {
  await openStoredWorksheet({ strengthAfter });
  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('an answer can be edited from the review page', async () => {
  await openStoredWorksheet();
  await pressControl(/I usually manage/);
  await enterText('Supportive alternative', '');
  await enterText('Supportive alternative', 'I am learning');
  await pressControl('Review');
  expect(await readWorksheets()).toMatchObject([{ data: { status: 'done', alternative: 'I am learning' } }]);
});

test('closing an unchanged worksheet does not revert a concurrent edit', async () => {
  await openStoredWorksheet();
  const data = createFinishedWorksheetData({ alternative: 'Edited elsewhere' });
  await storeRecords('beliefWorksheet', [{ id: 'worksheet-1', data }]);
  await pressControl('Done');
  expect(await readWorksheets()).toMatchObject([{ data }]);
});

test('a worksheet quotes and references the entry that it started from', async () => {
  await renderScreen(BeliefWorksheetScreen, { params: { entryId: 'entry-1' } });
  await storeRecords('journalEntry', [createEntry('entry-1', { situation: 'A missed deadline' })]);
  await enterText('Automatic thought', 'I always fail');
  expect(screen.getByText('A missed deadline')).toBeVisible();
  expect(await readWorksheets()).toMatchObject([{ data: { journalEntryId: 'entry-1' } }]);
});

test('the crisis banner shows for the text of an earlier step', async () => {
  await openStoredWorksheet({ status: 'draft', thought: 'I want to kill myself' });
  expect(await screen.findByText('You deserve support', {}, { timeout: 10_000 })).toBeVisible();
});

describe('with a full store', () => {
  beforeEach(async () => {
    const storage = createFillableStorage();
    await renderScreen(BeliefWorksheetScreen, { services: { storage } });
    storage.isFull = true;
    await enterText('Automatic thought', 'I always fail');
  });

  test('the worksheet keeps the text and says that it is not saved', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/^Not saved: this device is out of space/);
    expect(screen.getByLabelText('Automatic thought')).toHaveDisplayValue('I always fail');
  });

  test('Back asks before the text is lost', async () => {
    await pressControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
