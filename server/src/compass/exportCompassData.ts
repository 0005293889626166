import type { CompassStore } from './store';

/** The user's own part of the compass, for their data export. It does not identify the partner. */
export const exportCompassData = async (store: CompassStore, userId: string) => {
  const link = await store.findLink(userId);
  return {
    openInvite: (await store.findOpenInvite(userId)) ?? null,
    relationshipLink: link ? { status: link.partnerId ? 'active' : 'ended', createdAt: link.createdAt } : null
  };
};
