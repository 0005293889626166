import type { ServerRecord } from './mergeChange';
import type { PartStamps, RecordChange } from './protocol';
import { isIndependentPart, listDifferingParts, stampParts } from './recordParts';

/** Returns the stamps of the edited parts of a change that was sent without `partStamps`, by comparison with `stored`. */
export const inferPartStamps = (stored: ServerRecord | undefined, change: RecordChange): PartStamps => {
  const { kind, data, updatedAt, baseUpdatedAt, partStamps } = change;
  if (!stored?.data || !data || baseUpdatedAt === null) return partStamps;

  const differingParts = listDifferingParts(kind, stored.data, data).filter((name) => name in partStamps);
  if (differingParts.length === 0) return partStamps;
  if (!differingParts.some(isIndependentPart)) return stampParts(differingParts, updatedAt);

  // A move carries the text of its base, which must not replace text that was edited since.
  const staleParts = differingParts.filter(
    (name) => !isIndependentPart(name) && (stored.partStamps[name] ?? '') > baseUpdatedAt
  );
  return { ...stampParts(differingParts, updatedAt), ...stampParts(staleParts, baseUpdatedAt) };
};
