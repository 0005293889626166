import type { FastifyRequest } from 'fastify';
import type { SignInResult, User } from '@leeward/domain';
import { Type } from '@sinclair/typebox';

import { addMilliseconds, DAY_MS } from '../clock';
import type { ServerContext } from '../context';
import { createRandomToken, hashToken } from '../crypto/tokens';
import { ApiError } from '../http/ApiError';
import type { UserRecord } from '../users/store';
import { toUser, userSchema } from '../users/user';

export type Session = { tokenHash: string; user: User };

type SessionContext = Pick<ServerContext, 'stores' | 'clock'>;

const SESSION_TTL_MS = 90 * DAY_MS;
// Renewing at most once a day keeps almost every request free of writes.
const RENEWAL_INTERVAL_MS = DAY_MS;
const BEARER_HEADER = /^Bearer +(\S+)$/i;

export const signInResultSchema = Type.Object({ token: Type.String(), user: userSchema });

export const startSession = async ({ stores, clock }: SessionContext, user: UserRecord): Promise<SignInResult> => {
  const token = createRandomToken();
  const now = clock.now();
  const expiresAt = addMilliseconds(now, SESSION_TTL_MS);
  await stores.sessions.insert({ tokenHash: hashToken(token), userId: user.id, expiresAt });
  return { token, user: toUser(user, now) };
};

const createUnauthorizedError = () =>
  new ApiError(401, 'unauthorized', 'The bearer token is missing, unknown or expired.');

/** Resolves the request's bearer token and renews its session, or throws 401. */
export const authenticateRequest = async (
  { stores, clock }: SessionContext,
  request: Pick<FastifyRequest, 'headers'>
): Promise<Session> => {
  const token = request.headers.authorization?.match(BEARER_HEADER)?.[1];
  if (!token) throw createUnauthorizedError();

  const tokenHash = hashToken(token);
  const session = await stores.sessions.find(tokenHash);
  if (!session) throw createUnauthorizedError();
  if (!session.user) throw new ApiError(401, 'account_deleted', 'The account of this session has been deleted.');

  const now = clock.now();
  const remainingMs = session.expiresAt.getTime() - now.getTime();
  if (remainingMs <= 0) throw createUnauthorizedError();
  if (remainingMs < SESSION_TTL_MS - RENEWAL_INTERVAL_MS) {
    await stores.sessions.renew(tokenHash, addMilliseconds(now, SESSION_TTL_MS));
  }
  return { tokenHash, user: toUser(session.user, now) };
};
