import { addAlpha, COLORS, mixColors } from '../drawing/colors';
import { formatSpline, movePoint, type Point } from '../drawing/geometry';
import { drawClipped, drawGlow, drawTransformed, fillCircle, fillPath, strokePath } from '../drawing/shapes';

import { drawRandomTerrain, drawSideMoon } from './backdrops';
import { type DrawCover, drawHill, drawPine, drawReeds, getLandColor } from './scenery';

const drawCairn: DrawCover = ({ context, random, palette }) => {
  const stoneCount = random.nextInteger(4, 5);
  let y = 0;
  for (let index = 0; index < stoneCount; index++) {
    const position = index / (stoneCount - 1);
    const radiusX = (112 - 70 * position) * random.nextFloat(0.85, 1.12);
    const radiusY = (145 / stoneCount) * (1 - 0.3 * position) * random.nextFloat(0.85, 1.1);
    const outline = Array.from({ length: 8 }, (_, cornerIndex): Point => {
      const [unitX, unitY] = movePoint([0, 0], 22.5 + 45 * cornerIndex, random.nextFloat(1, 1.16));
      return [unitX * radiusX, unitY * radiusY];
    });
    const color =
      index === stoneCount - 1 ? COLORS.moon : mixColors(palette.horizon, palette.accent, 0.3 + 0.9 * position);
    drawTransformed(
      context,
      { origin: [random.nextFloat(-11, 11), y - radiusY], rotation: random.nextFloat(-6, 6) },
      () => fillPath(context, formatSpline(outline), color)
    );
    y -= 1.93 * radiusY;
  }
};

const drawRootedTree: DrawCover = ({ context, random, palette }) => {
  for (let bearing = -100; bearing <= 100; bearing += 40) {
    const color = mixColors(palette.horizon, palette.accent, random.nextFloat(0.45, 0.85));
    fillCircle(context, movePoint([0, -185], bearing, 72), random.nextFloat(44, 58), color);
  }
  fillCircle(context, [0, -190], 66, mixColors(palette.horizon, palette.accent, 0.3));
  fillPath(context, 'M-22,-12 Q-6,-50 -5,-190 H5 Q6,-50 22,-12Z', COLORS.moon);
  strokePath(context, 'M0,-110 Q-14,-150 -62,-178 M0,-130 Q18,-172 56,-198 M0,-170 Q2,-210 -14,-238', COLORS.moon, 9);
  strokePath(
    context,
    'M-14,-16 Q-34,4 -78,4 M14,-16 Q38,6 82,2 M-5,-14 Q-12,10 -34,22 M5,-14 Q10,10 30,22',
    COLORS.moon,
    7
  );
};

const drawLighthouse: DrawCover = (cover) => {
  const { context, palette } = cover;
  const tower = 'M-48,-20 L-28,-218 H28 L48,-20Z';
  fillPath(context, 'M0,-242 L-420,-310 V-174Z M0,-242 L420,-310 V-174Z', addAlpha(COLORS.moon, 0.2));
  fillPath(context, tower, COLORS.moon);
  drawClipped(context, tower, () => strokePath(context, 'M-60,-70 l120,-26 M-60,-148 l120,-26', palette.horizon, 34));
  drawGlow(context, [0, -242], 110, COLORS.lamp, 0.9);
  fillPath(context, 'M-20,-218 v-44 h40 v44Z', '#FFF4E2');
  fillPath(context, 'M-32,-260 L0,-292 L32,-260Z M-38,-224 h76 v11 h-76Z', palette.accent);
  fillPath(context, 'M-150,50 Q-110,-20 -60,-28 H56 Q120,-14 150,50Z', getLandColor(cover, 1));
};

/** Something that stands firm: balanced stones, a rooted tree or a lighthouse. */
export const drawRegulationCover: DrawCover = (cover) => {
  const { context, random } = cover;
  const drawSubject = random.pickItem([drawCairn, drawRootedTree, drawLighthouse]);
  const side = random.pickItem([-1, 1]);
  drawRandomTerrain(cover, drawSideMoon(cover, side));
  drawHill(cover, 408, 0.9);
  const origin: Point = [240 - side * random.nextFloat(35, 80), 444];
  drawTransformed(context, { origin, scale: random.nextFloat(0.92, 1.1) }, () => drawSubject(cover));
  if (random.nextUnit() < 0.5) drawReeds(cover, 240 + side * 170);
  else drawPine(context, [240 + side * 175, 440], 1.6, COLORS.night);
};
