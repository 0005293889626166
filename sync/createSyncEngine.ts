import type { KeyValueStorage, StorageCoordinator } from '@/services/storage/types';
import type { SyncRequest, SyncResponse } from '@leeward/domain';

import { createStorageKeys } from './deviceFormat';
import { createDraftStore } from './draftStore';
import { createRecordRepository } from './recordRepository';
import { createRecordWriter } from './recordWriter';
import { createRecoveryActions } from './recoveryActions';
import { applyResponse, buildRequest } from './syncExchange';
import { createSyncScheduler } from './syncScheduler';

type Dependencies = {
  userId: string;
  storage: KeyValueStorage;
  coordinator: StorageCoordinator;
  /** Sends POST /sync as `userId`, and as no other user. */
  sendRequest: (request: SyncRequest) => Promise<SyncResponse>;
  getTime: () => number;
  createId: () => string;
};

/** One user's local records on this device, and their synchronization with the server. */
export const createSyncEngine = ({ userId, storage, coordinator, sendRequest, getTime, createId }: Dependencies) => {
  const keys = createStorageKeys(userId);
  const listeners = new Set<() => void>();
  const notifyListeners = () => listeners.forEach((listener) => listener());
  const repository = createRecordRepository({ keys, storage, coordinator, createId, onChange: notifyListeners });
  const { getPendingRecords } = repository.cache;
  let isClosed = false;

  const hasSendableChange = () => getPendingRecords().some(({ unsent }) => unsent && !unsent.refusalCode);

  /** Sends one request and stores its response. Returns true if nothing is left to push or pull. */
  const runExchange = async (): Promise<boolean> => {
    const request = await repository.runLocked((records) => buildRequest(records, getPendingRecords()));
    const sentAtMs = getTime();
    const response = await sendRequest(request);
    const exchange = { request, response, sentAtMs, receivedAtMs: getTime() };
    if (isClosed) return true;
    const hasPulledAll = await repository.runLocked((records) => applyResponse(records, exchange, createId));
    return hasPulledAll && !hasSendableChange();
  };

  // One tab at a time, so responses are stored in order. The storage lock is free while a request is in flight.
  const synchronizeRecords = () =>
    coordinator.runExclusive(keys.syncState, async () => {
      await repository.loadStatus();
      let isComplete = false;
      while (!isComplete && !isClosed) isComplete = await runExchange();
    });

  const scheduler = createSyncScheduler({ synchronizeRecords, onPhaseChange: notifyListeners });
  const onEdit = () => {
    if (hasSendableChange()) scheduler.scheduleSyncAfterEdit();
  };
  const writer = createRecordWriter({ repository, getTime, createId, onEdit });

  // Also schedules a sync, because the tab that made an edit can be closed before it has sent it.
  const unsubscribeFromTabs = coordinator.subscribeToChanges((changedKeys) =>
    repository.reloadKeys(changedKeys).then(onEdit)
  );

  return {
    userId,
    repository,
    scheduler,
    hasSendableChange,
    drafts: createDraftStore(storage, keys, coordinator),
    recovery: createRecoveryActions(writer, createId),
    writeRecords: writer.writeRecords,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Stops synchronizing. A response that is still in flight is ignored. */
    close: () => {
      isClosed = true;
      scheduler.stop();
      unsubscribeFromTabs();
    }
  };
};

export type SyncEngine = ReturnType<typeof createSyncEngine>;
