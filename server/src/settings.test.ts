import { generateKeyPairSync } from 'node:crypto';

import { readReleaseSettings } from './settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://leeward@db.example/leeward',
  PORT: '8080',
  PUBLIC_URL: 'https://api.example',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Leeward <hello@example.com>',
  DATA_KEY: Buffer.alloc(32, 1).toString('base64')
};
const APPLE_IDS = { APPLE_CLIENT_ID: 'client', APPLE_TEAM_ID: 'team', APPLE_KEY_ID: 'key' };

const readSettings = (overrides) => readReleaseSettings({ ...ENVIRONMENT, ...overrides });

test('names every missing setting at once', () => {
  expect(() => readSettings({ PORT: undefined, DATA_KEY: ' ' })).toThrow('Missing required settings: PORT, DATA_KEY.');
});

test.each([
  ['DATABASE_URL', 'mysql://user:secret@db.example'],
  ['PORT', '80a'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'api.example'],
  ['SMTP_URL', 'mail.example:587'],
  ['DATA_KEY', 'c2VjcmV0'],
  ['PREVIOUS_DATA_KEYS', 'c2VjcmV0'],
  ['MEDIA_DIR', '/missing/directory'],
  ['ALLOWED_ORIGINS', '*'],
  ['TRUSTED_PROXIES', '1'],
  ['LOG_LEVEL', 'verbose']
])('names a malformed %s without quoting its value %j', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must be`));
  expect(() => readSettings({ [name]: value })).not.toThrow(value);
});

test('ignores whitespace and trailing slashes', () => {
  const overrides = {
    PUBLIC_URL: ' https://api.example/v1/ ',
    ALLOWED_ORIGINS: 'https://A.example/, https://b.example'
  };
  expect(readSettings(overrides).server).toMatchObject({
    publicUrl: 'https://api.example/v1',
    allowedOrigins: ['https://a.example', 'https://b.example']
  });
});

test('refuses incomplete Apple settings', () => {
  expect(() => readSettings(APPLE_IDS)).toThrow('Missing required settings: APPLE_PRIVATE_KEY.');
});

test('reads an Apple key with escaped line breaks', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const singleLinePem = privateKey.export({ type: 'pkcs8', format: 'pem' }).replaceAll('\n', '\\n');
  const { apple } = readSettings({ ...APPLE_IDS, APPLE_PRIVATE_KEY: singleLinePem });
  expect(apple.privateKey.equals(privateKey)).toBe(true);
});

test('refuses an Apple key that cannot sign ES256', () => {
  const pem = generateKeyPairSync('ed25519').privateKey.export({ type: 'pkcs8', format: 'pem' });
  expect(() => readSettings({ ...APPLE_IDS, APPLE_PRIVATE_KEY: pem })).toThrow('APPLE_PRIVATE_KEY must be an EC');
});
