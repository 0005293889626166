import { mergeChange, type RecordChange, type ServerRecord, stampAllParts, toSyncedRecord } from '@leeward/domain';

import { applySyncedRecord } from './deviceRecord';
import type { DeviceRecord } from './types';

/** Queues all that the device knows of the record, with its original stamps, for a server that may have lost it. */
export const requeueRecord = (record: DeviceRecord, createId: () => string): DeviceRecord => {
  const { kind, id, synced, unsent } = record;
  if (!synced) return record;
  const lastServerRecord: ServerRecord = {
    kind,
    id,
    updatedAt: synced.updatedAt,
    data: synced.data ?? null,
    partStamps: synced.partStamps ?? stampAllParts(kind, synced.data ?? null, synced.updatedAt),
    earlierVersions: synced.earlierVersions ?? [],
    appliedSeries: [],
    authorSeriesId: null
  };
  // A record has one unsent change, so an existing one is first merged as the server would have merged it.
  const merged = unsent ? mergeChange(lastServerRecord, unsent.change, createId) : lastServerRecord;
  const { recoveredDraft } = applySyncedRecord(record, toSyncedRecord(merged), unsent?.change.changeId);

  const changeId = createId();
  const change: RecordChange = {
    changeId,
    kind,
    id,
    updatedAt: merged.updatedAt,
    baseUpdatedAt: null,
    data: merged.data,
    series: { id: changeId, index: 0 },
    partStamps: merged.partStamps,
    addedVersions: merged.earlierVersions,
    removedVersionIds: unsent?.change.removedVersionIds ?? []
  };
  const hasNewText = Boolean(unsent?.hasNewText);
  return { kind, id, synced: null, unsent: { change, refusalCode: null, hasNewText }, recoveredDraft };
};
