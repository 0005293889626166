import storedValues from '@/test/fixtures/deviceFormatV1.json';
import { createSyncWorld } from '@/test/simulation/syncWorld';
import { createMemoryStorage } from '@/test/support/createMemoryStorage';
import { parseRecordData, RECORD_KINDS } from '@leeward/domain';

// The fixture is what an installed app has stored. If this test fails, add a migration; do not change the fixture.
describe('format version 1', () => {
  let world, device;
  beforeEach(() => {
    const values = new Map(Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]));
    world = createSyncWorld();
    device = world.createDevice({ storage: createMemoryStorage(values) });
  });

  it.each(RECORD_KINDS)('opens a %s that matches the current schema', async (kind) => {
    const [{ data }] = await device.readRecords(kind);
    expect(data).toEqual(parseRecordData(kind, data));
  });

  it('opens an earlier version, a recovered draft and an unsent change', async () => {
    expect(await device.readPendingRecords()).toMatchObject([
      { synced: { earlierVersions: [{ data: { situation: 'Earlier text' } }] } },
      { recoveredDraft: { situation: 'Recovered text' } },
      { unsent: { change: { data: { situation: 'Unsent text' } } } }
    ]);
  });

  it('opens a draft', async () => {
    expect(await device.engine.drafts.readDraft('entry')).toEqual({ situation: 'Draft text' });
  });

  it('sends the unsent change with the stored cursor', async () => {
    const sendRequest = jest.spyOn(device, 'sendRequest');
    await device.syncNow();
    expect(sendRequest.mock.calls[0][0]).toMatchObject({
      cursor: storedValues['user:user-1:syncState'].value.cursor,
      changes: [{ id: 'unsent' }]
    });
    expect(await world.listServerRecords()).toContainEqual(expect.objectContaining({ id: 'unsent' }));
  });
});
