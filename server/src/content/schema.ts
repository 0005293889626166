import { sql } from 'drizzle-orm';
import { boolean, check, integer, jsonb, primaryKey, text } from 'drizzle-orm/pg-core';
import {
  CONTENT_TYPES,
  type Dimension,
  DIMENSIONS,
  FIRST_AID_NEEDS,
  LOCALES,
  PATTERNS,
  type Timeline,
  TRIGGERS
} from '@leeward/domain';

import { isNotBlank, isOneOf, isSlug, isSubsetOf } from '../catalogue/constraints';
import { contentSchema } from '../catalogue/schema';
import { timestampColumn } from '../database/columns';

import { checkCoverKey, checkMediaKey, checkTimeline, checkTranslationLocale } from './constraints';

export const items = contentSchema.table(
  'items',
  {
    id: text('id').primaryKey(),
    type: text('type', { enum: CONTENT_TYPES }).notNull(),
    title: text('title').notNull(),
    description: text('description').notNull().default(''),
    durationSec: integer('duration_sec').notNull().default(0),
    mediaKey: text('media_key'),
    coverKey: text('cover_key'),
    audioLocale: text('audio_locale', { enum: LOCALES }),
    timeline: jsonb('timeline').$type<Partial<Timeline>>(),
    firstAidNeeds: text('first_aid_needs', { enum: FIRST_AID_NEEDS }).array().notNull().default([]),
    patternTags: text('pattern_tags', { enum: PATTERNS }).array().notNull().default([]),
    triggerTags: text('trigger_tags', { enum: TRIGGERS }).array().notNull().default([]),
    isPremium: boolean('is_premium').notNull().default(false),
    isSleepItem: boolean('is_sleep_item').notNull().default(false),
    isLessonVideo: boolean('is_lesson_video').notNull().default(false),
    publishedAt: timestampColumn('published_at').notNull().defaultNow(),
    isWithdrawn: boolean('is_withdrawn').notNull().default(false)
  },
  (item) => [
    check('id must be lower-case letters, digits and hyphens', isSlug(item.id)),
    check('type must be a content type listed in docs/content.md', isOneOf(item.type, CONTENT_TYPES)),
    check('title must not be blank', isNotBlank(item.title)),
    check(
      'a playable item needs a media_key, an inspiration card has none',
      sql`(${item.type} = 'inspiration') = (${item.mediaKey} is null)`
    ),
    check('a playable item needs a duration_sec above 0', sql`${item.type} = 'inspiration' or ${item.durationSec} > 0`),
    checkMediaKey(item.mediaKey),
    checkCoverKey(item.coverKey),
    check(`audio_locale must be null or one of: ${LOCALES.join(', ')}`, isOneOf(item.audioLocale, LOCALES)),
    check('first_aid_needs must be needs listed in docs/content.md', isSubsetOf(item.firstAidNeeds, FIRST_AID_NEEDS)),
    check(`pattern_tags must be among: ${PATTERNS.join(', ')}`, isSubsetOf(item.patternTags, PATTERNS)),
    check('trigger_tags must be triggers listed in docs/content.md', isSubsetOf(item.triggerTags, TRIGGERS)),
    check(
      'a first-aid item must be free and playable',
      sql`cardinality(${item.firstAidNeeds}) = 0 or (not ${item.isPremium} and ${item.type} <> 'inspiration')`
    ),
    check(
      'a lesson video must be premium and of type video',
      sql`not ${item.isLessonVideo} or (${item.isPremium} and ${item.type} = 'video')`
    ),
    check('published_at must be a date from 2000 onwards', sql`${item.publishedAt} >= '2000-01-01T00:00:00Z'`),
    ...checkTimeline(item.timeline)
  ]
);

export const itemTranslations = contentSchema.table(
  'item_translations',
  {
    itemId: text('item_id')
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    locale: text('locale', { enum: LOCALES }).notNull(),
    title: text('title').notNull(),
    description: text('description').notNull().default(''),
    durationSec: integer('duration_sec'),
    mediaKey: text('media_key'),
    timeline: jsonb('timeline').$type<Partial<Timeline>>()
  },
  (translation) => [
    primaryKey({ columns: [translation.itemId, translation.locale] }),
    checkTranslationLocale(translation.locale),
    check('title must not be blank', isNotBlank(translation.title)),
    checkMediaKey(translation.mediaKey),
    check(
      'set both media_key and a duration_sec above 0, or neither',
      sql`(${translation.mediaKey} is null) = (${translation.durationSec} is null) and ${translation.durationSec} > 0`
    ),
    ...checkTimeline(translation.timeline)
  ]
);

export const questions = contentSchema.table(
  'questions',
  {
    id: text('id').primaryKey(),
    order: integer('position').notNull(),
    text: text('text').notNull(),
    dimension: text('dimension').$type<Dimension>().notNull(),
    reverse: boolean('is_reversed').notNull().default(false)
  },
  (question) => [
    check('id must be lower-case letters, digits and hyphens', isSlug(question.id)),
    check('text must not be blank', isNotBlank(question.text)),
    check('dimension must be one listed in docs/content.md', isOneOf(question.dimension, DIMENSIONS))
  ]
);

export const questionTranslations = contentSchema.table(
  'question_translations',
  {
    questionId: text('question_id')
      .notNull()
      .references(() => questions.id, { onDelete: 'cascade' }),
    locale: text('locale', { enum: LOCALES }).notNull(),
    text: text('text').notNull()
  },
  (translation) => [
    primaryKey({ columns: [translation.questionId, translation.locale] }),
    checkTranslationLocale(translation.locale),
    check('text must not be blank', isNotBlank(translation.text))
  ]
);
