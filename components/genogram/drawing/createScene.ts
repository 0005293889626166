import { COLORS } from '@/constants/tokens';
import { i18n } from '@/locales/i18n';
import { COLUMN_WIDTH, type DiagramLine, type GenogramPerson, PERSON_TOP, SYMBOL_RADIUS } from '@leeward/domain';

import { createHaloShapes, createLineShape, createSymbolShapes } from './shapes';
import type { Label, Scene, Shape, TextRun } from './types';

const DIMMED_OPACITY = 0.35;
const CASING_WIDTH = 9;
const NAME_TOP = SYMBOL_RADIUS + 6;
const YEAR_GAP = 8;

const NAME_STYLE = { fontSize: 16, lineHeight: 18, maxWidth: COLUMN_WIDTH - 6, maxLineCount: 2 };
const DETAIL_STYLE = { fontSize: 13, lineHeight: 16, maxWidth: COLUMN_WIDTH - 6, maxLineCount: 1 };

/** As is conventional, the year of birth is above the symbol on the left, and the year of death on the right. */
const createYearLabels = ({ x, y, birthYear, deathYear }: GenogramPerson): Label[] => {
  const createLabels = (year: number | null, labelX: number, align: Label['align']): Label[] =>
    year ? [{ x: labelX, y: y + PERSON_TOP, align, runs: [{ ...DETAIL_STYLE, text: `${year}`, color: 'mist' }] }] : [];
  return [...createLabels(birthYear, x - YEAR_GAP, 'right'), ...createLabels(deathYear, x + YEAR_GAP, 'left')];
};

const createNameLabel = ({ x, y, name, stressPattern }: GenogramPerson, isDimmed: boolean): Label => {
  const runs: TextRun[] = [{ ...NAME_STYLE, text: name.trim() || '?', color: isDimmed ? 'mist' : 'ink' }];
  if (stressPattern) {
    runs.push({ ...DETAIL_STYLE, text: i18n.t(`patterns.${stressPattern}`), color: isDimmed ? 'mist' : stressPattern });
  }
  return { x, y: y + NAME_TOP, align: 'center', runs };
};

/** With `highlightedIds`, those people get a halo, and the others and their lines are dimmed. */
export const createScene = (people: GenogramPerson[], lines: DiagramLine[], highlightedIds?: Set<string>): Scene => {
  const isDimmed = (personId: string) => highlightedIds !== undefined && !highlightedIds.has(personId);

  const createLineShapes = ({ style, polylines, personIds }: DiagramLine): Shape[] => {
    const opacity = personIds.filter((id) => !isDimmed(id)).length >= 2 ? 1 : DIMMED_OPACITY;
    const shape = createLineShape(style, polylines, opacity);
    // The casing cuts a gap in the lines of other families, so that a crossing does not read as a junction.
    return style === 'birth' ? [{ path: shape.path, stroke: COLORS.night, strokeWidth: CASING_WIDTH }, shape] : [shape];
  };

  return {
    lines: lines.flatMap(createLineShapes),
    labels: people.flatMap((person) => [...createYearLabels(person), createNameLabel(person, isDimmed(person.id))]),
    symbols: people.flatMap((person) => [
      ...(highlightedIds?.has(person.id) ? createHaloShapes(person, person) : []),
      ...createSymbolShapes(person, person, isDimmed(person.id) ? DIMMED_OPACITY : 1)
    ])
  };
};
