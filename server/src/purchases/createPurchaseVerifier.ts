import { systemClock } from '../clock';
import { type Environment, parsePrivateKey, readSettingGroup } from '../environment';

import { type AppStoreSettings, createAppStoreVerifier } from './verifiers/appStoreVerifier';
import { createGooglePlayVerifier, type GooglePlaySettings } from './verifiers/googlePlayVerifier';
import type { PurchaseVerifier, StoreVerifier } from './verifier';

const readAppStoreSettings = (environment: Environment): AppStoreSettings | undefined => {
  const values = readSettingGroup(environment, [
    'APP_STORE_BUNDLE_ID',
    'APP_STORE_ISSUER_ID',
    'APP_STORE_KEY_ID',
    'APP_STORE_PRIVATE_KEY'
  ]);
  if (!values) return undefined;
  return {
    bundleId: values.APP_STORE_BUNDLE_ID,
    issuerId: values.APP_STORE_ISSUER_ID,
    keyId: values.APP_STORE_KEY_ID,
    privateKey: parsePrivateKey('APP_STORE_PRIVATE_KEY', values.APP_STORE_PRIVATE_KEY, 'ec')
  };
};

const readGooglePlaySettings = (environment: Environment): GooglePlaySettings | undefined => {
  const values = readSettingGroup(environment, [
    'GOOGLE_PLAY_PACKAGE_NAME',
    'GOOGLE_PLAY_CLIENT_EMAIL',
    'GOOGLE_PLAY_PRIVATE_KEY'
  ]);
  if (!values) return undefined;
  return {
    packageName: values.GOOGLE_PLAY_PACKAGE_NAME,
    clientEmail: values.GOOGLE_PLAY_CLIENT_EMAIL,
    privateKey: parsePrivateKey('GOOGLE_PLAY_PRIVATE_KEY', values.GOOGLE_PLAY_PRIVATE_KEY, 'rsa')
  };
};

/** Enables each app store whose settings are present. */
export const createPurchaseVerifier = (environment: Environment): PurchaseVerifier => {
  const appStoreSettings = readAppStoreSettings(environment);
  const googlePlaySettings = readGooglePlaySettings(environment);

  const verifiers = new Map<string, StoreVerifier>();
  if (appStoreSettings) verifiers.set('app_store', createAppStoreVerifier(appStoreSettings, systemClock));
  if (googlePlaySettings) verifiers.set('google_play', createGooglePlayVerifier(googlePlaySettings, systemClock));
  return verifiers;
};
