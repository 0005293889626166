import assert from 'node:assert';
import { statSync } from 'node:fs';
import path from 'node:path';
import ipaddr from 'ipaddr.js';

import type { AppleSettings } from './apple/httpClient';
import { type DataKeys, KEY_BYTES } from './crypto/keys';
import type { ServerSettings } from './context';
import { type Environment, parsePrivateKey, parseSetting, readRequiredSettings, readSettingGroup } from './environment';
import { MEDIA_DIRECTORY } from './paths';

type DatabaseSettings = { databaseUrl: string; dataKeys: DataKeys };

type ReleaseSettings = {
  databaseUrl: string;
  host: string;
  port: number;
  smtpUrl: string;
  mailSender: string;
  apple: AppleSettings | undefined;
  server: ServerSettings;
};

const APPLE_ISSUER_URL = 'https://appleid.apple.com';
const LOG_LEVELS = ['silent', 'error', 'warn', 'info'];
const HTTP_PROTOCOLS = ['https:', 'http:'];
const MAX_PORT = 65_535;

const splitList = (value = '') => value.split(/[\s,]+/).filter(Boolean);

const parseUrl = (name: string, value: string, protocols: string[]): URL =>
  parseSetting(name, `a URL that starts with ${protocols.map((protocol) => `${protocol}//`).join(' or ')}`, () => {
    const url = new URL(value);
    assert(protocols.includes(url.protocol));
    return url;
  });

const parseDataKey = (name: string, value: string): Buffer =>
  parseSetting(name, `${KEY_BYTES} bytes in base64, as printed by "openssl rand -base64 ${KEY_BYTES}"`, () => {
    const key = Buffer.from(value, 'base64');
    assert(key.length === KEY_BYTES);
    return key;
  });

const parsePort = (value: string): number =>
  parseSetting('PORT', `an integer from 0 to ${MAX_PORT}`, () => {
    assert(/^\d+$/.test(value) && Number(value) <= MAX_PORT);
    return Number(value);
  });

const parseMediaDirectory = (value: string): string =>
  parseSetting('MEDIA_DIR', 'an existing directory', () => {
    assert(statSync(value).isDirectory());
    return path.resolve(value);
  });

const parseTrustedProxy = (value: string): string =>
  parseSetting('TRUSTED_PROXIES', 'a comma-separated list of IP addresses or CIDR ranges', () => {
    assert(ipaddr.IPv4.isValidFourPartDecimal(value) || ipaddr.IPv6.isValid(value) || ipaddr.isValidCIDR(value));
    return value;
  });

const parseLogLevel = (value: string): string =>
  parseSetting('LOG_LEVEL', `one of ${LOG_LEVELS.join(', ')}`, () => {
    assert(LOG_LEVELS.includes(value));
    return value;
  });

const readAppleSettings = (environment: Environment): AppleSettings | undefined => {
  const values = readSettingGroup(environment, [
    'APPLE_CLIENT_ID',
    'APPLE_TEAM_ID',
    'APPLE_KEY_ID',
    'APPLE_PRIVATE_KEY'
  ]);
  if (!values) return undefined;

  return {
    issuerUrl: APPLE_ISSUER_URL,
    clientId: values.APPLE_CLIENT_ID,
    teamId: values.APPLE_TEAM_ID,
    keyId: values.APPLE_KEY_ID,
    privateKey: parsePrivateKey('APPLE_PRIVATE_KEY', values.APPLE_PRIVATE_KEY, 'ec')
  };
};

export const readDatabaseSettings = (environment: Environment): DatabaseSettings => {
  const { DATABASE_URL, DATA_KEY } = readRequiredSettings(environment, ['DATABASE_URL', 'DATA_KEY']);
  const previousKeys = splitList(environment.PREVIOUS_DATA_KEYS).map((key) => parseDataKey('PREVIOUS_DATA_KEYS', key));
  return {
    databaseUrl: parseUrl('DATABASE_URL', DATABASE_URL, ['postgres:', 'postgresql:']).href,
    dataKeys: [parseDataKey('DATA_KEY', DATA_KEY), ...previousKeys]
  };
};

/** Throws StartupError, which names the setting, if one is missing or malformed. */
export const readReleaseSettings = (environment: Environment): ReleaseSettings => {
  const required = readRequiredSettings(environment, [
    'DATABASE_URL',
    'PORT',
    'PUBLIC_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'DATA_KEY'
  ]);
  const { databaseUrl, dataKeys } = readDatabaseSettings(environment);
  const originUrls = splitList(environment.ALLOWED_ORIGINS).map((url) =>
    parseUrl('ALLOWED_ORIGINS', url, HTTP_PROTOCOLS)
  );

  return {
    databaseUrl,
    host: environment.LISTEN_HOST || '0.0.0.0',
    port: parsePort(required.PORT),
    smtpUrl: parseUrl('SMTP_URL', required.SMTP_URL, ['smtps:', 'smtp:']).href,
    mailSender: required.MAIL_FROM,
    apple: readAppleSettings(environment),
    server: {
      dataKeys,
      publicUrl: parseUrl('PUBLIC_URL', required.PUBLIC_URL, HTTP_PROTOCOLS).href.replace(/\/+$/, ''),
      mediaDirectory: parseMediaDirectory(environment.MEDIA_DIR || MEDIA_DIRECTORY),
      allowedOrigins: originUrls.map(({ origin }) => origin),
      trustedProxies: splitList(environment.TRUSTED_PROXIES).map(parseTrustedProxy),
      log: { level: parseLogLevel(environment.LOG_LEVEL?.trim().toLowerCase() || 'info') }
    }
  };
};
