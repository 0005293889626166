import { createSyncWorld, syncDevices } from '@/test/simulation/syncWorld';
import { createAttemptData, createEntryData } from '@/test/support/recordFixtures';

const ENTRY = { kind: 'journalEntry', id: 'entry' };
const ORIGINAL_DATA = createEntryData({ situation: 'Original' });

let world, deviceA, deviceB;

const editEntry = (device, patch) => {
  world.advanceMinutes(60);
  return device.patchRecord(ENTRY.kind, ENTRY.id, patch);
};

const deleteEntry = (device) => {
  world.advanceMinutes(60);
  return device.saveRecord(ENTRY.kind, ENTRY.id, null);
};

const readEntry = (device) => device.readRecord(ENTRY.kind, ENTRY.id);

/** Returns the situation of the current version, followed by those of the earlier versions. */
const readSituations = async (device) => {
  const entry = await readEntry(device);
  return [entry, ...entry.earlierVersions].map(({ data }) => data.situation);
};

beforeEach(async () => {
  world = createSyncWorld();
  deviceA = world.createDevice({ clockSkewMs: 24 * 60 * 60 * 1000 });
  deviceB = world.createDevice();
  await deviceB.saveRecord(ENTRY.kind, ENTRY.id, ORIGINAL_DATA);
  await syncDevices(deviceA, deviceB);
});

describe.each([
  ['A', () => syncDevices(deviceA, deviceB)],
  ['B', () => syncDevices(deviceB, deviceA)]
])('when device %s reconnects first', (_deviceName, reconnect) => {
  it("keeps A's text if B later saves the entry unchanged", async () => {
    await editEntry(deviceA, { situation: 'From A' });
    await editEntry(deviceB, {});
    await reconnect();
    expect(await readSituations(deviceB)).toEqual(['From A']);
  });

  it('lets the later edit win, and keeps the other as an earlier version', async () => {
    await editEntry(deviceA, { insight: 'From A' });
    await editEntry(deviceB, { situation: 'From B' });
    await reconnect();
    expect(await readEntry(deviceA)).toMatchObject({
      data: { situation: 'From B', insight: '' },
      earlierVersions: [{ data: { situation: 'Original', insight: 'From A' } }]
    });
  });

  it('keeps an edit that is later than a deletion', async () => {
    await deleteEntry(deviceA);
    await editEntry(deviceB, { situation: 'From B' });
    await reconnect();
    expect(await readSituations(deviceA)).toEqual(['From B']);
  });

  it('merges answers per question', async () => {
    await deviceA.saveRecord('questionnaireAttempt', 'attempt-1', createAttemptData({ q1: 1, q2: 2 }));
    world.advanceMinutes(1);
    await deviceB.saveRecord('questionnaireAttempt', 'attempt-1', createAttemptData({ q2: 5, q3: 3 }));
    await reconnect();
    expect((await deviceA.readRecord('questionnaireAttempt', 'attempt-1')).data.answers).toEqual({
      q1: 1,
      q2: 5,
      q3: 3
    });
  });

  it('keeps a lesson completed if B later writes an answer', async () => {
    const completedAt = '2027-01-01T09:00:00.000Z';
    await deviceA.saveRecord('lessonProgress', 'lesson', { lessonId: 'lesson', completedAt });
    world.advanceMinutes(1);
    await deviceB.saveRecord('lessonProgress', 'lesson', { lessonId: 'lesson', answers: { p1: 'From B' } });
    await reconnect();
    expect((await deviceB.readRecord('lessonProgress', 'lesson')).data).toMatchObject({
      completedAt,
      answers: { p1: 'From B' }
    });
  });
});

describe('an earlier version', () => {
  let versionId;
  beforeEach(async () => {
    await editEntry(deviceA, { situation: 'From A' });
    await editEntry(deviceB, { situation: 'From B' });
    await syncDevices(deviceA, deviceB);
    versionId = (await readEntry(deviceA)).earlierVersions[0].id;
  });

  it('swaps with the current text when it is restored', async () => {
    await deviceA.engine.recovery.restoreVersion(ENTRY, versionId);
    await syncDevices(deviceA, deviceB);
    expect(await readSituations(deviceB)).toEqual(['From A', 'From B']);
  });

  it('is discarded on every device, without reverting a concurrent edit', async () => {
    await editEntry(deviceB, { situation: 'From B again' });
    world.advanceMinutes(1);
    await deviceA.engine.recovery.discardVersion(ENTRY, versionId);
    await syncDevices(deviceB, deviceA);
    expect(await readSituations(deviceB)).toEqual(['From B again']);
  });
});

describe('an unsent edit that loses to a deletion', () => {
  beforeEach(async () => {
    await editEntry(deviceA, { situation: 'From A' });
    await deleteEntry(deviceB);
    await syncDevices(deviceB, deviceA);
    deviceA.relaunch();
  });

  it('stays on its device as a draft', async () => {
    expect(await readEntry(deviceA)).toBeUndefined();
    expect(await deviceA.readPendingRecords()).toMatchObject([{ recoveredDraft: { situation: 'From A' } }]);
  });

  it('can be restored', async () => {
    await deviceA.engine.recovery.restoreRecoveredDraft(ENTRY);
    await syncDevices(deviceA, deviceB);
    expect(await readSituations(deviceB)).toEqual(['From A']);
    expect(await deviceA.readPendingRecords()).toEqual([]);
  });

  it('leaves no text in the storage once it is discarded', async () => {
    await deviceA.engine.recovery.discardRecoveredDraft(ENTRY);
    expect([...deviceA.storage.values.values()].join()).not.toContain('From A');
  });
});

describe('an editor that was filled before a pull changed its record', () => {
  const saveFromEditor = (data) => deviceB.saveRecord(ENTRY.kind, ENTRY.id, data, { baseData: ORIGINAL_DATA });

  beforeEach(async () => {
    await editEntry(deviceA, { situation: 'From A' });
    await syncDevices(deviceA, deviceB);
  });

  it('writes nothing if the user changed nothing', async () => {
    await saveFromEditor(ORIGINAL_DATA);
    expect(await readSituations(deviceB)).toEqual(['From A']);
  });

  it('keeps the pulled text as an earlier version', async () => {
    await saveFromEditor({ ...ORIGINAL_DATA, situation: 'From B' });
    await syncDevices(deviceB, deviceA);
    expect(await readSituations(deviceA)).toEqual(['From B', 'From A']);
  });
});

it("sees no conflict in a device's next edit after a lost response", async () => {
  await editEntry(deviceA, { situation: 'First' });
  jest.spyOn(deviceA, 'sendRequest').mockImplementationOnce(async (request) => {
    await world.handleRequest(request);
    throw new Error('The response was lost.');
  });
  await deviceA.syncNow();
  await editEntry(deviceA, { situation: 'Second' });
  await deviceA.syncNow();
  expect(await readSituations(deviceA)).toEqual(['Second']);
});
