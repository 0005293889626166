import { type Pattern, PATTERNS } from '../map/dimensions';
import { normalizeSearchText } from '../text';
import { collapseWhitespace } from '../text/collapseWhitespace';

import type { GenogramPerson } from './genogram';

/** A stress pattern or a trait, with the people who have it. `key` is unique and independent of spelling. */
export type GenogramHighlight = { key: string; personIds: Set<string> } & (
  { type: 'pattern'; pattern: Pattern } | { type: 'trait'; trait: string }
);

const TRAIT_SEPARATOR = /[,;\n،、，；]/;

/** Lists the stress patterns in use, then the traits from most to least frequent. */
export const listHighlights = (people: GenogramPerson[]): GenogramHighlight[] => {
  const patternHighlights = PATTERNS.map((pattern): GenogramHighlight => {
    const personIds = people.filter(({ stressPattern }) => stressPattern === pattern).map(({ id }) => id);
    return { key: `pattern:${pattern}`, type: 'pattern', pattern, personIds: new Set(personIds) };
  });

  const traitHighlightByKey = new Map<string, GenogramHighlight>();
  for (const { id, traits } of people) {
    for (const trait of traits) {
      const key = `trait:${normalizeSearchText(trait)}`;
      const highlight = traitHighlightByKey.get(key) ?? { key, type: 'trait', trait, personIds: new Set() };
      highlight.personIds.add(id);
      traitHighlightByKey.set(key, highlight);
    }
  }
  const traitHighlights = [...traitHighlightByKey.values()].sort(
    (left, right) => right.personIds.size - left.personIds.size || (left.key < right.key ? -1 : 1)
  );
  return [...patternHighlights.filter(({ personIds }) => personIds.size > 0), ...traitHighlights];
};

/** Splits `text` at commas, semicolons and line breaks. Omits blank entries and other spellings of an earlier one. */
export const parseTraits = (text: string): string[] => {
  const traitByKey = new Map<string, string>();
  for (const entry of text.split(TRAIT_SEPARATOR)) {
    const key = normalizeSearchText(entry);
    if (key !== '' && !traitByKey.has(key)) traitByKey.set(key, collapseWhitespace(entry));
  }
  return [...traitByKey.values()];
};
