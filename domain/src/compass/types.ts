import type { Pattern } from '../map/dimensions';
import type { AutopilotMap } from '../map/types';
import type { Locale } from '../text/locale';

/** In display order. */
export const TIP_KINDS = ['loop', 'phrase', 'self', 'partner'] as const;
export type TipKind = (typeof TIP_KINDS)[number];

/** `patternA` is the reader's dominant pattern, and `patternB` the partner's. */
export type CompassTip = {
  id: string;
  patternA: Pattern;
  patternB: Pattern;
  kind: TipKind;
  title: string;
  text: string;
  locale: Locale;
};

export type OpenInvite = { code: string; expiresAt: string };

/** Everything that a link shares about one person. */
export type SharedProfile = { displayName: string } & Pick<AutopilotMap, 'patternScores' | 'strengths'>;

export type LockedProfile = { displayName: string; hasMap: boolean };

export type Compass = { tips: CompassTip[] } & (
  | { state: 'none' | 'ended'; me: null; partner: null }
  | { state: 'invited'; me: null; partner: null; invite: OpenInvite }
  | { state: 'locked'; me: LockedProfile; partner: LockedProfile }
  | { state: 'ready'; me: SharedProfile; partner: SharedProfile }
);
