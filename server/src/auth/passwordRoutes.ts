import { passwordChangeSchema, passwordResetRequestSchema, passwordResetSchema, resolveLocale } from '@leeward/domain';
import { Type } from '@sinclair/typebox';

import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import type { App } from '../http/app';
import { parseInput } from '../http/parseInput';
import { identifierSchema, languageTagSchema, noContentSchema } from '../http/schemas';
import { MAIL_TEMPLATES } from '../mail/templates';
import { getClientNetwork } from '../rateLimits/getClientNetwork';
import { signInResultSchema, startSession } from '../sessions/session';

import { getMailLimits, getPasswordChangeFailureLimits } from './limits';
import { assertUncommonPassword, hashPassword, verifyPassword } from './passwords';
import { createVerificationCode, redeemVerificationCode, sendMail, UNMATCHABLE_SIGNATURE } from './verificationCodes';

const requestResetSchema = {
  summary: 'Mail a password reset code',
  description: 'The reply is the same for an address without an account, which gets a notice instead.',
  body: Type.Object({ email: Type.String(), locale: Type.Optional(languageTagSchema) }),
  response: { 202: Type.Object({ pendingId: Type.String() }) }
};

const confirmResetSchema = {
  summary: 'Set a new password with the mailed code, end all sessions and sign in',
  body: Type.Object({ pendingId: identifierSchema, code: Type.String(), password: Type.String() }),
  response: { 200: signInResultSchema }
};

const changePasswordSchema = {
  summary: "Change the password and end the user's other sessions",
  body: Type.Object({ currentPassword: Type.String(), newPassword: Type.String() }),
  response: { 204: noContentSchema }
};

export const registerPasswordRoutes = (app: App, context: ServerContext): void => {
  const { stores, rateLimiter } = context;
  const config = { isPublic: true };

  app.post('/auth/reset', { config, schema: requestResetSchema }, async (request, reply) => {
    const { email } = parseInput(passwordResetRequestSchema, request.body);
    const limits = getMailLimits(email, getClientNetwork(request));
    await rateLimiter.consume(limits);

    const user = await stores.users.findByEmail(email);
    const { pendingId, code, signature, expiresAt } = createVerificationCode(context);
    const payload = { codeSignature: user ? signature : UNMATCHABLE_SIGNATURE };
    await stores.pendingActions.insert({ id: pendingId, purpose: 'password_reset', email, payload, expiresAt });

    const templates = MAIL_TEMPLATES[resolveLocale(request.body.locale ?? user?.locale)];
    const content = user ? templates.passwordResetCode(code) : templates.accountMissing;
    await sendMail(context, { to: email, ...content }, limits);
    return reply.code(202).send({ pendingId });
  });

  app.post('/auth/reset/confirm', { config, schema: confirmResetSchema }, async (request) => {
    const { code, password } = parseInput(passwordResetSchema, request.body);
    assertUncommonPassword(password, 'password');
    const { email } = await redeemVerificationCode(context, {
      purpose: 'password_reset',
      pendingId: request.body.pendingId,
      code,
      network: getClientNetwork(request)
    });
    const user = await stores.users.findByEmail(email);
    if (!user) throw new ApiError(400, 'code_expired', 'The account was deleted after this code was sent.');

    const passwordHash = await hashPassword(password);
    await stores.users.update(user.id, { passwordHash });
    await stores.sessions.deleteByUser(user.id);
    await stores.pendingActions.deleteByEmail(email);
    return startSession(context, { ...user, passwordHash });
  });

  app.post('/me/password', { schema: changePasswordSchema }, async ({ body, session }, reply) => {
    const { currentPassword, newPassword } = parseInput(passwordChangeSchema, body);
    assertUncommonPassword(newPassword, 'newPassword');
    const limits = getPasswordChangeFailureLimits(session.tokenHash);
    await rateLimiter.consume(limits);

    const user = await stores.users.findById(session.user.id);
    if (!(await verifyPassword(currentPassword, user?.passwordHash))) {
      // Not 401, which would sign the app out.
      throw new ApiError(403, 'wrong_password', 'currentPassword is incorrect.', { field: 'currentPassword' });
    }
    await rateLimiter.refund(limits);

    await stores.users.update(session.user.id, { passwordHash: await hashPassword(newPassword) });
    await stores.sessions.deleteByUser(session.user.id, session.tokenHash);
    await stores.pendingActions.deleteByEmail(session.user.email);
    return reply.code(204).send();
  });
};
