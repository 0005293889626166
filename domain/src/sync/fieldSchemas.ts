import { array, boolean, type ISchema, mixed, number, type Schema, string } from 'yup';

import { createTextSchema } from '../text';

// Excludes control characters and unpaired surrogates, which PostgreSQL cannot store in a text column.
const ID_PATTERN = /^[^\p{Cc}\p{Cs}]{1,128}$/u;
const TIMESTAMP_PATTERN = /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$/;

export const isPlainObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const isValidId = (value: unknown): value is string => typeof value === 'string' && ID_PATTERN.test(value);

// Date.parse reads 30 February as 2 March.
const isCalendarDate = (date: string): boolean => new Date(date).toISOString().startsWith(date);

export const isTimestamp = (value: unknown): value is string =>
  typeof value === 'string' &&
  TIMESTAMP_PATTERN.test(value) &&
  !Number.isNaN(Date.parse(value)) &&
  isCalendarDate(value.slice(0, 10));

export const idSchema = string().matches(ID_PATTERN, 'invalid_value');

export const timestampSchema = string().test(
  'isTimestamp',
  'invalid_value',
  (value) => typeof value !== 'string' || isTimestamp(value)
);

export const flagSchema = boolean().default(false);

export const createOptionalTextSchema = (maxCodePoints?: number) => createTextSchema(maxCodePoints).default('');

export const createIntegerSchema = (minimum: number, maximum: number) =>
  number().integer('invalid_value').min(minimum, 'out_of_range').max(maximum, 'out_of_range');

export const createEnumSchema = <Value extends string>(values: readonly Value[]) =>
  mixed<Value>().oneOf(values, 'invalid_value');

export const createOptionalEnumSchema = <Value extends string>(values: readonly Value[]) =>
  createEnumSchema(values).nullable().default(null);

export const createListSchema = <Item>(itemSchema: ISchema<Item>, maxLength: number) =>
  array(itemSchema).max(maxLength, 'too_many').default([]);

/** An object with at most `maxSize` keys, each of which is an id. */
export const createDictionarySchema = <Value>(valueSchema: Schema<Value>, maxSize: number) =>
  mixed((value): value is Record<string, Value> => isPlainObject(value))
    .default(() => ({}))
    .test('hasValidEntries', (dictionary, { createError, path }) => {
      const entries = Object.entries(dictionary);
      if (entries.length > maxSize) return createError({ message: 'too_many' });
      for (const [key, value] of entries) {
        if (!isValidId(key)) return createError({ message: 'invalid_value' });
        try {
          valueSchema.validateSync(value, { strict: true });
        } catch (error) {
          return createError({ path: `${path}.${key}`, message: () => (error as Error).message });
        }
      }
      return true;
    });
