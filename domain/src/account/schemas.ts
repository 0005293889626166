import { object, string } from 'yup';

import { countCodePoints } from '../text';
import { collapseWhitespace } from '../text/collapseWhitespace';

const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const VERIFICATION_CODE_LENGTH = 6;
export const VERIFICATION_CODE_TTL_MINUTES = 10;

const EMAIL_WITH_TOP_LEVEL_DOMAIN = /@.+\.[^.]{2,}$/;
// Under the u flag, the surrogate range matches only unpaired surrogates.
const CONTROL_OR_UNPAIRED_SURROGATE = /[\p{Cc}\ud800-\udfff]/u;
const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;
const VERIFICATION_CODE_PATTERN = new RegExp(`^\\d{${VERIFICATION_CODE_LENGTH}}$`);

const createRequiredString = (normalize: (text: string) => string = (text) => text) =>
  string()
    .typeError('invalid_value')
    .transform((value: unknown) => (typeof value === 'string' ? normalize(value) : value))
    .required('required');

/** Casts to the canonical address: trimmed and in lower case. */
export const emailSchema = createRequiredString((email) => email.trim().toLowerCase())
  .max(MAX_EMAIL_LENGTH, 'too_long')
  .email('invalid_email')
  .matches(EMAIL_WITH_TOP_LEVEL_DOMAIN, { message: 'invalid_email', excludeEmptyString: true });

/** An existing password. It has no minimum length, so that a short one is reported as wrong. */
const currentPasswordSchema = createRequiredString().test(
  'maxCodePoints',
  'password_too_long',
  (password) => !password || countCodePoints(password) <= MAX_PASSWORD_LENGTH
);

/** A new password. The server also refuses common ones, with the code `password_too_common`. */
export const passwordSchema = currentPasswordSchema.test(
  'minCodePoints',
  'password_too_short',
  (password) => !password || countCodePoints(password) >= MIN_PASSWORD_LENGTH
);

export const displayNameSchema = createRequiredString(collapseWhitespace)
  .test('maxCodePoints', 'too_long', (name) => !name || countCodePoints(name) <= MAX_DISPLAY_NAME_LENGTH)
  .test('printable', 'invalid_value', (name) => !name || !CONTROL_OR_UNPAIRED_SURROGATE.test(name))
  .test('visible', 'required', (name) => !name || VISIBLE_CHARACTER.test(name));

/** Casts a code such as "123 456" or "123-456" to its digits. */
export const verificationCodeSchema = createRequiredString((code) =>
  code.normalize('NFKC').replace(/[\s-]/g, '')
).matches(VERIFICATION_CODE_PATTERN, { message: 'invalid_code', excludeEmptyString: true });

export const registrationSchema = object({
  email: emailSchema,
  password: passwordSchema,
  displayName: displayNameSchema
});

export const loginSchema = object({ email: emailSchema, password: currentPasswordSchema });

export const verificationSchema = object({ code: verificationCodeSchema });

export const passwordResetRequestSchema = object({ email: emailSchema });

export const passwordResetSchema = object({ code: verificationCodeSchema, password: passwordSchema });

export const passwordChangeSchema = object({ currentPassword: currentPasswordSchema, newPassword: passwordSchema });

export const displayNameChangeSchema = object({ displayName: displayNameSchema });
