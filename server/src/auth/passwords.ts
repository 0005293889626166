import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';

import { ApiError } from '../http/ApiError';

// OWASP's recommended parameters for Argon2id, which is the library's default algorithm.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

const COMMON_PASSWORDS = new Set(dictionary.passwords);
// The dictionary omits repetitions and sequences, such as "11111111", "abababab" and "abcdefgh".
const SHORT_REPETITION = /^(.{1,4})\1+$/su;
const SEQUENCES = ['01234567890', '09876543210', 'abcdefghijklmnopqrstuvwxyz'];

// Keyboards differ in whether they compose accented letters.
const normalizePassword = (password: string) => password.normalize('NFKC');

const isCommonPassword = (password: string): boolean => {
  const candidate = normalizePassword(password).toLowerCase();
  return (
    COMMON_PASSWORDS.has(candidate.trim()) ||
    SHORT_REPETITION.test(candidate) ||
    SEQUENCES.some((sequence) => sequence.includes(candidate))
  );
};

export const assertUncommonPassword = (password: string, field: string): void => {
  if (isCommonPassword(password)) {
    throw new ApiError(400, 'password_too_common', `${field} is a commonly used password.`, { field });
  }
};

export const hashPassword = (password: string): Promise<string> => hash(normalizePassword(password), ARGON2_OPTIONS);

/** Takes the same time without a `passwordHash`, so that timing does not show whether an account exists. */
export const verifyPassword = async (password: string, passwordHash: string | null | undefined): Promise<boolean> => {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
};
