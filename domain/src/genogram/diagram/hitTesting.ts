import { getExtent, type Point, type Rectangle } from '../geometry';
import { COLUMN_WIDTH, PERSON_BOTTOM, PERSON_TOP } from '../metrics';

import type { DiagramLine } from './notation';

/** Returns the target nearest to `point` within `radius`. It is a worklet because gestures call it on the UI thread. */
export const findNearestTarget = <Target extends Point>(
  targets: Target[],
  point: Point,
  radius: number
): Target | undefined => {
  'worklet';
  let nearestTarget: Target | undefined;
  let nearestDistance = radius;
  for (const target of targets) {
    const distance = Math.hypot(target.x - point.x, target.y - point.y);
    if (distance > nearestDistance) continue;
    nearestTarget = target;
    nearestDistance = distance;
  }
  return nearestTarget;
};

/** Returns the rectangle around `lines` and the people at `positions`, with their labels. `positions` is not empty. */
export const getDiagramBounds = (positions: Point[], lines: DiagramLine[] = []): Rectangle => {
  const extentX = getExtent(positions.flatMap(({ x }) => [x - COLUMN_WIDTH / 2, x + COLUMN_WIDTH / 2]));
  const extentY = getExtent(positions.flatMap(({ y }) => [y + PERSON_TOP, y + PERSON_BOTTOM]));
  for (const { x, y } of lines.flatMap(({ polylines }) => polylines.flat())) {
    extentX.start = Math.min(extentX.start, x);
    extentX.end = Math.max(extentX.end, x);
    extentY.start = Math.min(extentY.start, y);
    extentY.end = Math.max(extentY.end, y);
  }
  return {
    x: extentX.start,
    y: extentY.start,
    width: extentX.end - extentX.start,
    height: extentY.end - extentY.start
  };
};
