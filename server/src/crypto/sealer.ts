import { createCipheriv, createDecipheriv, createSecretKey, randomBytes } from 'node:crypto';

import { type DataKeys, deriveKey, getKeyId, KEY_ID_BYTES } from './keys';

/** Encrypts JSON values. `ownerId` is authenticated data, so a value copied to another owner's row does not unseal. */
export type Sealer = {
  seal: (value: unknown, ownerId: string) => Buffer;
  unseal: <Value>(sealed: Buffer, ownerId: string) => Value;
};

// Layout: format version (1 byte), key id, IV, ciphertext, authentication tag.
const ALGORITHM = 'aes-256-gcm';
const FORMAT_VERSION = 1;
const HEADER_BYTES = 1 + KEY_ID_BYTES;
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** The prefix of every value that is sealed under `dataKey`. */
export const createSealHeader = (dataKey: Buffer): Buffer =>
  Buffer.concat([Buffer.of(FORMAT_VERSION), Buffer.from(getKeyId(dataKey), 'hex')]);

const createCipherKey = (dataKey: Buffer) => createSecretKey(deriveKey(dataKey, 'seal'));

export const createSealer = (dataKeys: DataKeys): Sealer => {
  const currentHeader = createSealHeader(dataKeys[0]);
  const currentKey = createCipherKey(dataKeys[0]);
  const keysByHeader = new Map(dataKeys.map((key) => [createSealHeader(key).toString('hex'), createCipherKey(key)]));

  return {
    seal: (value, ownerId) => {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(ALGORITHM, currentKey, iv).setAAD(Buffer.from(ownerId));
      const ciphertext = cipher.update(JSON.stringify(value), 'utf8');
      return Buffer.concat([currentHeader, iv, ciphertext, cipher.final(), cipher.getAuthTag()]);
    },

    unseal: (sealed, ownerId) => {
      const header = sealed.toString('hex', 0, HEADER_BYTES);
      const key = keysByHeader.get(header);
      if (!key) throw new Error(`No data key matches the sealed value's header ${header}.`);

      const iv = sealed.subarray(HEADER_BYTES, HEADER_BYTES + IV_BYTES);
      const decipher = createDecipheriv(ALGORITHM, key, iv, { authTagLength: TAG_BYTES })
        .setAAD(Buffer.from(ownerId))
        .setAuthTag(sealed.subarray(-TAG_BYTES));
      const plaintext = decipher.update(sealed.subarray(HEADER_BYTES + IV_BYTES, -TAG_BYTES));
      decipher.final();
      return JSON.parse(plaintext.toString('utf8'));
    }
  };
};
