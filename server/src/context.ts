import type { FastifyBaseLogger } from 'fastify';

import type { AppleClient } from './apple/client';
import type { DataKeys } from './crypto/keys';
import type { Signer } from './crypto/signer';
import type { HttpSettings } from './http/createApp';
import type { Mailer } from './mail/mailer';
import type { PurchaseVerifier } from './purchases/verifier';
import type { RateLimiter } from './rateLimits/rateLimiter';
import type { Clock } from './clock';
import type { Stores } from './stores';

export type ServerSettings = HttpSettings & {
  dataKeys: DataKeys;
  mediaDirectory: string;
  /** The base of media URLs, without a trailing slash. Defaults to the address that each request was sent to. */
  publicUrl?: string;
};

export type ServerOptions = ServerSettings & {
  stores: Stores;
  mailer: Mailer;
  /** Without a client, Sign in with Apple is reported as unavailable. */
  apple?: AppleClient;
  purchases: PurchaseVerifier;
  clock: Clock;
};

/** What each feature's routes receive. */
export type ServerContext = Omit<ServerOptions, 'dataKeys'> & {
  signer: Signer;
  rateLimiter: RateLimiter;
  logger: FastifyBaseLogger;
};
