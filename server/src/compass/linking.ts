import { randomInt } from 'node:crypto';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH, INVITE_TTL_DAYS, type OpenInvite } from '@leeward/domain';

import { addMilliseconds, DAY_MS } from '../clock';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';

import type { CompassQueries, Invite } from './store';

const generateCode = () =>
  Array.from({ length: INVITE_CODE_LENGTH }, () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)]).join(
    ''
  );

const assertNotLinked = async (queries: CompassQueries, userId: string) => {
  if ((await queries.findLink(userId))?.partnerId) {
    throw new ApiError(409, 'already_linked', 'The user has an active link.');
  }
};

const requireAcceptableInvite = (invite: Invite | undefined, userId: string, now: Date): Invite => {
  if (!invite) throw new ApiError(404, 'invite_unknown', 'No invite has this code.');
  if (invite.inviterId === userId) throw new ApiError(409, 'invite_own', 'The user created this invite.');
  if (invite.status === 'accepted') throw new ApiError(409, 'invite_used', 'The invite has been accepted.');
  if (invite.expiresAt <= now) throw new ApiError(410, 'invite_expired', 'The invite has expired.');
  if (invite.status === 'revoked') throw new ApiError(410, 'invite_revoked', 'The invite has been revoked.');
  return invite;
};

/** Replaces the user's open invite, and clears the mark of an ended link. */
export const createInvite = ({ stores, clock }: ServerContext, inviterId: string): Promise<OpenInvite> =>
  stores.compass.runWithUsersLocked([inviterId], async (queries) => {
    await assertNotLinked(queries, inviterId);
    await queries.deleteLink(inviterId);
    await queries.closeOpenInvite(inviterId, 'revoked');

    const createdAt = clock.now();
    const expiresAt = addMilliseconds(createdAt, INVITE_TTL_DAYS * DAY_MS);
    let code = generateCode();
    while (!(await queries.insertInvite({ code, inviterId, status: 'open', createdAt, expiresAt }))) {
      code = generateCode();
    }
    return { code, expiresAt: expiresAt.toISOString() };
  });

export const revokeInvite = ({ stores }: ServerContext, inviterId: string): Promise<void> =>
  stores.compass.runWithUsersLocked([inviterId], (queries) => queries.closeOpenInvite(inviterId, 'revoked'));

export const acceptInvite = async ({ stores, clock }: ServerContext, userId: string, code: string): Promise<void> => {
  const now = clock.now();
  const { inviterId } = requireAcceptableInvite(await stores.compass.findInvite(code), userId, now);

  await stores.compass.runWithUsersLocked([userId, inviterId], async (queries) => {
    await assertNotLinked(queries, userId);
    // Linking closes both people's invites, so an invite that is still open proves that the inviter has no link.
    requireAcceptableInvite(await queries.findInvite(code), userId, now);
    await queries.closeOpenInvite(inviterId, 'accepted');
    await queries.closeOpenInvite(userId, 'revoked');
    await queries.saveLink({ userId, partnerId: inviterId, createdAt: now });
    await queries.saveLink({ userId: inviterId, partnerId: userId, createdAt: now });
  });
};

export const endLink = async ({ stores }: ServerContext, userId: string): Promise<void> => {
  const partnerId = (await stores.compass.findLink(userId))?.partnerId;
  if (!partnerId) return;

  await stores.compass.runWithUsersLocked([userId, partnerId], async (queries) => {
    const link = await queries.findLink(userId);
    // The partner may have ended the link, and started another, since the read above.
    if (link?.partnerId !== partnerId) return;
    for (const memberId of [userId, partnerId]) await queries.saveLink({ ...link, userId: memberId, partnerId: null });
  });
};
