import { type Static, type TSchema, Type } from '@sinclair/typebox';

export const createEnumSchema = <Value extends string>(values: readonly Value[]) =>
  Type.Unsafe<Value>({ type: 'string', enum: [...values] });

/** Uses a type list, because the serializer would validate every value against each branch of an `anyOf`. */
export const createNullableSchema = <Schema extends TSchema>(schema: Schema) =>
  Type.Unsafe<Static<Schema> | null>({ ...schema, type: [schema.type, 'null'] });

export const dateTimeSchema = Type.String({ format: 'date-time' });

/** An id that is safe to pass to PostgreSQL, which rejects NUL in text. */
export const identifierSchema = Type.String({ pattern: '^[A-Za-z0-9._:-]{1,100}$' });

export const languageTagSchema = Type.String({
  maxLength: 35,
  description: 'A BCP 47 language tag. An unsupported language falls back to English.'
});

export const localeQuerySchema = Type.Object({ locale: Type.Optional(languageTagSchema) });

export const noContentSchema = Type.Unsafe<void>({ type: 'null', description: 'No content' });

export const errorSchema = Type.Object(
  { code: Type.String(), message: Type.String() },
  { additionalProperties: true, description: 'An error' }
);
