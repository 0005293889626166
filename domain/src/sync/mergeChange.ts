import { updateEarlierVersions } from './earlierVersions';
import { isEqualJson } from './json';
import type { EarlierVersion, EditSeries, PartStamps, RecordChange, SyncedRecord } from './protocol';
import type { RecordData, RecordReference } from './recordKinds';
import {
  CONTENT_PART,
  copyParts,
  isIndependentPart,
  isTextPart,
  listDifferingParts,
  splitParts,
  stampAllParts
} from './recordParts';
import { advanceStamp, getLatestStamp, toStamp } from './stamps';

const MAX_APPLIED_SERIES_COUNT = 20;
const OLDEST_STAMP = toStamp(0);

/** A record as the server stores it. `data` is null in a tombstone. */
export type ServerRecord = RecordReference & {
  /** Identifies the version: it increases whenever `data` changes. */
  updatedAt: string;
  data: RecordData | null;
  partStamps: PartStamps;
  earlierVersions: EarlierVersion[];
  /** The most recently applied changes, newest first, to detect repeated and reordered requests. */
  appliedSeries: EditSeries[];
  /** The series whose last change equals `data`. Its next change is no conflict, even if a response was lost. */
  authorSeriesId: string | null;
};

type Resolution = Pick<ServerRecord, 'data' | 'partStamps'> & { losingVersions: Omit<EarlierVersion, 'id'>[] };

const keepStored = ({ data, partStamps }: ServerRecord): Resolution => ({ data, partStamps, losingVersions: [] });

const isSubmittedAttempt = ({ data }: ServerRecord): boolean =>
  data !== null && 'submittedAt' in data && data.status === 'submitted';

/** Returns the time of the last edit or deletion. A move does not count. */
export const getLastEditStamp = (partStamps: PartStamps): string =>
  getLatestStamp(Object.entries(partStamps).map(([name, stamp]) => (isIndependentPart(name) ? undefined : stamp)));

/** Resolves a change where either side is a deletion. The deletion wins a tie. */
const resolveDeletion = (stored: ServerRecord, change: RecordChange, isConflict: boolean): Resolution => {
  const storedStamp = getLastEditStamp(stored.partStamps);
  const changeStamp = getLastEditStamp(change.partStamps);
  const isLater = change.data ? changeStamp > storedStamp : changeStamp >= storedStamp;
  if (!changeStamp || (isConflict && !isLater)) return keepStored(stored);
  const stamp = isLater ? changeStamp : advanceStamp(changeStamp, storedStamp);
  return { data: change.data, partStamps: stampAllParts(change.kind, change.data, stamp), losingVersions: [] };
};

/** Resolves each edited part on its own. In a conflict the later stamp wins, and then the greater JSON. */
const resolveParts = (stored: ServerRecord, change: RecordChange, isConflict: boolean): Resolution => {
  if (!stored.data || !change.data) return resolveDeletion(stored, change, isConflict);
  const { kind } = change;
  const storedParts = splitParts(kind, stored.data);
  const changeParts = splitParts(kind, change.data);
  const partStamps = { ...stored.partStamps };
  const wonParts: string[] = [];
  const lostParts: string[] = [];

  for (const name of Object.keys({ ...storedParts, ...changeParts })) {
    const changeStamp = change.partStamps[name];
    if (!changeStamp) continue;
    const storedStamp = stored.partStamps[name] ?? '';
    const isLater =
      changeStamp === storedStamp
        ? JSON.stringify(changeParts[name] ?? null) > JSON.stringify(storedParts[name] ?? null)
        : changeStamp > storedStamp;
    if (isConflict && !isLater) {
      lostParts.push(name);
    } else {
      wonParts.push(name);
      partStamps[name] = isConflict ? changeStamp : advanceStamp(changeStamp, storedStamp);
    }
  }

  const conflictingParts = isConflict ? listDifferingParts(kind, stored.data, change.data) : [];
  const conflictingTextParts = conflictingParts.filter((name) => isTextPart(kind, name));
  const losingVersions: Resolution['losingVersions'] = [];
  if (conflictingTextParts.some((name) => wonParts.includes(name) && name in storedParts)) {
    losingVersions.push({ updatedAt: getLastEditStamp(stored.partStamps), data: stored.data });
  }
  if (conflictingTextParts.some((name) => lostParts.includes(name) && name in changeParts)) {
    losingVersions.push({ updatedAt: getLastEditStamp(change.partStamps), data: change.data });
  }
  return { data: copyParts(kind, wonParts, change.data, stored.data), partStamps, losingVersions };
};

const createRecord = (change: RecordChange): ServerRecord => {
  const { kind, id, updatedAt, data, series } = change;
  // After a restore from backup, a change to some parts can arrive for a record that is no longer stored. The age of
  // its other parts is unknown, so any stamped version of them wins.
  const partStamps = stampAllParts(kind, data, OLDEST_STAMP);
  for (const name of Object.keys(partStamps)) partStamps[name] = change.partStamps[name] ?? OLDEST_STAMP;
  const earlierVersions = updateEarlierVersions([], change, data);
  return { kind, id, updatedAt, data, partStamps, earlierVersions, appliedSeries: [series], authorSeriesId: series.id };
};

/** Returns the record after `change`, or `stored` itself if the change was already applied. */
export const mergeChange = (
  stored: ServerRecord | undefined,
  change: RecordChange,
  createId: () => string
): ServerRecord => {
  if (!stored) return createRecord(change);
  const { series } = change;
  const isRepeated = stored.appliedSeries.some(({ id, index }) => id === series.id && index >= series.index);
  if (isRepeated || isSubmittedAttempt(stored)) return stored;

  const isConflict = change.baseUpdatedAt !== stored.updatedAt && series.id !== stored.authorSeriesId;
  const { data, partStamps, losingVersions } = resolveParts(stored, change, isConflict);
  const addedVersions = [...change.addedVersions, ...losingVersions.map((version) => ({ id: createId(), ...version }))];
  const latestStamp = getLatestStamp([stored.updatedAt, ...Object.values(partStamps)]);
  const updatedAt = isEqualJson(data, stored.data) ? latestStamp : advanceStamp(latestStamp, stored.updatedAt);
  const newAuthorSeriesId = isEqualJson(data, change.data) ? series.id : null;
  const otherSeries = stored.appliedSeries.filter(({ id }) => id !== series.id);

  return {
    ...stored,
    updatedAt,
    data,
    partStamps,
    earlierVersions: updateEarlierVersions(stored.earlierVersions, { ...change, addedVersions }, data),
    appliedSeries: [series, ...otherSeries].slice(0, MAX_APPLIED_SERIES_COUNT),
    authorSeriesId: updatedAt === stored.updatedAt ? (stored.authorSeriesId ?? newAuthorSeriesId) : newAuthorSeriesId
  };
};

/** Returns `record` after the server itself has set its data, or deleted it, at `stamp`. */
export const overwriteRecord = (
  record: RecordReference & Partial<ServerRecord>,
  data: RecordData | null,
  stamp: string
): ServerRecord => ({
  appliedSeries: [],
  ...record,
  updatedAt: advanceStamp(stamp, record.updatedAt),
  data,
  partStamps: stampAllParts(record.kind, data, getLatestStamp([stamp, record.partStamps?.[CONTENT_PART]])),
  earlierVersions: [],
  authorSeriesId: null
});

export const toSyncedRecord = ({
  kind,
  id,
  updatedAt,
  data,
  partStamps,
  earlierVersions
}: ServerRecord): SyncedRecord => ({
  kind,
  id,
  updatedAt,
  ...(data ? { data } : { deleted: true }),
  ...(Object.values(partStamps).some((stamp) => stamp !== updatedAt) && { partStamps }),
  ...(earlierVersions.length > 0 && { earlierVersions })
});
