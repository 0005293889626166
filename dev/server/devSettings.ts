import type { ServerSettings } from '../../server/src/context';
import { KEY_BYTES } from '../../server/src/crypto/keys';
import { MEDIA_DIRECTORY } from '../../server/src/paths';

export type StoreKind = 'postgres' | 'memory';

const LOCAL_NETWORK_ORIGIN = /^http:\/\/(localhost|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2,3})(:\d+)?$/;

/** Has no `publicUrl`, so that media URLs use the host that each client called: localhost or the LAN address. */
export const DEV_SETTINGS: ServerSettings = {
  // Fixed and public, so that the dev database stays readable across restarts.
  dataKeys: [Buffer.alloc(KEY_BYTES, 'leeward-dev')],
  allowedOrigins: [LOCAL_NETWORK_ORIGIN],
  mediaDirectory: MEDIA_DIRECTORY,
  log: { level: 'warn' }
};

export const DEV_SHUTDOWN_TIMEOUT_MS = 200;
