import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailableError, isDeadlockError, isMissingUserError } from '../database/errors';

import { ApiError } from './ApiError';

const CLIENT_ERROR_CODES: Record<number, string> = {
  404: 'not_found',
  413: 'request_too_large',
  415: 'unsupported_media_type',
  416: 'range_not_satisfiable'
};

const toApiError = (error: FastifyError | ApiError): ApiError => {
  if (error instanceof ApiError) return error;
  if (error.validation) return new ApiError(400, 'invalid_request', error.message);

  const { statusCode = 500 } = error;
  if (statusCode < 500) {
    // Fastify's own messages can quote the request, so they are replaced.
    const code = CLIENT_ERROR_CODES[statusCode] ?? 'invalid_request';
    return new ApiError(statusCode, code, `${STATUS_CODES[statusCode]} (${error.code ?? statusCode}).`);
  }
  if (isMissingUserError(error)) {
    return new ApiError(409, 'conflict', 'An account was deleted while the request was in progress.');
  }
  if (isDeadlockError(error)) return new ApiError(409, 'conflict', 'The request deadlocked with another one.');
  if (isDatabaseUnavailableError(error)) {
    return new ApiError(503, 'service_unavailable', 'The database is unavailable.');
  }
  return new ApiError(500, 'internal_error', 'The server failed to handle the request.');
};

export const handleError = (error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void => {
  const { statusCode, code, message, details } = toApiError(error);
  if (statusCode >= 500) request.log.error({ req: request, err: error }, message);
  if (details.retryAfterSec) reply.header('retry-after', details.retryAfterSec);
  reply.code(statusCode).send({ code, message, ...details });
};
