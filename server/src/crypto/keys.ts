import { hkdfSync } from 'node:crypto';

export const KEY_BYTES = 32;
export const KEY_ID_BYTES = 4;

/** The current key, followed by the previous keys that may still be needed for reading. */
export type DataKeys = readonly [Buffer, ...Buffer[]];

export const deriveKey = (dataKey: Buffer, purpose: string, byteCount: number = KEY_BYTES): Buffer =>
  Buffer.from(hkdfSync('sha256', dataKey, '', `leeward:${purpose}`, byteCount));

/** A fingerprint that identifies `dataKey` without revealing it. */
export const getKeyId = (dataKey: Buffer): string => deriveKey(dataKey, 'key-id', KEY_ID_BYTES).toString('hex');
