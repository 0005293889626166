import type { FastifyRequest } from 'fastify';

export type RequestOrigin = Pick<FastifyRequest, 'protocol' | 'host'>;

/** The base of the URLs that the server hands out: `publicUrl`, or without one the address that the client used. */
export const getPublicUrl = ({ publicUrl }: { publicUrl?: string }, request: RequestOrigin): string =>
  publicUrl ?? `${request.protocol}://${request.host}`;
