import { createHmac } from 'node:crypto';

import { type DataKeys, deriveKey } from './keys';
import { areTokensEqual } from './tokens';

/** The first part names the purpose, so that a signature is valid for one use only. */
type MessageParts = readonly [purpose: string, ...values: string[]];

export type Signer = {
  sign: (parts: MessageParts) => string;
  verify: (parts: MessageParts, signature: string) => boolean;
};

const computeSignature = (key: Buffer, parts: MessageParts) =>
  createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url');

export const createSigner = (dataKeys: DataKeys): Signer => {
  const currentKey = deriveKey(dataKeys[0], 'sign');
  const acceptedKeys = dataKeys.map((dataKey) => deriveKey(dataKey, 'sign'));

  return {
    sign: (parts) => computeSignature(currentKey, parts),
    verify: (parts, signature) => acceptedKeys.some((key) => areTokensEqual(computeSignature(key, parts), signature))
  };
};
