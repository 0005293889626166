import { hash, randomBytes, timingSafeEqual } from 'node:crypto';

const TOKEN_BYTES = 32;

export const createRandomToken = (): string => randomBytes(TOKEN_BYTES).toString('base64url');

export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

/** Compares in constant time. Hashing first gives both sides the equal length that timingSafeEqual requires. */
export const areTokensEqual = (first: string, second: string): boolean =>
  timingSafeEqual(hash('sha256', first, 'buffer'), hash('sha256', second, 'buffer'));
