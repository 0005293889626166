import {
  type AutopilotMap,
  type Compass,
  type CompassTip,
  DEFAULT_LOCALE,
  type Locale,
  type SharedProfile,
  TIP_KINDS,
  type User
} from '@leeward/domain';

import type { ServerContext } from '../context';

const NOTHING_SHARED = { me: null, partner: null, tips: [] };

const toSharedProfile = (displayName: string, { patternScores, strengths }: AutopilotMap): SharedProfile => ({
  displayName,
  patternScores,
  strengths
});

/** A kind of tip that has no translation falls back to DEFAULT_LOCALE. */
const selectTips = (tips: CompassTip[], locale: Locale): CompassTip[] =>
  TIP_KINDS.flatMap((kind) => {
    const tipsOfKind = tips.filter((tip) => tip.kind === kind);
    const availableLocale = tipsOfKind.some((tip) => tip.locale === locale) ? locale : DEFAULT_LOCALE;
    return tipsOfKind.filter((tip) => tip.locale === availableLocale);
  });

export const getCompass = async ({ stores, clock }: ServerContext, user: User, locale: Locale): Promise<Compass> => {
  const link = await stores.compass.findLink(user.id);
  if (!link) {
    const invite = await stores.compass.findOpenInvite(user.id);
    if (!invite || invite.expiresAt <= clock.now()) return { state: 'none', ...NOTHING_SHARED };
    return {
      state: 'invited',
      ...NOTHING_SHARED,
      invite: { code: invite.code, expiresAt: invite.expiresAt.toISOString() }
    };
  }

  const partner = link.partnerId && (await stores.users.findById(link.partnerId));
  if (!partner) return { state: 'ended', ...NOTHING_SHARED };

  const [[ownMap], [partnerMap]] = await Promise.all([
    stores.maps.listByUser(user.id),
    stores.maps.listByUser(partner.id)
  ]);
  if (!ownMap || !partnerMap) {
    return {
      state: 'locked',
      me: { displayName: user.displayName, hasMap: ownMap !== undefined },
      partner: { displayName: partner.displayName, hasMap: partnerMap !== undefined },
      tips: []
    };
  }

  return {
    state: 'ready',
    me: toSharedProfile(user.displayName, ownMap),
    partner: toSharedProfile(partner.displayName, partnerMap),
    tips: selectTips(await stores.compass.listTips(ownMap.dominantPattern, partnerMap.dominantPattern), locale)
  };
};
