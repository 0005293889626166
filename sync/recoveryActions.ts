import {
  copyParts,
  getRecordKey,
  isTextPart,
  listDifferingParts,
  listRelatedPeople,
  type RecordReference,
  stampParts
} from '@leeward/domain';

import { createEmptyRecord } from './deviceFormat';
import { getCurrentData, getCurrentStamp, getEarlierVersions, queueEdit } from './deviceRecord';
import type { RecordStorage } from './recordStorage';
import type { RecordWriter } from './recordWriter';
import type { DeviceRecord } from './types';

/** What the user can do about refused changes, earlier versions and recovered drafts. */
export const createRecoveryActions = (writer: RecordWriter, createId: () => string) => {
  const editRecord = (
    reference: RecordReference,
    computeRecords: (record: DeviceRecord, storage: RecordStorage) => DeviceRecord[] | Promise<DeviceRecord[]>
  ) =>
    writer.runEdit(async (storage) => {
      const [record] = await storage.readRecords([reference]);
      if (record) await storage.writeRecords(await computeRecords(record, storage));
    });

  // All at once, because one refusal can cause another: a relation is refused while its person is.
  const retryRefusedChanges = () =>
    writer.runEdit(async (storage) => {
      const retriedRecords = (await storage.readPendingRecords()).flatMap((record) =>
        record.unsent?.refusalCode ? { ...record, unsent: { ...record.unsent, refusalCode: null } } : []
      );
      await storage.writeRecords(retriedRecords);
    });

  /** Reverts to the server's version. The relations of a person that the server does not have go with the person. */
  const discardRefusedChange = (reference: RecordReference) =>
    editRecord(reference, async (record, storage) => {
      if (!record.unsent?.refusalCode) return [];
      const isDependent = (other: DeviceRecord) =>
        listRelatedPeople(getCurrentData(other)).map(getRecordKey).includes(getRecordKey(record));
      const dependents = record.synced?.data ? [] : (await storage.readPendingRecords()).filter(isDependent);
      return [record, ...dependents].map((discarded) => ({ ...discarded, unsent: null }));
    });

  /** Swaps the version's text with the current text. Resolves with the new data, or null if the version is gone. */
  const restoreVersion = (reference: RecordReference, versionId: string) =>
    writer.runEdit(async (storage) => {
      const { kind } = reference;
      const [record = createEmptyRecord(reference)] = await storage.readRecords([reference]);
      const current = getCurrentData(record);
      const version = getEarlierVersions(record).find(({ id }) => id === versionId);
      if (!current || !version) return null;
      const textParts = listDifferingParts(kind, current, version.data).filter((name) => isTextPart(kind, name));
      const stamp = await writer.createStamp(storage, [record]);
      const edit = {
        data: copyParts(kind, textParts, version.data, current),
        updatedAt: stamp,
        partStamps: stampParts(textParts, stamp),
        addedVersions: [{ id: createId(), updatedAt: getCurrentStamp(record), data: current }],
        removedVersionIds: [versionId]
      };
      await storage.writeRecords([queueEdit(record, edit, createId())]);
      return edit.data;
    });

  const discardVersion = (reference: RecordReference, versionId: string) =>
    editRecord(reference, (record) => {
      const data = getCurrentData(record);
      const edit = { data, updatedAt: getCurrentStamp(record), partStamps: {}, removedVersionIds: [versionId] };
      return data ? [queueEdit(record, edit, createId())] : [];
    });

  /** Saves the draft as the record. If the record exists again by now, its text becomes an earlier version. */
  const restoreRecoveredDraft = (reference: RecordReference) =>
    editRecord(reference, async (record, storage) => {
      const { kind, id, recoveredDraft } = record;
      if (!recoveredDraft) return [];
      const plan = await writer.planRequests(storage, [{ kind, id, data: recoveredDraft, baseData: null }]);
      return [{ ...(plan.editedRecords[0] ?? record), recoveredDraft: null }];
    });

  const discardRecoveredDraft = (reference: RecordReference) =>
    editRecord(reference, (record) => [{ ...record, recoveredDraft: null }]);

  return {
    retryRefusedChanges,
    discardRefusedChange,
    restoreVersion,
    discardVersion,
    restoreRecoveredDraft,
    discardRecoveredDraft
  };
};
