import { Type } from '@sinclair/typebox';

import { addMilliseconds, DAY_MS, HOUR_MS } from '../clock';
import { authorizeItemAccess, OPTIONAL_SESSION } from '../content/access';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import type { App } from '../http/app';
import { dateTimeSchema, identifierSchema } from '../http/schemas';

import { createMediaUrls, verifyCoverSignature, verifyFileSignature } from './mediaUrls';
import { sendFile } from './sendFile';

// Longer than any item and the longest sleep timer.
const FILE_URL_TTL_MS = 2 * HOUR_MS;
const COVER_MAX_AGE_MS = 7 * DAY_MS;

const keyParamsSchema = Type.Object({ key: identifierSchema });

const fileResponseSchema = {
  description: 'The file. A Range request gets 206 with that part.',
  content: { '*/*': { schema: Type.String({ format: 'binary' }) } }
};

const getMediaUrlSchema = {
  summary: 'Get a signed, expiring URL for a media key',
  security: OPTIONAL_SESSION,
  params: keyParamsSchema,
  response: { 200: Type.Object({ url: Type.String(), expiresAt: dateTimeSchema }) }
};

const getFileSchema = {
  summary: 'Stream a media file from its signed URL',
  params: keyParamsSchema,
  querystring: Type.Object({ expires: Type.String(), signature: Type.String() }),
  response: { 200: fileResponseSchema }
};

const getCoverSchema = {
  summary: 'Get a cover image from its signed URL',
  params: keyParamsSchema,
  querystring: Type.Object({ signature: Type.String() }),
  response: { 200: fileResponseSchema }
};

const createSignatureError = () => new ApiError(403, 'invalid_signature', 'signature does not match the URL.');

export const registerMediaRoutes = (app: App, context: ServerContext): void => {
  const { stores, signer, clock, mediaDirectory } = context;
  const config = { isPublic: true };

  app.get('/media/:key', { config, schema: getMediaUrlSchema }, async (request) => {
    const { key } = request.params;
    const items = await stores.content.listItemsByMediaKey(key, clock.now());
    await authorizeItemAccess(context, request, items);
    if (items.length === 0) throw new ApiError(404, 'not_found', 'No published item has this media key.');

    const expiresAt = addMilliseconds(clock.now(), FILE_URL_TTL_MS);
    return { url: createMediaUrls(context, request).getFileUrl(key, expiresAt), expiresAt: expiresAt.toISOString() };
  });

  app.get('/files/:key', { config, schema: getFileSchema }, async ({ params, query }, reply) => {
    if (!verifyFileSignature(signer, params.key, query.expires, query.signature)) throw createSignatureError();
    const remainingMs = Number(query.expires) - clock.now().getTime();
    if (remainingMs <= 0) throw new ApiError(403, 'url_expired', 'The signed URL has expired.');

    return sendFile(reply, mediaDirectory, params.key, `private, max-age=${Math.floor(remainingMs / 1000)}`);
  });

  app.get('/covers/:key', { config, schema: getCoverSchema }, async ({ params, query }, reply) => {
    if (!verifyCoverSignature(signer, params.key, query.signature)) throw createSignatureError();
    return sendFile(reply, mediaDirectory, params.key, `public, max-age=${COVER_MAX_AGE_MS / 1000}`);
  });
};
