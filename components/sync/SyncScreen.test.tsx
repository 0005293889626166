import { saveRecord } from '@/hooks/useRecords';
import { syncNow } from '@/hooks/useSyncStatus';
import { createSyncWorld } from '@/test/simulation/syncWorld';
import { createEntryData } from '@/test/support/recordFixtures';
import { renderScreen } from '@/test/support/renderScreen';
import { pressControl } from '@/test/support/writingActions';
import { act, screen } from '@testing-library/react-native';

import { EarlierVersionsButton } from './EarlierVersionsButton';
import { SyncScreen } from './SyncScreen';
import { SyncStatusLine } from './SyncStatusLine';

let world, handleSync;

const renderSynced = async (component) => {
  world = createSyncWorld();
  handleSync = jest.fn(async (request) => ({ data: await world.handleRequest(request) }));
  await renderScreen(component, { api: { 'POST /sync': handleSync }, otherRoutes: ['JournalEditor', 'Sync'] });
  await act(syncNow);
};

const saveLocalEntry = () =>
  act(() => saveRecord('journalEntry', 'entry', createEntryData({ situation: 'Local text' })));

/** Another device makes a later write for each of `laterValues` before the local entry is sent. */
const createLostConflict = async (...laterValues) => {
  await saveLocalEntry();
  world.advanceMinutes(10);
  const otherDevice = world.createDevice();
  for (const data of laterValues) await otherDevice.saveRecord('journalEntry', 'entry', data);
  await otherDevice.syncNow();
  await act(syncNow);
};

describe('a refused change', () => {
  beforeEach(async () => {
    await renderSynced(SyncScreen);
    await saveLocalEntry();
    handleSync.mockImplementationOnce(async ({ cursor }) => {
      const response = await world.handleRequest({ cursor, changes: [] });
      return { data: { ...response, refused: [{ kind: 'journalEntry', id: 'entry', code: 'too_long' }] } };
    });
    await act(syncNow);
  });

  it('is shown with its text and the reason', () => {
    expect(screen.getByText('Local text')).toBeVisible();
    expect(screen.getByText('Part of this is too long. Please shorten it.')).toBeVisible();
  });

  it('opens in its editor', async () => {
    await pressControl('Edit');
    expect(screen.getByText('Route: JournalEditor')).toBeVisible();
  });

  it('can be retried', async () => {
    await pressControl('Try again');
    expect(await screen.findByText('Everything is synced')).toBeVisible();
  });
});

it('restores an edit that lost to a deletion', async () => {
  await renderSynced(SyncScreen);
  await createLostConflict(createEntryData(), null);
  await pressControl('Bring it back');
  await act(syncNow);
  expect(await world.listServerRecords()).toMatchObject([{ data: { situation: 'Local text' } }]);
});

it('says in the status line that a change is only on the device after a failed sync', async () => {
  await renderSynced(SyncStatusLine);
  await saveLocalEntry();
  handleSync.mockResolvedValue({ status: 503 });
  await act(syncNow);
  await pressControl('1 change saved on this device only');
  expect(screen.getByText('Route: Sync')).toBeVisible();
});

describe('earlier versions in an editor', () => {
  const onRestore = jest.fn();

  const expandVersions = async (hasUnsavedChanges) => {
    const Editor = () => (
      <EarlierVersionsButton
        kind="journalEntry"
        id="entry"
        hasUnsavedChanges={hasUnsavedChanges}
        onRestore={onRestore}
      />
    );
    await renderSynced(Editor);
    await createLostConflict(createEntryData());
    await pressControl('Show 1 earlier version');
  };

  it('passes the restored data to the editor', async () => {
    await expandVersions(false);
    await pressControl('Restore');
    expect(onRestore).toHaveBeenCalledWith(createEntryData({ situation: 'Local text' }));
  });

  it('does not restore over unsaved text', async () => {
    await expandVersions(true);
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });
});
