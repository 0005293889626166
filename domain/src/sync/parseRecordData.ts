import { type AnyObjectSchema, type Schema, ValidationError } from 'yup';

import { isPlainObject } from './fieldSchemas';
import { RecordError, toValidationCode } from './recordError';
import { RECORD_SCHEMAS, type RecordData, type RecordKind } from './recordKinds';

/** Fills in defaults, drops unknown fields and validates without coercion. Throws a RecordError. */
export const parseRecordData = <Kind extends RecordKind>(kind: Kind, input: unknown): RecordData<Kind> => {
  if (!isPlainObject(input)) throw new RecordError('invalid_value');
  const schema: AnyObjectSchema = RECORD_SCHEMAS[kind];
  const fields = Object.entries<Schema>(schema.fields).map(([name, fieldSchema]) => [
    name,
    input[name] === undefined ? fieldSchema.getDefault() : input[name]
  ]);
  try {
    return schema.validateSync(Object.fromEntries(fields), { strict: true, disableStackTrace: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new RecordError(toValidationCode(error.message), error.path);
  }
};
