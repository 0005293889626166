import type { FastifyReply } from 'fastify';
import send from '@fastify/send';

import { ApiError } from '../http/ApiError';

/** Streams a file from `directory`, honouring Range and conditional headers. `send` refuses a path that leaves it. */
export const sendFile = async (reply: FastifyReply, directory: string, fileName: string, cacheControl: string) => {
  const options = { root: directory, index: false, cacheControl: false };
  const { statusCode, headers, stream } = await send(reply.request.raw, `/${fileName}`, options);
  if (statusCode === 404) {
    reply.log.warn({ fileName }, 'An item refers to a file that is missing from the media directory.');
    throw new ApiError(404, 'not_found', 'The file is missing from the media directory.');
  }

  if (statusCode < 400) reply.header('cache-control', cacheControl);
  return reply.code(statusCode).headers(headers).send(stream);
};
