import { sql, type SQLWrapper } from 'drizzle-orm';
import { check } from 'drizzle-orm/pg-core';
import { BREATH_PHASES, DEFAULT_LOCALE, LOCALES } from '@leeward/domain';

import { isOneOf, matchesPattern } from '../catalogue/constraints';

// PostgreSQL shows an editor the name of the violated constraint, so each name is a sentence of at most 63 bytes.

const FILE_NAME_STEM = '^[A-Za-z0-9][A-Za-z0-9._-]{0,90}';

export const TRANSLATED_LOCALES = LOCALES.filter((locale) => locale !== DEFAULT_LOCALE);

export const checkTranslationLocale = (locale: SQLWrapper) =>
  check(
    `the locale of a translation must be one of: ${TRANSLATED_LOCALES.join(', ')}`,
    isOneOf(locale, TRANSLATED_LOCALES)
  );

export const checkMediaKey = (mediaKey: SQLWrapper) =>
  check(
    'media_key must be an mp3, m4a or mp4 file name without spaces',
    matchesPattern(sql`lower(${mediaKey})`, `${FILE_NAME_STEM}[.](mp3|m4a|mp4)$`)
  );

export const checkCoverKey = (coverKey: SQLWrapper) =>
  check(
    'cover_key must be a webp, png or jpg file name without spaces',
    matchesPattern(sql`lower(${coverKey})`, `${FILE_NAME_STEM}[.](webp|png|jpe?g)$`)
  );

const hasOnlyValidEntries = (timeline: SQLWrapper, listName: string, entryFilter: string) => {
  const validEntriesPath = `$.${listName}[*] ? (@.startSec >= 0 && @.endSec >= @.startSec && ${entryFilter})`;
  const allEntries = sql`coalesce(${timeline} -> ${sql.raw(`'${listName}'`)}, '[]')`;
  return sql`jsonb_path_query_array(${timeline}, ${sql.raw(`'${validEntriesPath}'`)}) = ${allEntries}`;
};

export const checkTimeline = (timeline: SQLWrapper) => [
  check('timeline must be a JSON object', sql`jsonb_typeof(${timeline}) = 'object'`),
  check(
    'timeline captions each need startSec, a later endSec and text',
    hasOnlyValidEntries(timeline, 'captions', '@.text.type() == "string"')
  ),
  check(
    'timeline steps each need startSec, a later endSec and title',
    hasOnlyValidEntries(timeline, 'steps', '@.title.type() == "string"')
  ),
  check(
    'timeline breathCues need startSec, a later endSec and a phase',
    hasOnlyValidEntries(timeline, 'breathCues', `@.phase like_regex "^(${BREATH_PHASES.join('|')})$"`)
  )
];
