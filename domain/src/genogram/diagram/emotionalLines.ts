import { getOrThrow } from '../collections';
import type { Genogram, GenogramPerson } from '../genogram';
import { getExtent, type Point } from '../geometry';
import { EMOTIONAL_KINDS } from '../kinship';
import { PERSON_TOP, SYMBOL_RADIUS } from '../metrics';
import { createEmotionalPolylines, type Curve, type DiagramLine, sampleCurve } from './notation';

const BENDS = [0, 32, -32, 64, -64, 84, -84];
const SEARCH_MARGIN = 140;
const SAMPLE_COUNT = 24;
const OBSTACLE_HALF_WIDTH = SYMBOL_RADIUS + 12;
const OBSTACLE_BOTTOM = SYMBOL_RADIUS + 36;

const isInsideObstacle = (point: Point, { x, y }: GenogramPerson): boolean =>
  Math.abs(point.x - x) < OBSTACLE_HALF_WIDTH && point.y > y + PERSON_TOP && point.y < y + OBSTACLE_BOTTOM;

/** A line through a third person would read as two relations, so this returns the flattest curve that avoids them. */
const routeCurve = (people: GenogramPerson[], from: GenogramPerson, to: GenogramPerson): Curve => {
  const [start, end] = from.x <= to.x ? [from, to] : [to, from];
  const extentY = getExtent([start.y, end.y]);
  const obstacles = people.filter(
    (person) =>
      person !== start &&
      person !== end &&
      person.x > start.x - SEARCH_MARGIN &&
      person.x < end.x + SEARCH_MARGIN &&
      person.y > extentY.start - SEARCH_MARGIN &&
      person.y < extentY.end + SEARCH_MARGIN
  );
  // A straight vertical line would cover the line from a parent to their child.
  const bends = end.x - start.x < SYMBOL_RADIUS ? BENDS.slice(1) : BENDS;

  let best = { bend: 0, collisionCount: Infinity };
  for (const bend of bends) {
    const points = sampleCurve({ start, end, bend }, SAMPLE_COUNT);
    const collisionCount = obstacles.filter((person) => points.some((point) => isInsideObstacle(point, person))).length;
    if (collisionCount < best.collisionCount) best = { bend, collisionCount };
    if (collisionCount === 0) break;
  }
  return { start, end, bend: best.bend };
};

/** The lines run from centre to centre. The symbols are drawn over their ends. */
export const createEmotionalLines = ({ people, relations, personById }: Genogram): DiagramLine[] =>
  EMOTIONAL_KINDS.flatMap((style) =>
    relations
      .filter(({ kind }) => kind === style)
      .map(({ fromId, toId }) => {
        const curve = routeCurve(people, getOrThrow(personById, fromId), getOrThrow(personById, toId));
        return { style, personIds: [fromId, toId], polylines: createEmotionalPolylines(style, curve) };
      })
  );
