import { AppState } from 'react-native';
import { useNetworkStore } from '@/stores/networkStore';
import { endSession, useSessionStore } from '@/stores/sessionStore';
import { createSyncWorld } from '@/test/simulation/syncWorld';
import { mockApi } from '@/test/support/mockApi';
import { createEntryData } from '@/test/support/recordFixtures';
import { registerTestServices, TEST_USER } from '@/test/support/testServices';
import { act, renderHook } from '@testing-library/react-native';

import { useDraft } from './useDraft';
import { saveRecord, useLatestJournalEntry, useRecords } from './useRecords';
import { useSyncLifecycle } from './useSyncLifecycle';
import { useSyncStatus } from './useSyncStatus';

let storage, world, handleSync, result;

const advanceTime = (milliseconds = 0) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

const runAction = async (action) => {
  await act(async () => action());
  await advanceTime();
};

const signIn = () => runAction(() => useSessionStore.setState({ token: 'token', user: TEST_USER }));

const setOnline = (isOnline) => runAction(() => useNetworkStore.setState({ isOnline }));

const setAppState = (appState) => runAction(() => AppState.addEventListener.mock.lastCall[1](appState));

const saveEntry = () => runAction(() => saveRecord('journalEntry', 'entry', createEntryData()));

beforeEach(async () => {
  jest.useFakeTimers();
  useSessionStore.setState({ token: null, user: null });
  useNetworkStore.setState({ isOnline: true });
  ({ storage } = registerTestServices());
  world = createSyncWorld();
  handleSync = jest.fn(async (request) => ({ data: await world.handleRequest(request) }));
  mockApi({ 'POST /sync': handleSync });
  ({ result } = renderHook(() => {
    useSyncLifecycle();
    return {
      entries: useRecords('journalEntry'),
      latestEntry: useLatestJournalEntry(),
      draft: useDraft('entry'),
      status: useSyncStatus()
    };
  }));
});

afterEach(() => jest.useRealTimers());

describe('while signed out', () => {
  it('gives empty results', () => {
    expect(result.current).toMatchObject({
      entries: { records: [], isLoaded: true },
      latestEntry: { record: undefined, isLoaded: true },
      draft: { draft: undefined, isLoaded: true }
    });
  });

  it('rejects a save', async () => {
    await expect(saveRecord('journalEntry', 'entry', createEntryData())).rejects.toMatchObject({ code: 'signed_out' });
  });
});

it('reads the records again after a failed read', async () => {
  jest.spyOn(storage, 'listEntries').mockRejectedValueOnce(new Error('Database is locked.'));
  await signIn();
  expect(result.current.entries.isLoaded).toBe(false);
  await advanceTime(1000);
  expect(result.current.entries.isLoaded).toBe(true);
});

it('saves and shows an entry while the server never answers', async () => {
  let failRequest;
  handleSync.mockReturnValueOnce(new Promise((_resolve, reject) => (failRequest = reject)));
  await signIn();
  await saveEntry();
  expect(result.current).toMatchObject({ latestEntry: { record: { id: 'entry' } }, status: { unsentCount: 1 } });
  await runAction(() => failRequest(new Error('The request timed out.')));
});

describe('while signed in', () => {
  beforeEach(signIn);

  it('synchronizes at launch', () => {
    expect(result.current.status).toMatchObject({ phase: 'idle', lastSyncedAt: expect.any(String) });
  });

  it('sends an edit after a short delay', async () => {
    await saveEntry();
    await advanceTime(1000);
    expect(result.current.status.unsentCount).toBe(0);
  });

  it('sends an edit at once when the app goes to the background', async () => {
    await saveEntry();
    await setAppState('background');
    expect(await world.listServerRecords()).toHaveLength(1);
  });

  it('pulls when the app returns to the foreground', async () => {
    const otherDevice = world.createDevice();
    await otherDevice.saveRecord('journalEntry', 'entry', createEntryData());
    await otherDevice.syncNow();
    await setAppState('active');
    expect(result.current.entries.records).toHaveLength(1);
  });

  it('holds an offline edit until the device reconnects', async () => {
    await setOnline(false);
    await saveEntry();
    await advanceTime(60_000);
    expect(result.current.status).toMatchObject({ phase: 'offline', unsentCount: 1 });
    await setOnline(true);
    expect(await world.listServerRecords()).toHaveLength(1);
  });

  it.each(['signed_out', 'account_deleted'])('removes every key of the user after %s', async (reason) => {
    await saveEntry();
    await result.current.draft.saveDraft('Draft text');
    await runAction(() => endSession(reason));
    expect([...storage.values.keys()]).toEqual([]);
  });

  it('keeps unsent edits and drafts across an expired session', async () => {
    await saveEntry();
    await result.current.draft.saveDraft('Draft text');
    await runAction(() => endSession('expired'));
    await signIn();
    expect(await world.listServerRecords()).toHaveLength(1);
    expect(result.current.draft.draft).toBe('Draft text');
  });
});
