import { sql, type SQLWrapper } from 'drizzle-orm';
import { boolean, check, integer, jsonb, primaryKey, text } from 'drizzle-orm/pg-core';
import { type ExercisePrompt, LESSON_KINDS, LOCALES, MAX_EXERCISE_PROMPT_COUNT } from '@leeward/domain';

import { isNotBlank, isOneOf, isSlug } from '../catalogue/constraints';
import { contentSchema } from '../catalogue/schema';
import { checkTranslationLocale } from '../content/constraints';
import { items } from '../content/schema';
import { timestampColumn } from '../database/columns';

const VALID_PROMPTS_PATH = sql.raw(
  `'$[*] ? (@.id.type() == "string" && @.id like_regex "^[a-z0-9][a-z0-9-]{0,63}$" && @.label.type() == "string" && @.hint.type() == "string")'`
);

const checkPrompts = (prompts: SQLWrapper) =>
  check(
    'prompts must be a list, each with a lower-case id, label, hint',
    sql`jsonb_path_query_array(${prompts}, ${VALID_PROMPTS_PATH}) = ${prompts}`
  );

export const courses = contentSchema.table(
  'courses',
  {
    id: text('id').primaryKey(),
    order: integer('position').notNull(),
    title: text('title').notNull(),
    description: text('description').notNull().default(''),
    publishedAt: timestampColumn('published_at').notNull().defaultNow(),
    isWithdrawn: boolean('is_withdrawn').notNull().default(false)
  },
  (course) => [
    check('id must be lower-case letters, digits and hyphens', isSlug(course.id)),
    check('title must not be blank', isNotBlank(course.title))
  ]
);

export const courseTranslations = contentSchema.table(
  'course_translations',
  {
    courseId: text('course_id')
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    locale: text('locale', { enum: LOCALES }).notNull(),
    title: text('title').notNull(),
    description: text('description').notNull().default('')
  },
  (translation) => [
    primaryKey({ columns: [translation.courseId, translation.locale] }),
    checkTranslationLocale(translation.locale),
    check('title must not be blank', isNotBlank(translation.title))
  ]
);

export const lessons = contentSchema.table(
  'lessons',
  {
    id: text('id').primaryKey(),
    courseId: text('course_id')
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    order: integer('position').notNull(),
    kind: text('kind', { enum: LESSON_KINDS }).notNull(),
    title: text('title').notNull(),
    summary: text('summary').notNull().default(''),
    durationMin: integer('duration_min').notNull(),
    body: text('body').notNull().default(''),
    prompts: jsonb('prompts').$type<ExercisePrompt[]>().notNull().default([]),
    contentItemId: text('item_id').references(() => items.id)
  },
  (lesson) => [
    check('id must be lower-case letters, digits and hyphens', isSlug(lesson.id)),
    check(`kind must be one of: ${LESSON_KINDS.join(', ')}`, isOneOf(lesson.kind, LESSON_KINDS)),
    check('title must not be blank', isNotBlank(lesson.title)),
    check('duration_min must be above 0', sql`${lesson.durationMin} > 0`),
    check('a text lesson needs a body', sql`${lesson.kind} <> 'text' or ${isNotBlank(lesson.body)}`),
    check(
      'a video lesson needs an item_id, other lessons have none',
      sql`(${lesson.kind} = 'video') = (${lesson.contentItemId} is not null)`
    ),
    check(
      'an exercise needs prompts, other lessons have none',
      sql`(${lesson.kind} = 'exercise') = (${lesson.prompts} <> '[]')`
    ),
    check(
      `an exercise has at most ${MAX_EXERCISE_PROMPT_COUNT} prompts`,
      sql`${lesson.prompts} -> ${sql.raw(String(MAX_EXERCISE_PROMPT_COUNT))} is null`
    ),
    checkPrompts(lesson.prompts)
  ]
);

export const lessonTranslations = contentSchema.table(
  'lesson_translations',
  {
    lessonId: text('lesson_id')
      .notNull()
      .references(() => lessons.id, { onDelete: 'cascade' }),
    locale: text('locale', { enum: LOCALES }).notNull(),
    title: text('title').notNull(),
    summary: text('summary').notNull().default(''),
    body: text('body').notNull().default(''),
    prompts: jsonb('prompts').$type<ExercisePrompt[]>().notNull().default([])
  },
  (translation) => [
    primaryKey({ columns: [translation.lessonId, translation.locale] }),
    checkTranslationLocale(translation.locale),
    check('title must not be blank', isNotBlank(translation.title)),
    checkPrompts(translation.prompts)
  ]
);
