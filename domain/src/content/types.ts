import type { Pattern, Trigger } from '../map/dimensions';
import type { Locale } from '../text';

export const PLAYABLE_TYPES = ['meditation', 'breathing', 'regulation', 'video', 'sound', 'story'] as const;
export type PlayableType = (typeof PLAYABLE_TYPES)[number];

export const CONTENT_TYPES = [...PLAYABLE_TYPES, 'inspiration'] as const;
export type ContentType = (typeof CONTENT_TYPES)[number];

export const FIRST_AID_NEEDS = [
  'insomnia',
  'stress',
  'tension',
  'anxiety',
  'anger',
  'overwhelm',
  'difficult_conversation',
  'night_racing_thoughts'
] as const;
export type FirstAidNeed = (typeof FIRST_AID_NEEDS)[number];

export type ContentItem = {
  id: string;
  type: ContentType;
  /** For an inspiration card, the card's text. */
  title: string;
  description: string;
  durationSec: number;
  /** Null for an inspiration card. */
  mediaKey: string | null;
  coverUrl: string | null;
  firstAidNeeds: FirstAidNeed[];
  patternTags: Pattern[];
  triggerTags: Trigger[];
  isPremium: boolean;
  /** The listener may be asleep at its end, so nothing prompts after it. */
  isSleepItem: boolean;
  /** Language of the title, description and captions. */
  locale: Locale;
  /** Language of the narration; null without speech. */
  audioLocale: Locale | null;
  publishedAt: string;
};

/** `hold` follows an in-breath and `rest` follows an out-breath. `top_up` is a second, short in-breath. */
export const BREATH_PHASES = ['in', 'top_up', 'hold', 'out', 'rest'] as const;
export type BreathPhase = (typeof BREATH_PHASES)[number];

export type TimeRange = { startSec: number; endSec: number };

/** Timed data of one item. The captions, in order, are its transcript. */
export type Timeline = {
  captions: (TimeRange & { text: string })[];
  breathCues: (TimeRange & { phase: BreathPhase })[];
  steps: (TimeRange & { title: string })[];
};

export type RenderedTranslation = Pick<ContentItem, 'title' | 'description' | 'durationSec' | 'audioLocale'> & {
  mediaKey: string;
  timeline: Timeline;
};

/** Format of content/rendered/<id>.json, which tools/media writes. */
export type RenderedItem = Pick<
  ContentItem,
  'id' | 'firstAidNeeds' | 'patternTags' | 'triggerTags' | 'isPremium' | 'isSleepItem'
> & {
  type: PlayableType;
  isLessonVideo: boolean;
  coverKey: string;
  translations: Record<Locale, RenderedTranslation>;
};
