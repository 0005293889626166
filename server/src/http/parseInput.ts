import { type Schema, ValidationError } from 'yup';

import { ApiError } from './ApiError';

/** Validates and normalizes `input` with a domain schema, whose messages are error codes. */
export const parseInput = <Value>(schema: Schema<Value>, input: unknown): Value => {
  try {
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const field = error.path || 'body';
    throw new ApiError(400, error.message, `${field} is invalid: ${error.message}.`, { field });
  }
};
