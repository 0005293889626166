import { registrationSchema, resolveLocale, verificationSchema } from '@leeward/domain';
import { Type } from '@sinclair/typebox';

import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import type { App } from '../http/app';
import { parseInput } from '../http/parseInput';
import { identifierSchema, languageTagSchema } from '../http/schemas';
import { MAIL_TEMPLATES } from '../mail/templates';
import { getClientNetwork } from '../rateLimits/getClientNetwork';
import { signInResultSchema, startSession } from '../sessions/session';
import { createUserRecord } from '../users/user';

import { getMailLimits } from './limits';
import { assertUncommonPassword, hashPassword } from './passwords';
import { createVerificationCode, redeemVerificationCode, sendMail, UNMATCHABLE_SIGNATURE } from './verificationCodes';

const registerSchema = {
  summary: 'Start a registration and mail its code',
  description: 'The reply is the same for an address that already has an account, which gets a notice instead.',
  body: Type.Object({
    email: Type.String(),
    password: Type.String(),
    displayName: Type.String(),
    locale: Type.Optional(languageTagSchema)
  }),
  response: { 202: Type.Object({ pendingId: Type.String() }) }
};

const verifySchema = {
  summary: 'Create the account with the mailed code and sign in',
  body: Type.Object({ pendingId: identifierSchema, code: Type.String() }),
  response: { 200: signInResultSchema }
};

export const registerRegistrationRoutes = (app: App, context: ServerContext): void => {
  const { stores, rateLimiter, clock } = context;

  app.post('/auth/register', { config: { isPublic: true }, schema: registerSchema }, async (request, reply) => {
    const { email, password, displayName } = parseInput(registrationSchema, request.body);
    assertUncommonPassword(password, 'password');
    const limits = getMailLimits(email, getClientNetwork(request));
    await rateLimiter.consume(limits);

    const locale = resolveLocale(request.body.locale);
    const newUser = { email, displayName, locale, passwordHash: await hashPassword(password) };
    const existingUser = await stores.users.findByEmail(email);
    const { pendingId, code, signature, expiresAt } = createVerificationCode(context);
    const payload = { newUser, codeSignature: existingUser ? UNMATCHABLE_SIGNATURE : signature };
    await stores.pendingActions.insert({ id: pendingId, purpose: 'registration', email, payload, expiresAt });

    const templates = MAIL_TEMPLATES[locale];
    const content = existingUser ? templates.accountExists : templates.registrationCode(code);
    await sendMail(context, { to: email, ...content }, limits);
    return reply.code(202).send({ pendingId });
  });

  app.post('/auth/verify', { config: { isPublic: true }, schema: verifySchema }, async (request) => {
    const { payload } = await redeemVerificationCode(context, {
      purpose: 'registration',
      pendingId: request.body.pendingId,
      code: parseInput(verificationSchema, request.body).code,
      network: getClientNetwork(request)
    });

    const user = createUserRecord(payload.newUser, clock.now());
    if (!(await stores.users.insert(user))) {
      throw new ApiError(409, 'account_exists', 'The address was registered after this code was sent.');
    }
    return startSession(context, user);
  });
};
