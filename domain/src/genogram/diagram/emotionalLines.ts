import { getOrThrow } from '../../collections';
import type { Genogram, GenogramPerson } from '../genogram';
import { getExtent, type Point, type Rectangle } from '../geometry';
import { EMOTIONAL_KINDS } from '../kinship';
import { PERSON_TOP } from '../metrics';

import { createEmotionalPolylines, type Curve, type DiagramLine, sampleCurve } from './notation';

type Obstacle = Rectangle & { personId?: string };

const BENDS = [0, 32, -32, 64, -64, 84, -84];
const SEARCH_MARGIN = 180;
const SAMPLE_STEP = 20;
const PERSON_OBSTACLE = { x: -34, y: PERSON_TOP, width: 68, height: 102 };
const SLASH_OBSTACLE = { x: -16, y: -16, width: 32, height: 32 };

const createObstacle = ({ x, y, width, height }: Rectangle, centre: Point, personId?: string): Obstacle => ({
  x: centre.x + x,
  y: centre.y + y,
  width,
  height,
  personId
});

const containsPoint = ({ x, y, width, height }: Rectangle, point: Point): boolean =>
  point.x > x && point.x < x + width && point.y > y && point.y < y + height;

/** Returns the flattest curve that avoids the obstacles, or else the one that hits the fewest. */
const routeCurve = (from: GenogramPerson, to: GenogramPerson, allObstacles: Obstacle[]): Curve => {
  const [start, end] = from.x <= to.x ? [from, to] : [to, from];
  const extentY = getExtent([start.y, end.y]);
  const obstacles = allObstacles.filter(
    ({ x, y, personId }) =>
      x > start.x - SEARCH_MARGIN &&
      x < end.x + SEARCH_MARGIN &&
      y > extentY.start - SEARCH_MARGIN &&
      y < extentY.end + SEARCH_MARGIN &&
      personId !== start.id &&
      personId !== end.id
  );
  // A straight vertical line would cover the line from a parent to their child.
  const bends = end.x - start.x < PERSON_OBSTACLE.width / 2 ? BENDS.slice(1) : BENDS;

  let best = { bend: 0, collisionCount: Infinity };
  for (const bend of bends) {
    const points = sampleCurve({ start, end, bend }, SAMPLE_STEP);
    const collisionCount = obstacles.filter((obstacle) =>
      points.some((point) => containsPoint(obstacle, point))
    ).length;
    if (collisionCount < best.collisionCount) best = { bend, collisionCount };
    if (collisionCount === 0) break;
  }
  return { start, end, bend: best.bend };
};

/**
 * The lines run from centre to centre, and the symbols are drawn over their ends. They curve around other people,
 * where they would read as two relations, and around the slashes of a separation, which they would hide.
 */
export const createEmotionalLines = (
  { people, relations, personById }: Genogram,
  slashCentres: Point[]
): DiagramLine[] => {
  const obstacles = [
    ...people.map((person) => createObstacle(PERSON_OBSTACLE, person, person.id)),
    ...slashCentres.map((centre) => createObstacle(SLASH_OBSTACLE, centre))
  ];
  return EMOTIONAL_KINDS.flatMap((style) =>
    relations
      .filter(({ kind }) => kind === style)
      .map(({ fromId, toId }) => {
        const curve = routeCurve(getOrThrow(personById, fromId), getOrThrow(personById, toId), obstacles);
        return { style, personIds: [fromId, toId], polylines: createEmotionalPolylines(style, curve) };
      })
  );
};
