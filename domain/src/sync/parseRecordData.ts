import { type AnyObjectSchema, type Schema, ValidationError } from 'yup';

import { isPlainObject } from './fieldSchemas';
import { exceedsDepth } from './json';
import { RecordError, toValidationCode } from './recordError';
import { RECORD_SCHEMAS, type RecordData, type RecordKind } from './recordKinds';

// yup serializes a value of the wrong type, which overflows the stack if the value is deeply nested.
const MAX_DEPTH = 10;

/** Fills in defaults and drops unknown fields, without validation. */
export const normalizeRecordData = <Kind extends RecordKind>(kind: Kind, input: Record<string, unknown>) => {
  const fields = Object.entries(RECORD_SCHEMAS[kind].fields as unknown as Record<string, Schema>).map(
    ([name, fieldSchema]) => [name, input[name] === undefined ? fieldSchema.getDefault() : input[name]]
  );
  return Object.fromEntries(fields) as RecordData<Kind>;
};

/** Normalizes `input` and validates it without coercion. Throws a RecordError. */
export const parseRecordData = <Kind extends RecordKind>(kind: Kind, input: unknown): RecordData<Kind> => {
  if (!isPlainObject(input) || exceedsDepth(input, MAX_DEPTH)) throw new RecordError('invalid_value');
  const schema: AnyObjectSchema = RECORD_SCHEMAS[kind];
  try {
    return schema.validateSync(normalizeRecordData(kind, input), { strict: true, disableStackTrace: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new RecordError(toValidationCode(error.message), error.path);
  }
};
