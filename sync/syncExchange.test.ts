import { createSyncWorld, syncDevices } from '@/test/simulation/syncWorld';
import { createEntryData } from '@/test/support/recordFixtures';

let world, device;

const saveEntries = (ids, situation = 'Text') =>
  device.engine.writeRecords(ids.map((id) => ({ kind: 'journalEntry', id, data: createEntryData({ situation }) })));

const createIds = (count) => Array.from({ length: count }, (_, index) => `entry-${index}`);

const listIds = (records) => records.map(({ id }) => id).sort();

/** Runs `action` after the server has handled the next request and before the device gets the response. */
const runWhileInFlight = (action) =>
  jest.spyOn(device, 'sendRequest').mockImplementationOnce(async (request) => {
    const response = await world.handleRequest(request);
    await action();
    return response;
  });

beforeEach(() => {
  world = createSyncWorld();
  device = world.createDevice();
});

it.each([
  ['several scripts and a line break', 'Größe “x” Привет 👩‍👩‍👧\nsecond line'],
  ['1,999 letters and an emoji', `${'a'.repeat(1999)}😀`]
])('delivers text with %s to a second device unchanged', async (_description, situation) => {
  const secondDevice = world.createDevice();
  await saveEntries(['a'], situation);
  await syncDevices(device, secondDevice);
  expect((await secondDevice.readRecord('journalEntry', 'a')).data.situation).toBe(situation);
});

it('sends at most 200 changes in a request', async () => {
  const sendRequest = jest.spyOn(device, 'sendRequest');
  await saveEntries(createIds(250));
  await device.syncNow();
  expect(sendRequest.mock.calls.map(([request]) => request.changes.length)).toEqual([200, 50]);
});

it('sends at most 1 MB in a request', async () => {
  const sendRequest = jest.spyOn(device, 'sendRequest');
  await saveEntries(createIds(150), '😀'.repeat(2000));
  await device.syncNow();
  const requestSizes = sendRequest.mock.calls.map(([request]) => Buffer.byteLength(JSON.stringify(request)));
  expect(Math.max(...requestSizes)).toBeLessThanOrEqual(1_000_000);
  expect(await world.listServerRecords()).toHaveLength(150);
});

it('keeps an edit that is made while the previous one is in flight', async () => {
  await saveEntries(['a'], 'First');
  runWhileInFlight(() => saveEntries(['a'], 'Second'));
  await device.syncNow();
  expect(await world.listServerRecords()).toMatchObject([{ data: { situation: 'Second' } }]);
});

it('fails, and keeps the change queued, if the response omits it', async () => {
  await saveEntries(['a']);
  device.sendRequest = ({ cursor }) => world.handleRequest({ cursor, changes: [] });
  await device.syncNow();
  expect(device.engine.scheduler.getPhase()).toBe('failed');
  expect((await device.readRecord('journalEntry', 'a')).isUnsent).toBe(true);
});

it('sends a queue that is too long for the pending index after a launch', async () => {
  await device.syncNow();
  await saveEntries(createIds(1001));
  device.relaunch();
  await device.syncNow();
  expect(await world.listServerRecords()).toHaveLength(1001);
});

it('stores nothing from a response that arrives after a sign-out', async () => {
  await saveEntries(['a']);
  runWhileInFlight(() => {
    device.engine.close();
    return device.engine.repository.clearAllData();
  });
  await device.syncNow();
  expect(device.storage.values.size).toBe(0);
});

describe('after a 401 with three edits queued', () => {
  beforeEach(async () => {
    await saveEntries(['synced']);
    await device.syncNow();
    await saveEntries(['a', 'b', 'c']);
    await device.engine.repository.clearSyncedData();
    device.relaunch();
  });

  it('keeps only the queued records on the device', async () => {
    expect(listIds(await device.readRecords('journalEntry'))).toEqual(['a', 'b', 'c']);
  });

  it('sends them and pulls the rest when the same user signs in', async () => {
    await device.syncNow();
    expect(listIds(await world.listServerRecords())).toEqual(['a', 'b', 'c', 'synced']);
    expect(await device.readRecords('journalEntry')).toHaveLength(4);
  });

  it('neither shows nor sends them for another user', async () => {
    const otherSession = world.createDevice({ userId: 'user-2', storage: device.storage });
    await otherSession.syncNow();
    expect(await otherSession.readRecords('journalEntry')).toEqual([]);
    expect(await world.listServerRecords('user-2')).toEqual([]);
  });
});

describe('after the server is restored from a backup', () => {
  let staleDevice;
  beforeEach(async () => {
    staleDevice = world.createDevice();
    await saveEntries(['deleted', 'edited', 'unchanged']);
    await syncDevices(device, staleDevice);
    const restoreBackup = await world.createBackup();
    world.advanceMinutes(1);
    await saveEntries(['created', 'edited'], 'After the backup');
    await device.saveRecord('journalEntry', 'deleted', null);
    await device.syncNow();
    await restoreBackup();
    await syncDevices(device, staleDevice);
  });

  it('repeats the creations, edits and deletions since the backup', async () => {
    const records = await staleDevice.readRecords('journalEntry');
    expect(Object.fromEntries(records.map(({ id, data }) => [id, data.situation]))).toEqual({
      created: 'After the backup',
      edited: 'After the backup',
      unchanged: 'Text'
    });
  });

  it('does not turn a stale copy of a deleted record into a draft', async () => {
    expect((await staleDevice.readPendingRecords()).filter(({ recoveredDraft }) => recoveredDraft)).toEqual([]);
  });
});
