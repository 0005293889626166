import type { Genogram } from '../genogram';
import type { Point } from '../geometry';
import type { RelativeRole } from '../kinship';
import { COLUMN_WIDTH, PERSON_BOTTOM, PERSON_TOP, ROW_HEIGHT } from '../metrics';

const OFFSET_BY_ROLE: Record<RelativeRole, Point> = {
  parent: { x: -COLUMN_WIDTH / 2, y: -ROW_HEIGHT },
  partner: { x: 0, y: 0 },
  sibling: { x: 0, y: 0 },
  child: { x: 0, y: ROW_HEIGHT }
};

/** Returns the position nearest to `target`, in the same row, where a person overlaps nobody. */
export const findFreePosition = ({ people }: Genogram, target: Point): Point => {
  const peopleInRow = people.filter(({ y }) => Math.abs(y - target.y) < PERSON_BOTTOM - PERSON_TOP);
  const isFree = (x: number) => peopleInRow.every((person) => Math.abs(person.x - x) >= COLUMN_WIDTH);
  for (let distance = 0; ; distance += COLUMN_WIDTH / 4) {
    const x = [target.x + distance, target.x - distance].find(isFree);
    if (x !== undefined) return { x, y: target.y };
  }
};

/** Returns a position for a new relative of the person or couple at `anchor`, without moving anybody. */
export const placeRelative = (genogram: Genogram, anchor: Point, role: RelativeRole): Point =>
  findFreePosition(genogram, { x: anchor.x + OFFSET_BY_ROLE[role].x, y: anchor.y + OFFSET_BY_ROLE[role].y });
