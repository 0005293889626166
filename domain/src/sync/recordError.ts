const VALIDATION_CODES = ['invalid_value', 'required', 'too_long', 'too_many', 'out_of_range'] as const;
type ValidationCode = (typeof VALIDATION_CODES)[number];

export type GenogramViolationCode =
  'person_limit' | 'self_relation' | 'missing_person' | 'duplicate_relation' | 'ancestor_cycle';

export type RefusalCode = ValidationCode | GenogramViolationCode | 'unknown_kind';

type RecordErrorCode = RefusalCode | 'storage_full' | 'storage_failed' | 'signed_out';

/** yup's default messages quote the value, so any message that is not a code is replaced. */
export const toValidationCode = (message: string): ValidationCode =>
  VALIDATION_CODES.find((code) => code === message) ?? 'invalid_value';

/** A record was not stored. The message never contains user text. */
export class RecordError extends Error {
  readonly code: RecordErrorCode;
  /** Path of the invalid field, such as `emotions[0].intensity`. */
  readonly field: string | undefined;

  constructor(code: RecordErrorCode, field?: string) {
    super(`Record not stored: ${code}`);
    this.name = 'RecordError';
    this.code = code;
    this.field = field;
  }
}
