import { MAX_EARLIER_VERSION_COUNT } from './earlierVersions';
import { isPlainObject, isTimestamp, isValidId } from './fieldSchemas';
import { parseRecordData } from './parseRecordData';
import type { EarlierVersion, EditSeries, ParsedChange, PartStamps } from './protocol';
import { RecordError } from './recordError';
import { isRecordKind, type RecordData, type RecordKind } from './recordKinds';
import { stampAllParts } from './recordParts';
import { toStamp } from './stamps';

const MAX_PART_COUNT = 250;
const MAX_PART_NAME_LENGTH = 300;
const MAX_REMOVED_VERSION_COUNT = 1000;

const throwInvalidValue = (): never => {
  throw new RecordError('invalid_value');
};

const parseId = (value: unknown): string => (isValidId(value) ? value : throwInvalidValue());

const parseObject = (value: unknown): Record<string, unknown> => (isPlainObject(value) ? value : throwInvalidValue());

const parseList = (value: unknown, maxLength: number): unknown[] =>
  Array.isArray(value) && value.length <= maxLength ? value : throwInvalidValue();

const parseStamp = (value: unknown, maxTimeMs = Infinity): string =>
  isTimestamp(value) ? toStamp(Math.min(Date.parse(value), maxTimeMs)) : throwInvalidValue();

const parseSeries = (value: unknown): EditSeries => {
  const { id, index } = parseObject(value);
  return { id: parseId(id), index: Number.isSafeInteger(index) ? Number(index) : throwInvalidValue() };
};

const parsePartStamps = (value: unknown, nowMs: number): PartStamps => {
  const entries = Object.entries(parseObject(value));
  if (entries.length > MAX_PART_COUNT || entries.some(([name]) => name.length > MAX_PART_NAME_LENGTH)) {
    throwInvalidValue();
  }
  return Object.fromEntries(entries.map(([name, stamp]) => [name, parseStamp(stamp, nowMs)]));
};

const parseVersion = (kind: RecordKind, value: unknown, nowMs: number): EarlierVersion => {
  const { id, updatedAt, data } = parseObject(value);
  return { id: parseId(id), updatedAt: parseStamp(updatedAt, nowMs), data: parseRecordData(kind, data) };
};

const parseDeviceData = (kind: RecordKind, value: unknown): RecordData =>
  kind === 'questionnaireAttempt'
    ? { ...parseRecordData(kind, value), status: 'in_progress', submittedAt: null }
    : parseRecordData(kind, value);

/** Validates a change from a device, fills in its defaults and clamps future stamps to `nowMs`. Throws a RecordError. */
export const parseChange = (input: Record<string, unknown>, nowMs: number): ParsedChange => {
  const { kind, baseUpdatedAt = null, series, partStamps } = input;
  const isDeleted = input.deleted ?? false;
  if (!isRecordKind(kind)) throw new RecordError('unknown_kind');
  if (typeof isDeleted !== 'boolean') throwInvalidValue();
  const changeId = parseId(input.changeId);
  const updatedAt = parseStamp(input.updatedAt, nowMs);
  const data = isDeleted ? null : parseDeviceData(kind, input.data);
  return {
    changeId,
    kind,
    id: parseId(input.id),
    updatedAt,
    baseUpdatedAt: baseUpdatedAt === null ? null : parseStamp(baseUpdatedAt),
    data,
    series: series === undefined ? { id: changeId, index: 0 } : parseSeries(series),
    partStamps: partStamps === undefined ? stampAllParts(kind, data, updatedAt) : parsePartStamps(partStamps, nowMs),
    hasPartStamps: partStamps !== undefined,
    addedVersions: parseList(input.addedVersions ?? [], MAX_EARLIER_VERSION_COUNT).map((version) =>
      parseVersion(kind, version, nowMs)
    ),
    removedVersionIds: parseList(input.removedVersionIds ?? [], MAX_REMOVED_VERSION_COUNT).map(parseId)
  };
};
