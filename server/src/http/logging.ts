import type { FastifyRequest, FastifyServerOptions } from 'fastify';

import { getDriverError } from '../database/errors';

export type LogSettings = { level: string; stream?: { write: (line: string) => void } };

/** Omits the message, which can quote query parameters, a row or a mail recipient. */
const serializeError = (error: Error) => {
  const { stack = '', message = '' } = error;
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  const { code, constraint } = getDriverError(error);
  return { type: error.constructor.name, code, constraint, message: '[redacted]', stack: frames.join('\n') };
};

/** Logs the route pattern only: the URL can hold a signature and shows what the user listens to. */
const serializeRequest = (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url });

export const createLoggerOptions = (settings: LogSettings): FastifyServerOptions['logger'] => ({
  ...settings,
  serializers: { err: serializeError, req: serializeRequest }
});
