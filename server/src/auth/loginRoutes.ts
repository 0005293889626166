import { loginSchema } from '@leeward/domain';
import { Type } from '@sinclair/typebox';

import type { ServerContext } from '../context';
import { hashToken } from '../crypto/tokens';
import { ApiError } from '../http/ApiError';
import type { App } from '../http/app';
import { parseInput } from '../http/parseInput';
import { noContentSchema } from '../http/schemas';
import { getClientNetwork } from '../rateLimits/getClientNetwork';
import { signInResultSchema, startSession } from '../sessions/session';

import { getPasswordFailureLimits } from './limits';
import { verifyPassword } from './passwords';

const signInSchema = {
  summary: 'Sign in with a password',
  body: Type.Object({ email: Type.String(), password: Type.String() }),
  response: { 200: signInResultSchema }
};

const signOutSchema = { summary: 'End this session', response: { 204: noContentSchema } };

const signOutOthersSchema = { summary: "End the user's other sessions", response: { 204: noContentSchema } };

const createCredentialsError = () => new ApiError(401, 'invalid_credentials', 'email or password is incorrect.');

export const registerLoginRoutes = (app: App, context: ServerContext): void => {
  const { stores, rateLimiter } = context;

  app.post('/auth/login', { config: { isPublic: true }, schema: signInSchema }, async (request) => {
    const { email, password } = parseInput(loginSchema, request.body);
    const limits = getPasswordFailureLimits(email, getClientNetwork(request));
    await rateLimiter.consume(limits);

    const user = await stores.users.findByEmail(email);
    const isPasswordCorrect = await verifyPassword(password, user?.passwordHash);
    if (!user || !isPasswordCorrect) throw createCredentialsError();
    await rateLimiter.refund(limits);

    const result = await startSession(context, user);
    // A password reset during verification could not end this session, which did not exist yet.
    const latestUser = await stores.users.findById(user.id);
    if (latestUser?.passwordHash !== user.passwordHash) {
      await stores.sessions.delete(hashToken(result.token));
      throw createCredentialsError();
    }
    return result;
  });

  app.post('/auth/logout', { schema: signOutSchema }, async ({ session }, reply) => {
    await stores.sessions.delete(session.tokenHash);
    return reply.code(204).send();
  });

  app.post('/auth/logout-others', { schema: signOutOthersSchema }, async ({ session }, reply) => {
    await stores.sessions.deleteByUser(session.user.id, session.tokenHash);
    return reply.code(204).send();
  });
};
