import { createSyncWorld } from '@/test/simulation/syncWorld';
import { createEntryData } from '@/test/support/recordFixtures';

let device;

const saveEntry = (id, date) =>
  device.saveRecord('journalEntry', id, createEntryData({ createdAt: `${date}T12:00:00Z` }));

beforeEach(async () => {
  device = createSyncWorld().createDevice();
  await device.engine.repository.loadLatestEntry();
  await saveEntry('latest', '2026-12-30');
  await saveEntry('older', '2026-12-20');
});

it('launches, synchronizes and finds the latest entry without reading the journal', async () => {
  await device.syncNow();
  device.relaunch();
  const listEntries = jest.spyOn(device.storage, 'listEntries');
  const getItems = jest.spyOn(device.storage, 'getItems');

  await device.engine.repository.loadLatestEntry();
  await device.syncNow();

  expect(listEntries).not.toHaveBeenCalled();
  expect(getItems.mock.calls.flat(2)).toEqual(['user:user-1:record:journalEntry:latest']);
});

it.each([
  ['deleted', () => device.saveRecord('journalEntry', 'latest', null)],
  ['backdated', () => saveEntry('latest', '2026-12-01')]
])('moves to the next entry when the latest is %s', async (_change, changeLatestEntry) => {
  await changeLatestEntry();
  expect(device.engine.repository.getLatestEntryId()).toBe('older');
});
