import type { FastifyRequest } from 'fastify';

import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { authenticateRequest } from '../sessions/session';

import type { StoredItem } from './store';

type Item = StoredItem['item'];

/** OpenAPI security requirements of a route that calls authorizeItemAccess. */
export const OPTIONAL_SESSION: Record<string, string[]>[] = [{}, { session: [] }];

/** First-aid items and free sounds need no session. */
export const isPublicItem = (item: Item): boolean =>
  !item.isPremium && (item.firstAidNeeds.length > 0 || item.type === 'sound');

/** Throws unless the request may access at least one of `items`. Several items can share a media file. */
export const authorizeItemAccess = async (
  context: ServerContext,
  request: Pick<FastifyRequest, 'headers'>,
  items: Item[]
): Promise<void> => {
  if (items.some(isPublicItem)) return;

  const { user } = await authenticateRequest(context, request);
  if (items.length > 0 && items.every((item) => item.isPremium) && !user.isPremium) {
    throw new ApiError(403, 'premium_required', 'The item requires an active subscription.');
  }
};
