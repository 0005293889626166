import { addAlpha, COLORS, mixColors } from '../../drawing/colors';
import { formatPolyline, sampleCurve } from '../../drawing/geometry';
import { drawMoon, drawSailboat, formatWaveArea } from '../../drawing/landscape';
import { type Context, createVerticalGradient, drawGlow, drawTransformed, fillPath } from '../../drawing/shapes';
import { easeBetween, easeWindow, sampleSine } from '../motion';
import type { Animation } from '../scene';
import { CENTER_X, drawInset, FRAME_HEIGHT, FRAME_WIDTH, GROUND_Y } from '../stage';

import { createSeatedScene } from './seated';

const SWELL_CYCLE_SEC = 16;

const drawFloodWater = (context: Context, level: number, timeSec: number) => {
  const y = 800 - 290 * level;
  // Transparent at ground level, below which the static background takes over.
  const paint = createVerticalGradient(context, y, GROUND_Y, [addAlpha(COLORS.sky, 0.36), addAlpha(COLORS.sky, 0)]);
  fillPath(context, formatWaveArea(context, { y, amplitude: 10, wavelength: 330, phase: timeSec / 6 }), paint);
  fillPath(context, formatWaveArea(context, { y: y + 22, amplitude: 12, wavelength: 420, phase: -timeSec / 8 }), paint);
};

const drawBoatOnSwell = (context: Context, timeSec: number) => {
  const crestX = 1150 - (1580 * (timeSec % SWELL_CYCLE_SEC)) / SWELL_CYCLE_SEC;
  const getSurfaceY = (x: number) =>
    640 - 190 * Math.exp(-(((x - crestX) / 215) ** 2)) + 5 * sampleSine(x, 260, timeSec / 4);
  const surface = sampleCurve(90, (progress) => [progress * FRAME_WIDTH, getSurfaceY(progress * FRAME_WIDTH)]);
  const rotation = 0.4 * (getSurfaceY(CENTER_X + 50) - getSurfaceY(CENTER_X - 50));
  drawMoon(context, [500, 350], 30);
  drawTransformed(context, { origin: [CENTER_X, getSurfaceY(CENTER_X)], rotation, scale: 1.4 }, () =>
    drawSailboat(context, COLORS.coral)
  );
  ['#3FAE9F', '#2F8783', '#226168'].forEach((color, index) =>
    drawTransformed(context, { origin: [0, index * 58] }, () =>
      fillPath(context, `${formatPolyline(surface)} V${FRAME_HEIGHT} H0Z`, color)
    )
  );
};

const drawIceberg = (context: Context, timeSec: number) => {
  const visibility = easeBetween(timeSec, 3, 9);
  const water = formatWaveArea(context, { y: 420, amplitude: 5, wavelength: 190, phase: timeSec / 6 });
  drawMoon(context, [500, 330], 22);
  fillPath(context, water, '#1B4660');
  drawTransformed(context, { origin: [CENTER_X, 420 + 5 * sampleSine(timeSec, 7)] }, () => {
    fillPath(
      context,
      'M-84,0 L-168,84 L-142,206 L-30,330 L74,276 L164,150 L140,58 L86,0Z',
      mixColors('#204E69', '#86B8F5', visibility)
    );
    fillPath(
      context,
      'M22,0 L66,130 L-30,330 L74,276 L164,150 L140,58 L86,0Z',
      mixColors('#1D4963', '#6496D2', visibility)
    );
    fillPath(context, 'M-86,4 L-52,-66 L-30,-54 L4,-122 L54,-62 L88,4Z', COLORS.ink);
    fillPath(context, 'M4,-122 L54,-62 L88,4 H22 L26,-50Z', '#B5D0EA');
    drawGlow(context, [-6, 140], 130, COLORS.moon, 0.8 * easeBetween(timeSec, 7, 11));
    fillPath(
      context,
      'M-6,182 C-86,128 -40,80 -6,118 C28,80 74,128 -6,182Z',
      addAlpha(COLORS.coral, easeBetween(timeSec, 7, 11))
    );
  });
  fillPath(context, water, addAlpha('#2F8783', 0.2));
};

export const DIAGRAM_ANIMATIONS: Record<string, Animation> = {
  flooding: ({ timeSec }) => {
    const level = easeWindow(timeSec % 20, 0, 20, 8);
    return {
      ...createSeatedScene({ shoulderLift: 9 * level, smile: 0.4 - level, frown: -level, headNod: -0.3 * level }),
      drawInFront: (context) => drawFloodWater(context, level, timeSec)
    };
  },

  'riding-wave': ({ timeSec }) => ({
    layout: 'diagram',
    drawBehind: (context) => drawInset(context, () => drawBoatOnSwell(context, timeSec))
  }),

  iceberg: ({ timeSec }) => ({
    layout: 'diagram',
    drawBehind: (context) => drawInset(context, () => drawIceberg(context, timeSec))
  })
};
