import { addAlpha } from '../drawing/colors';
import { formatCircle, movePoint, type Point } from '../drawing/geometry';
import { drawMoon } from '../drawing/landscape';
import { type Context, fillCircle, strokePath } from '../drawing/shapes';

import { drawRandomTerrain } from './backdrops';
import { type DrawCover, drawHill } from './scenery';

type DrawRing = (context: Context, center: Point, radius: number, color: string, alpha: number) => void;

const RING_STYLES: DrawRing[] = [
  (context, center, radius, color) => fillCircle(context, center, radius, addAlpha(color, 0.2)),
  (context, center, radius, color, alpha) =>
    strokePath(context, formatCircle(center, radius), addAlpha(color, alpha), 10),
  (context, center, radius, color, alpha) => {
    for (let bearing = 0; bearing < 360; bearing += 20) {
      fillCircle(context, movePoint(center, bearing, radius), 4 + radius / 30, addAlpha(color, alpha));
    }
  }
];

/** A moon inside widening rings. */
export const drawBreathingCover: DrawCover = (cover) => {
  const { context, random, palette } = cover;
  const center: Point = [random.nextFloat(165, 315), random.nextFloat(160, 235)];
  const radius = random.nextFloat(42, 62);
  const spacing = random.nextFloat(32, 44);
  const drawRing = random.pickItem(RING_STYLES);
  for (const index of [3, 2, 1]) drawRing(context, center, radius + index * spacing, palette.accent, 1 - 0.26 * index);
  drawMoon(context, center, radius);
  drawRandomTerrain(cover, center[0]);
  drawHill(cover, 432, 1);
};
