import { fastify, LogController } from 'fastify';
import helmet from 'helmet';
import cors from '@fastify/cors';

import { acceptEmptyBodies } from './acceptEmptyBodies';
import { ApiError } from './ApiError';
import type { App, TypeBoxTypeProvider } from './app';
import { handleError } from './handleError';
import { createLoggerOptions, type LogSettings } from './logging';

export type HttpSettings = {
  /** Origins of the web app. Phones send no Origin header and need no entry. */
  allowedOrigins: (string | RegExp)[];
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies?: string[];
  log: LogSettings;
};

const BODY_LIMIT_BYTES = 1024 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;
const PREFLIGHT_MAX_AGE_SEC = 7200;

const setSecurityHeaders = helmet({
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] } },
  // The web app loads media from another origin, and its Apple sign-in popup must keep its opener.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  crossOriginOpenerPolicy: false,
  // These headers only affect HTML documents, which the API does not serve.
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false
});

/** A Fastify instance with limits, logging, headers and error handling, and no routes. */
export const createApp = async ({ allowedOrigins, trustedProxies = [], log }: HttpSettings): Promise<App> => {
  const app = fastify({
    ajv: { customOptions: { coerceTypes: false } },
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies.length > 0 ? trustedProxies : false,
    frameworkErrors: handleError,
    // During shutdown, a request on an open connection is still served, and the connection then closes.
    return503OnClosing: false,
    logger: createLoggerOptions(log),
    logController: new LogController({ disableRequestLogging: true })
  }).withTypeProvider<TypeBoxTypeProvider>();

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'No route or file matches the request.');
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  acceptEmptyBodies(app);
  await app.register(cors, {
    origin: allowedOrigins,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag', 'content-range', 'retry-after'],
    maxAge: PREFLIGHT_MAX_AGE_SEC
  });
  return app;
};
