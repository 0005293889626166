import { createSyncWorld, syncDevices } from '@/test/simulation/syncWorld';
import { createPersonData, createRelationData } from '@/test/support/recordFixtures';

let world, deviceA, deviceB;

const savePeople = (device, ids) =>
  device.engine.writeRecords(ids.map((id) => ({ kind: 'genogramPerson', id, data: createPersonData() })));

const readIds = async (device) => {
  const records = [...(await device.readRecords('genogramPerson')), ...(await device.readRecords('genogramRelation'))];
  return records.map(({ id }) => id).sort();
};

const patchChild = (device, patch) => {
  world.advanceMinutes(1);
  return device.patchRecord('genogramPerson', 'child', patch);
};

const deleteChild = (device) => {
  world.advanceMinutes(1);
  return device.saveRecord('genogramPerson', 'child', null);
};

beforeEach(async () => {
  world = createSyncWorld();
  deviceA = world.createDevice();
  deviceB = world.createDevice();
  await savePeople(deviceA, ['parent', 'child']);
  await deviceA.saveRecord('genogramRelation', 'relation', createRelationData('parent', 'child'));
  await syncDevices(deviceA, deviceB);
});

it.each([
  ['self_relation', 'child', 'child'],
  ['missing_person', 'child', 'unknown'],
  ['duplicate_relation', 'parent', 'child'],
  ['ancestor_cycle', 'child', 'parent']
])('rejects a relation with %s on the device', async (code, fromId, toId) => {
  await expect(deviceA.saveRecord('genogramRelation', 'new', createRelationData(fromId, toId))).rejects.toMatchObject({
    code
  });
});

it('deletes the relations of a deleted person offline', async () => {
  await deleteChild(deviceA);
  expect(await readIds(deviceA)).toEqual(['parent']);
});

it('undoes a synchronized deletion of a person with their relations', async () => {
  const inverseWrites = await deleteChild(deviceA);
  await syncDevices(deviceA, deviceB);
  await deviceA.engine.writeRecords(inverseWrites);
  await syncDevices(deviceA, deviceB);
  expect(await readIds(deviceB)).toEqual(['child', 'parent', 'relation']);
});

it('undoes a deletion that is in flight', async () => {
  const inverseWrites = await deleteChild(deviceA);
  jest.spyOn(deviceA, 'sendRequest').mockImplementationOnce(async (request) => {
    await deviceA.engine.writeRecords(inverseWrites);
    return world.handleRequest(request);
  });
  await syncDevices(deviceA, deviceB);
  expect(await readIds(deviceB)).toEqual(['child', 'parent', 'relation']);
});

describe.each([
  ['A', () => syncDevices(deviceA, deviceB)],
  ['B', () => syncDevices(deviceB, deviceA)]
])('when device %s reconnects first', (_deviceName, reconnect) => {
  it('removes a relation that B added to a person whom A deleted', async () => {
    await deleteChild(deviceA);
    world.advanceMinutes(1);
    await deviceB.saveRecord('genogramRelation', 'new', createRelationData('parent', 'child', 'close'));
    await reconnect();
    expect([await readIds(deviceA), await readIds(deviceB)]).toEqual([['parent'], ['parent']]);
  });

  it('does not revert notes with a later move', async () => {
    await patchChild(deviceA, { notes: 'From A' });
    await patchChild(deviceB, { x: 50 });
    await reconnect();
    expect((await deviceB.readRecord('genogramPerson', 'child')).data).toMatchObject({ notes: 'From A', x: 50 });
  });

  it('does not undo a deletion with a later move', async () => {
    await deleteChild(deviceA);
    await patchChild(deviceB, { x: 50 });
    await reconnect();
    expect(await readIds(deviceB)).toEqual(['parent']);
    expect(await deviceB.readPendingRecords()).toEqual([]);
  });
});

it('keeps the relations of a person whose deletion loses to a later edit', async () => {
  await deleteChild(deviceA);
  await patchChild(deviceB, { notes: 'From B' });
  await syncDevices(deviceB, deviceA);
  expect(await readIds(deviceA)).toEqual(['child', 'parent', 'relation']);
});

describe('when two offline devices exceed 200 people together', () => {
  beforeEach(async () => {
    await savePeople(
      deviceA,
      Array.from({ length: 198 }, (_, index) => `person-${index}`)
    );
    await savePeople(deviceB, ['extra']);
    await deviceB.saveRecord('genogramRelation', 'extra-relation', createRelationData('parent', 'extra'));
    await patchChild(deviceB, { notes: 'From B' });
    await syncDevices(deviceA, deviceB);
  });

  it('rejects one more person on the device', async () => {
    await expect(savePeople(deviceA, ['another'])).rejects.toMatchObject({ code: 'person_limit' });
  });

  it('keeps the refused changes queued across a launch', async () => {
    deviceB.relaunch();
    const refusalCodes = (await deviceB.readPendingRecords()).map(({ unsent }) => unsent.refusalCode);
    expect(refusalCodes).toEqual(['person_limit', 'missing_person']);
  });

  it('stores the other changes', async () => {
    expect((await deviceA.readRecord('genogramPerson', 'child')).data.notes).toBe('From B');
  });

  it('accepts a retry once there is capacity', async () => {
    await deleteChild(deviceB);
    await deviceB.engine.recovery.retryRefusedChanges();
    await syncDevices(deviceB, deviceA);
    expect(await readIds(deviceA)).toEqual(expect.arrayContaining(['extra', 'extra-relation']));
  });

  it('discards a refused person with their relations', async () => {
    await deviceB.engine.recovery.discardRefusedChange({ kind: 'genogramPerson', id: 'extra' });
    expect(await readIds(deviceB)).toEqual(await readIds(deviceA));
  });
});
