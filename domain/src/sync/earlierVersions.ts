import { isEqualJson, takeWithinBytes } from './json';
import type { EarlierVersion, RecordChange } from './protocol';
import type { RecordData } from './recordKinds';

export const MAX_EARLIER_VERSION_COUNT = 50;
// Keeps a record with its versions within one request, and within the 2 MB that Android can read from one key.
const MAX_EARLIER_VERSIONS_BYTES = 200_000;

type VersionEdits = Pick<RecordChange, 'addedVersions' | 'removedVersionIds'>;

/** Returns the distinct versions that differ from `currentData`, newest first. The oldest are dropped at the limits. */
export const updateEarlierVersions = (
  versions: EarlierVersion[],
  { addedVersions, removedVersionIds }: VersionEdits,
  currentData: RecordData | null
): EarlierVersion[] => {
  if (!currentData) return [];
  const distinctVersions = [...versions, ...addedVersions]
    .filter(({ id, data }) => !removedVersionIds.includes(id) && !isEqualJson(data, currentData))
    .filter(({ data }, index, all) => all.findIndex((other) => isEqualJson(other.data, data)) === index)
    .sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt));
  return takeWithinBytes(distinctVersions.slice(0, MAX_EARLIER_VERSION_COUNT), MAX_EARLIER_VERSIONS_BYTES);
};
