import { createSyncWorld } from '@/test/simulation/syncWorld';
import { createEntryData } from '@/test/support/recordFixtures';

const getEntryKey = (id) => `user:user-1:record:journalEntry:${id}`;

let device;
beforeEach(async () => {
  device = createSyncWorld().createDevice();
  await device.saveRecord('journalEntry', 'a', createEntryData({ situation: 'First' }));
  await device.saveRecord('journalEntry', 'b', createEntryData({ situation: 'Second' }));
  device.relaunch();
});

describe('when the first read at launch throws', () => {
  it('reports no records until a read succeeds', async () => {
    jest.spyOn(device.storage, 'listEntries').mockRejectedValueOnce(new Error('Database is locked.'));
    await expect(device.readRecords('journalEntry')).rejects.toThrow();
    expect(device.engine.repository.cache.getRecords('journalEntry')).toBeUndefined();
    expect(await device.readRecords('journalEntry')).toHaveLength(2);
  });

  it('writes nothing over the stored record', async () => {
    const expectedValues = new Map(device.storage.values);
    jest.spyOn(device.storage, 'getItems').mockRejectedValueOnce(new Error('Database is locked.'));
    await expect(device.saveRecord('journalEntry', 'a', createEntryData())).rejects.toMatchObject({
      code: 'storage_failed'
    });
    expect(device.storage.values).toEqual(expectedValues);
  });
});

describe('when a stored value is truncated', () => {
  let truncatedValue;
  beforeEach(async () => {
    await device.syncNow();
    truncatedValue = device.storage.values.get(getEntryKey('a')).slice(0, -20);
    device.storage.values.set(getEntryKey('a'), truncatedValue);
    device.relaunch();
  });

  it('loads the other records', async () => {
    expect(await device.readRecords('journalEntry')).toMatchObject([{ id: 'b' }]);
  });

  it('keeps the value when the record is saved again', async () => {
    await device.saveRecord('journalEntry', 'a', createEntryData());
    expect([...device.storage.values.values()]).toContain(truncatedValue);
  });

  it("pulls the server's copy again", async () => {
    await device.readRecords('journalEntry');
    await device.syncNow();
    expect((await device.readRecord('journalEntry', 'a')).data.situation).toBe('First');
  });
});

it('loads 730 entries of 5,000 characters, with no value above 1 MB', async () => {
  const text = '語'.repeat(1000);
  const data = createEntryData({ situation: text + text, reaction: text, insight: text, differentlyNote: text });
  await device.engine.writeRecords(
    Array.from({ length: 730 }, (_, index) => ({ kind: 'journalEntry', id: `${index}`, data }))
  );
  device.relaunch();

  expect(await device.readRecords('journalEntry')).toHaveLength(732);
  const valueSizes = [...device.storage.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...valueSizes)).toBeLessThan(1_000_000);
});

it.each([
  ['a browser', new DOMException('', 'QuotaExceededError')],
  ['Android', new Error('database or disk is full (code 13 SQLITE_FULL)')],
  ['iOS', new Error('Failed to write value.Error Domain=NSCocoaErrorDomain Code=640')]
])('rejects a save with storage_full in %s and keeps the previous data', async (_platform, error) => {
  jest.spyOn(device.storage, 'setItems').mockRejectedValue(error);
  await expect(device.saveRecord('journalEntry', 'a', createEntryData())).rejects.toMatchObject({
    code: 'storage_full'
  });
  expect((await device.readRecord('journalEntry', 'a')).data.situation).toBe('First');
});

it('writes nothing for unchanged data', async () => {
  const setItems = jest.spyOn(device.storage, 'setItems');
  await device.saveRecord('journalEntry', 'a', createEntryData({ situation: 'First' }));
  expect(setItems).not.toHaveBeenCalled();
});

it('stores none of a batch that has an invalid record', async () => {
  const batch = [
    { kind: 'journalEntry', id: 'c', data: createEntryData() },
    { kind: 'journalEntry', id: 'd', data: { ...createEntryData(), insight: 'a'.repeat(1001) } }
  ];
  await expect(device.engine.writeRecords(batch)).rejects.toMatchObject({ code: 'too_long', field: 'insight' });
  expect(await device.readRecords('journalEntry')).toHaveLength(2);
});

it('keeps the reference of data that a sync leaves unchanged', async () => {
  const { data } = await device.readRecord('journalEntry', 'a');
  await device.syncNow();
  expect((await device.readRecord('journalEntry', 'a')).data).toBe(data);
});
