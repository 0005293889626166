import { randomInt, randomUUID } from 'node:crypto';
import { VERIFICATION_CODE_LENGTH, VERIFICATION_CODE_TTL_MINUTES } from '@leeward/domain';

import { addMilliseconds, MINUTE_MS } from '../clock';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import type { MailMessage } from '../mail/mailer';
import type { PendingPayloads } from '../pendingActions/store';
import type { RateLimit } from '../rateLimits/rateLimiter';

import { getCodeFailureLimits } from './limits';

type CodePurpose = 'registration' | 'password_reset';
type CodeAttempt<P> = { purpose: P; pendingId: string; code: string; network: string };

const MAX_ATTEMPTS_PER_CODE = 5;

/** Stored in place of a signature when no code was mailed. Attempts then fail exactly as wrong codes do. */
export const UNMATCHABLE_SIGNATURE = '';

export const createVerificationCode = ({ signer, clock }: ServerContext) => {
  const pendingId = randomUUID();
  const code = String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(VERIFICATION_CODE_LENGTH, '0');
  return {
    pendingId,
    code,
    // An unkeyed hash of six digits could be reversed by trying them all.
    signature: signer.sign(['verification-code', pendingId, code]),
    expiresAt: addMilliseconds(clock.now(), VERIFICATION_CODE_TTL_MINUTES * MINUTE_MS)
  };
};

/** Refunds `limits` on failure, so that retries during a mail outage do not lock the user out after it. */
export const sendMail = async (context: ServerContext, message: MailMessage, limits: RateLimit[]): Promise<void> => {
  try {
    await context.mailer.send(message);
  } catch (error) {
    context.logger.error({ err: error }, 'The mailer failed to send a message.');
    await context.rateLimiter.refund(limits);
    throw new ApiError(503, 'mail_unavailable', 'The mail server did not accept the message.');
  }
};

const createExpiredError = () =>
  new ApiError(400, 'code_expired', 'The code of pendingId has expired, has been used or has had too many attempts.');

/** Consumes the pending action if `code` is correct, and throws otherwise. */
export const redeemVerificationCode = async <P extends CodePurpose>(
  { stores, signer, rateLimiter, clock }: ServerContext,
  { purpose, pendingId, code, network }: CodeAttempt<P>
): Promise<{ email: string; payload: PendingPayloads[P] }> => {
  const action = await stores.pendingActions.find(purpose, pendingId, clock.now());
  if (!action?.email) throw createExpiredError();
  if (!(await stores.pendingActions.recordAttempt(pendingId, MAX_ATTEMPTS_PER_CODE))) throw createExpiredError();

  const limits = getCodeFailureLimits(action.email, network);
  await rateLimiter.consume(limits);
  if (!signer.verify(['verification-code', pendingId, code], action.payload.codeSignature)) {
    throw new ApiError(400, 'wrong_code', 'code does not match the mailed code.', { field: 'code' });
  }
  await rateLimiter.refund(limits);

  if (!(await stores.pendingActions.delete(pendingId))) throw createExpiredError();
  return { email: action.email, payload: action.payload };
};
