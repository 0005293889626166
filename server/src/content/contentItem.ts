import {
  BREATH_PHASES,
  CONTENT_TYPES,
  type ContentItem,
  DEFAULT_LOCALE,
  FIRST_AID_NEEDS,
  type Locale,
  LOCALES,
  PATTERNS,
  type Timeline,
  TRIGGERS
} from '@leeward/domain';
import { Type } from '@sinclair/typebox';

import { createEnumSchema, createNullableSchema, dateTimeSchema } from '../http/schemas';
import type { MediaUrls } from '../media/mediaUrls';

import type { StoredItem, StoredItemWithTimeline } from './store';

export const contentItemSchema = Type.Object({
  id: Type.String(),
  type: createEnumSchema(CONTENT_TYPES),
  title: Type.String(),
  description: Type.String(),
  durationSec: Type.Integer(),
  mediaKey: createNullableSchema(Type.String()),
  coverUrl: createNullableSchema(Type.String()),
  firstAidNeeds: Type.Array(createEnumSchema(FIRST_AID_NEEDS)),
  patternTags: Type.Array(createEnumSchema(PATTERNS)),
  triggerTags: Type.Array(createEnumSchema(TRIGGERS)),
  isPremium: Type.Boolean(),
  isSleepItem: Type.Boolean(),
  locale: createEnumSchema(LOCALES),
  audioLocale: Type.Unsafe<Locale | null>({ type: ['string', 'null'], enum: [...LOCALES, null] }),
  publishedAt: dateTimeSchema
});

const timeRange = { startSec: Type.Number(), endSec: Type.Number() };

export const timelineSchema = Type.Object({
  captions: Type.Array(Type.Object({ ...timeRange, text: Type.String() })),
  breathCues: Type.Array(Type.Object({ ...timeRange, phase: createEnumSchema(BREATH_PHASES) })),
  steps: Type.Array(Type.Object({ ...timeRange, title: Type.String() }))
});

/** Whatever the translation lacks falls back to English. */
export const toContentItem = ({ item, translation }: StoredItem, mediaUrls: MediaUrls): ContentItem => ({
  id: item.id,
  type: item.type,
  title: translation?.title ?? item.title,
  description: translation?.description || item.description,
  durationSec: translation?.durationSec ?? item.durationSec,
  mediaKey: translation?.mediaKey ?? item.mediaKey,
  coverUrl: item.coverKey && mediaUrls.getCoverUrl(item.coverKey),
  firstAidNeeds: item.firstAidNeeds,
  patternTags: item.patternTags,
  triggerTags: item.triggerTags,
  isPremium: item.isPremium,
  isSleepItem: item.isSleepItem,
  locale: translation?.locale ?? DEFAULT_LOCALE,
  audioLocale: translation?.mediaKey ? translation.locale : item.audioLocale,
  publishedAt: item.publishedAt.toISOString()
});

export const toTimeline = ({ item, translation }: StoredItemWithTimeline): Timeline => {
  // The English timeline does not match a translation's own recording.
  const fallbackTimeline = translation?.mediaKey ? null : item.timeline;
  return { captions: [], breathCues: [], steps: [], ...(translation?.timeline ?? fallbackTimeline) };
};
