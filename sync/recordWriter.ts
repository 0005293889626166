import {
  advanceStamp,
  GENOGRAM_KINDS,
  getLatestStamp,
  isValidId,
  RecordError,
  type RecordKind,
  toStamp
} from '@leeward/domain';

import { getCurrentStamp } from './deviceRecord';
import { planWrites } from './planWrites';
import type { RecordRepository } from './recordRepository';
import type { RecordStorage } from './recordStorage';
import { throwRecordError } from './storageError';
import type { DeviceRecord, KindWriteRequest, WriteRequest } from './types';

type Dependencies = {
  repository: RecordRepository;
  getTime: () => number;
  createId: () => string;
  onEdit: () => void;
};

/** The user's edits. Each resolves once it is stored on the device, or rejects with a RecordError. */
export const createRecordWriter = ({ repository, getTime, createId, onEdit }: Dependencies) => {
  const runEdit = async <Result>(edit: (storage: RecordStorage) => Promise<Result>): Promise<Result> => {
    const result = await repository.runLocked(edit).catch(throwRecordError);
    onEdit();
    return result;
  };

  /** Returns the server's estimated time, or 1 ms after the latest stamp of `records` if that is later. */
  const createStamp = async (storage: RecordStorage, records: DeviceRecord[]) => {
    const clockOffsetMs = (await storage.readSyncState())?.clockOffsetMs ?? 0;
    return advanceStamp(toStamp(getTime() + clockOffsetMs), getLatestStamp(records.map(getCurrentStamp)));
  };

  const planRequests = async (storage: RecordStorage, requests: KindWriteRequest<RecordKind>[]) => {
    if (!requests.every(({ id }) => isValidId(id))) throw new RecordError('invalid_value', 'id');
    const records = await storage.readRecords(requests);
    const stamp = await createStamp(storage, records);
    const relatedKinds = requests.some(({ kind }) => GENOGRAM_KINDS.includes(kind)) ? GENOGRAM_KINDS : [];
    const relatedRecords = await Promise.all(relatedKinds.map((kind) => storage.readAllRecords(kind)));
    return planWrites([...records, ...relatedRecords.flat()], requests, stamp, createId);
  };

  /** Resolves with the writes that undo `requests`. */
  const writeRecords = (requests: WriteRequest[]) =>
    runEdit(async (storage) => {
      const { editedRecords, inverseWrites } = await planRequests(storage, requests as KindWriteRequest<RecordKind>[]);
      await storage.writeRecords(editedRecords);
      return inverseWrites;
    });

  return { runEdit, createStamp, planRequests, writeRecords };
};

export type RecordWriter = ReturnType<typeof createRecordWriter>;
