import {
  type EarlierVersion,
  isTextPart,
  type RecordChange,
  type RecordData,
  type SyncedRecord,
  updateEarlierVersions
} from '@leeward/domain';

import type { DeviceRecord, LocalRecord } from './types';

export type RecordEdit = Pick<RecordChange, 'data' | 'updatedAt' | 'partStamps'> &
  Partial<Pick<RecordChange, 'addedVersions' | 'removedVersionIds'>>;

export const getCurrentData = ({ synced, unsent }: DeviceRecord): RecordData | null =>
  unsent ? unsent.change.data : (synced?.data ?? null);

export const getCurrentStamp = ({ synced, unsent }: DeviceRecord): string =>
  unsent?.change.updatedAt ?? synced?.updatedAt ?? '';

export const getEarlierVersions = ({ synced, unsent }: DeviceRecord): EarlierVersion[] => {
  const syncedVersions = synced?.earlierVersions ?? [];
  return unsent ? updateEarlierVersions(syncedVersions, unsent.change, unsent.change.data) : syncedVersions;
};

export const isEmptyRecord = ({ synced, unsent, recoveredDraft }: DeviceRecord): boolean =>
  !synced && !unsent && !recoveredDraft;

/** A pending record waits for the server or for a decision of the user. */
export const isPendingRecord = ({ synced, unsent, recoveredDraft }: DeviceRecord): boolean =>
  Boolean(unsent ?? recoveredDraft ?? synced?.earlierVersions);

export const toLocalRecord = (record: DeviceRecord): LocalRecord | undefined => {
  const data = getCurrentData(record);
  if (!data) return undefined;
  return {
    kind: record.kind,
    id: record.id,
    data,
    updatedAt: getCurrentStamp(record),
    isUnsent: record.unsent !== null,
    refusalCode: record.unsent?.refusalCode ?? null,
    earlierVersions: getEarlierVersions(record)
  };
};

/** Folds `edit` into the record's one unsent change, which keeps the base of its first edit. */
export const queueEdit = (record: DeviceRecord, edit: RecordEdit, changeId: string): DeviceRecord => {
  const { kind, id, synced, unsent } = record;
  const previous = unsent?.change;
  const { addedVersions = [], removedVersionIds = [] } = edit;
  const change: RecordChange = {
    changeId,
    kind,
    id,
    updatedAt: edit.updatedAt,
    baseUpdatedAt: previous ? previous.baseUpdatedAt : (synced?.updatedAt ?? null),
    data: edit.data,
    series: previous ? { id: previous.series.id, index: previous.series.index + 1 } : { id: changeId, index: 0 },
    partStamps: { ...previous?.partStamps, ...edit.partStamps },
    addedVersions: updateEarlierVersions(
      previous?.addedVersions ?? [],
      { addedVersions, removedVersionIds },
      edit.data
    ),
    removedVersionIds: [...(previous?.removedVersionIds ?? []), ...removedVersionIds]
  };
  const isTextEdited = Object.keys(edit.partStamps).some((partName) => isTextPart(kind, partName));
  return { ...record, unsent: { change, refusalCode: null, hasNewText: isTextEdited || Boolean(unsent?.hasNewText) } };
};

/** Stores the server's version. The unsent change is cleared only if it is the one that the server accepted. */
export const applySyncedRecord = (
  record: DeviceRecord,
  { kind, id, ...synced }: SyncedRecord,
  acceptedChangeId: string | undefined
): DeviceRecord => {
  const { unsent, recoveredDraft } = record;
  if (!unsent || unsent.change.changeId !== acceptedChangeId) return { kind, id, synced, unsent, recoveredDraft };
  const lostData = synced.deleted && unsent.hasNewText ? unsent.change.data : null;
  return { kind, id, synced, unsent: null, recoveredDraft: lostData ?? recoveredDraft };
};
