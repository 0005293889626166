import type { CompassTip } from '@leeward/domain';

import type { CompassQueries, CompassStore, Invite, Link } from '../../../server/src/compass/store';

import { deleteWhere, type MemoryDatabase } from './memoryDatabase';

export const createMemoryCompassStore = (database: MemoryDatabase): CompassStore => {
  const invites = new Map<string, Invite>();
  const links = new Map<string, Link>();
  const tips = new Map<string, CompassTip>();
  let lastLockedCall: Promise<unknown> = Promise.resolve();

  database.onUserDeleted((userId) => {
    deleteWhere(invites, ({ inviterId }) => inviterId === userId);
    links.delete(userId);
    for (const link of links.values()) {
      if (link.partnerId === userId) link.partnerId = null;
    }
  });

  const queries: CompassQueries = {
    findInvite: async (code) => invites.get(code),
    findOpenInvite: async (inviterId) =>
      [...invites.values()].find((invite) => invite.inviterId === inviterId && invite.status === 'open'),
    insertInvite: async (invite) => {
      if (invites.has(invite.code)) return false;
      invites.set(invite.code, invite);
      return true;
    },
    closeOpenInvite: async (inviterId, status) => {
      const invite = await queries.findOpenInvite(inviterId);
      if (invite) invites.set(invite.code, { ...invite, status });
    },
    findLink: async (userId) => links.get(userId),
    saveLink: async (link) => void links.set(link.userId, link),
    deleteLink: async (userId) => void links.delete(userId)
  };

  return {
    ...queries,
    runWithUsersLocked: (_userIds, callback) => {
      const result = lastLockedCall.then(() => callback(queries));
      lastLockedCall = result.catch(() => undefined);
      return result;
    },
    listTips: async (patternA, patternB) =>
      [...tips.values()].filter((tip) => tip.patternA === patternA && tip.patternB === patternB),
    addCatalogueTips: async (newTips) => newTips.forEach((tip) => tips.set(tip.id, tip))
  };
};
