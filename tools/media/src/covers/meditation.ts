import { addAlpha, COLORS, mixColors } from '../drawing/colors';
import type { Point } from '../drawing/geometry';
import {
  createVerticalGradient,
  drawGlow,
  drawTransformed,
  fillEllipse,
  fillPath,
  strokePath
} from '../drawing/shapes';

import { drawSideMoon } from './backdrops';
import { type DrawCover, drawHill, drawMountains, drawReeds, drawWater } from './scenery';

const drawWaterLily: DrawCover = ({ context, random, palette }) => {
  const pairCount = random.nextInteger(2, 3);
  const width = random.nextFloat(46, 64);
  const petal = `M0,0 C${-width},-30 ${-0.7 * width},-96 0,-138 C${0.7 * width},-96 ${width},-30 0,0Z`;
  drawGlow(context, [0, -50], 190, palette.accent, 0.4);
  for (let index = pairCount; index >= 0; index--) {
    const color = mixColors('#FFF4E2', mixColors(palette.accent, palette.horizon, 0.3), index / pairCount);
    for (const side of [-1, 1]) {
      drawTransformed(context, { rotation: (side * 72 * index) / pairCount }, () => fillPath(context, petal, color));
    }
  }
};

const drawLantern: DrawCover = ({ context }) => {
  drawGlow(context, [0, -60], 210, COLORS.lamp, 0.7);
  fillPath(
    context,
    'M-52,-4 L-64,-138 Q0,-152 64,-138 L52,-4Z',
    createVerticalGradient(context, -145, 0, ['#EE9C5F', COLORS.moon])
  );
  fillPath(context, 'M0,-18 C-30,-18 -20,-56 0,-82 C20,-56 30,-18 0,-18Z', '#FFFBF0');
  strokePath(context, 'M-66,-2 H66', '#6B4035', 14);
};

const drawPaperBoat: DrawCover = ({ context, palette }) => {
  fillPath(context, 'M0,-150 L-70,-30 H0Z', '#FFF4E2');
  fillPath(context, 'M0,-150 L70,-30 H0Z', COLORS.moon);
  fillPath(context, 'M-130,-76 L0,-40 L130,-76 L76,0 H-76Z', mixColors(palette.accent, palette.horizon, 0.25));
  fillPath(context, 'M-130,-76 L0,-40 L76,0 H-76Z', palette.accent);
};

/** Something afloat on a still lake: a water lily, a lantern or a paper boat. */
export const drawMeditationCover: DrawCover = (cover) => {
  const { context, random, palette } = cover;
  const drawSubject = random.pickItem([drawWaterLily, drawLantern, drawPaperBoat]);
  const side = random.pickItem([-1, 1]);
  const horizonY = random.nextFloat(265, 305);
  const moonX = drawSideMoon(cover, side);
  random.pickItem([drawHill, drawMountains])(cover, horizonY - 20, 0.55);
  drawWater(cover, horizonY, moonX);
  const origin: Point = [240 - side * random.nextFloat(0, 65), random.nextFloat(385, 415)];
  drawTransformed(context, { origin, scale: random.nextFloat(0.95, 1.25) }, () => {
    for (const radius of [190, 135]) fillEllipse(context, [0, 0], radius, radius / 6, addAlpha(palette.accent, 0.14));
    drawSubject(cover);
  });
  if (random.nextUnit() < 0.5) drawReeds(cover, 240 + side * 195);
};
