import { DateTimeInput as AndroidDateTimeInput } from '@/components/ui/date-input/DateTimeInput.android';
import { useToastStore } from '@/stores/toastStore';
import { BERLIN_NEW_YEAR, createEntry } from '@/test/support/journalFixtures';
import { renderScreen } from '@/test/support/renderScreen';
import {
  adjustSlider,
  createFillableStorage,
  enterText,
  pressControl,
  readRecords,
  storeRecords
} from '@/test/support/writingActions';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { JournalEditorScreen } from './JournalEditorScreen';

const STORED_ENTRY = createEntry('entry-1', { situation: 'A tense call', ...BERLIN_NEW_YEAR });

const readEntries = async () => (await readRecords('journalEntry')).map(({ data }) => data);

const openStoredEntry = async () => {
  const services = await renderScreen(JournalEditorScreen, { params: { entryId: STORED_ENTRY.id } });
  await storeRecords('journalEntry', [STORED_ENTRY]);
  return services;
};

const editStoredEntry = async (situation) => {
  const services = await openStoredEntry();
  await pressControl('Edit');
  await enterText('What happened', situation);
  return services;
};

describe('a new entry', () => {
  test('a screen reader announces "Anger, 6 of 10" and adjusts it without dragging', async () => {
    await renderScreen(JournalEditorScreen);
    await pressControl('Anger', 'checkbox');
    await adjustSlider('Anger', 'increment');
    expect(screen.getByRole('adjustable', { name: 'Anger' })).toHaveAccessibilityValue({ text: '6 of 10' });
  });

  test('stores all five parts and the reaction pattern', async () => {
    await renderScreen(JournalEditorScreen);
    await pressControl('More emotions');
    await pressControl('Dread', 'checkbox');
    await pressControl('Done');
    await enterText('What happened', 'A letter');
    await pressControl(/^Freeze/, 'radio');
    for (const label of ['How I reacted', 'My insight', 'What I did differently']) {
      await pressControl(label);
      await enterText(label, `${label} text`);
    }
    await pressControl('Save');

    expect(await readEntries()).toMatchObject([
      {
        emotions: [{ name: 'dread', intensity: 5 }],
        situation: 'A letter',
        reactionPattern: 'freeze',
        reaction: 'How I reacted text',
        insight: 'My insight text',
        differentlyNote: 'What I did differently text'
      }
    ]);
  });

  test('is not stored while it is empty', async () => {
    await renderScreen(JournalEditorScreen);
    await pressControl('Save');
    expect(await screen.findByText('Choose an emotion or write a few words first.')).toBeVisible();
    expect(await readEntries()).toEqual([]);
  });

  test('keeps a text over the limit and names the limit', async () => {
    await renderScreen(JournalEditorScreen);
    await enterText('What happened', 'a'.repeat(2001));
    await pressControl('Save');
    expect(screen.getByText('2001 of 2000 characters')).toBeVisible();
    expect(await readEntries()).toEqual([]);
  });

  test('can be saved while the crisis banner shows', async () => {
    await renderScreen(JournalEditorScreen);
    await enterText('What happened', 'I want to kill myself');
    expect(await screen.findByText('You deserve support', {}, { timeout: 10_000 })).toBeVisible();
    await pressControl('Save');
    expect(await readEntries()).toHaveLength(1);
  });

  test('is backdated with the system picker', async () => {
    const date = new Date(2020, 5, 15, 21, 30);
    await renderScreen(JournalEditorScreen);
    await pressControl('Calm', 'checkbox');
    await pressControl(/Change date/);
    await fireEventAsync(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
    await pressControl('Done');
    await pressControl('Save');
    expect(await readEntries()).toMatchObject([{ createdAt: date.toISOString() }]);
  });
});

describe('a draft', () => {
  test('survives a restart of the app', async () => {
    const services = await renderScreen(JournalEditorScreen);
    await enterText('What happened', 'Half a sentence');
    await screen.unmountAsync();
    await renderScreen(JournalEditorScreen, { services });
    expect(await screen.findByLabelText('What happened')).toHaveDisplayValue('Half a sentence');
  });

  test('is deleted when its entry is saved', async () => {
    const services = await renderScreen(JournalEditorScreen);
    await enterText('What happened', 'A whole sentence');
    await pressControl('Save');
    await screen.unmountAsync();
    await renderScreen(JournalEditorScreen, { services });
    expect(await screen.findByLabelText('What happened')).toHaveDisplayValue('');
  });

  test('of a stored entry reopens the editor after a restart', async () => {
    const services = await editStoredEntry('An unsaved edit');
    await screen.unmountAsync();
    await renderScreen(JournalEditorScreen, { services, params: { entryId: STORED_ENTRY.id } });
    expect(await screen.findByLabelText('What happened')).toHaveDisplayValue('An unsaved edit');
  });
});

describe('with a full store', () => {
  let storage;
  beforeEach(async () => {
    storage = createFillableStorage();
    await renderScreen(JournalEditorScreen, { services: { storage } });
    storage.isFull = true;
    await enterText('What happened', 'Worth keeping');
    await pressControl('Save');
  });

  test('the editor keeps the text and says that it is not saved', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/^Not saved: this device is out of space/);
    expect(screen.getByLabelText('What happened')).toHaveDisplayValue('Worth keeping');
  });

  test('Back asks before the text is lost', async () => {
    await pressControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('Save succeeds once there is space', async () => {
    storage.isFull = false;
    await pressControl('Save');
    expect(await readEntries()).toMatchObject([{ situation: 'Worth keeping' }]);
    expect(screen.getByText('Route: Tabs')).toBeOnTheScreen();
  });
});

describe('a stored entry', () => {
  test('keeps its time and UTC offset when it is edited', async () => {
    await editStoredEntry('A calmer call');
    await pressControl(/Change date/);
    await pressControl('Done');
    await pressControl('Save');
    expect(await readEntries()).toMatchObject([{ situation: 'A calmer call', ...BERLIN_NEW_YEAR }]);
  });

  test('leaves no trace of a discarded edit', async () => {
    const { storage } = await editStoredEntry('A discarded edit');
    await pressControl('Back');
    await pressControl('Discard changes');
    expect(screen.getByText('Route: Tabs')).toBeOnTheScreen();
    expect([...storage.values.values()].join()).not.toContain('A discarded edit');
  });

  test('keeps a concurrent edit as an earlier version', async () => {
    await editStoredEntry('Edited here');
    await storeRecords('journalEntry', [createEntry(STORED_ENTRY.id, { situation: 'Edited elsewhere' })]);
    await pressControl('Save');
    expect(await readRecords('journalEntry')).toMatchObject([
      { data: { situation: 'Edited here' }, earlierVersions: [{ data: { situation: 'Edited elsewhere' } }] }
    ]);
  });

  test('can be saved after a concurrent deletion', async () => {
    await editStoredEntry('Edited here');
    await storeRecords('journalEntry', [{ id: STORED_ENTRY.id, data: null }]);
    await pressControl('Save');
    expect(await readEntries()).toMatchObject([{ situation: 'Edited here' }]);
  });

  test('comes back when its deletion is undone', async () => {
    await openStoredEntry();
    await pressControl('Delete entry');
    await pressControl('Delete');
    expect(await readEntries()).toEqual([]);

    await act(async () => useToastStore.getState().queue.at(-1).action.onPress());
    expect(await readEntries()).toEqual([STORED_ENTRY.data]);
  });
});

test.each([
  [/^Date/, 'date'],
  [/^Time/, 'time']
])('on Android the row %s returns the result of the %s dialog', async (name, mode) => {
  const [value, selectedDate] = [new Date(2020, 5, 15), new Date(2020, 5, 14)];
  const openDialog = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, selectedDate));
  const onChange = jest.fn();
  await renderScreen(() => (
    <AndroidDateTimeInput mode="datetime" value={value} maximumDate={value} onChange={onChange} />
  ));
  await pressControl(name);
  expect(openDialog).toHaveBeenCalledWith(expect.objectContaining({ mode, value }));
  expect(onChange).toHaveBeenCalledWith(selectedDate);
});

test('an unknown entry id shows a message', async () => {
  await renderScreen(JournalEditorScreen, { params: { entryId: 'unknown' } });
  expect(await screen.findByText('This entry isn’t here')).toBeVisible();
});
