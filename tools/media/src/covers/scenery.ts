import { addAlpha, COLORS, mixColors } from '../drawing/colors';
import { formatCircle, formatPolyline, type Point } from '../drawing/geometry';
import { drawStars, formatWaveArea } from '../drawing/landscape';
import {
  type Context,
  createVerticalGradient,
  drawGlow,
  drawTransformed,
  fillPath,
  fillRoundedRect,
  strokePath
} from '../drawing/shapes';
import type { Random } from '../random';

import type { Palette } from './palettes';

export const COVER_SIZE = 480;

export type Cover = { context: Context; random: Random; palette: Palette };
export type DrawCover = (cover: Cover) => void;
/** The picture of one particular item. */
export type CoverDesign = { palette: Palette; draw: DrawCover };

/** Colour of land at `nearness`, from 0 (horizon) to 1 (foreground). */
export const getLandColor = ({ palette }: Cover, nearness: number) =>
  mixColors(palette.horizon, COLORS.night, 0.28 + 0.6 * nearness);

export const drawSky = ({ context, random, palette }: Cover) => {
  const gradient = createVerticalGradient(context, 0, 330, [
    mixColors(palette.horizon, COLORS.night, 0.8),
    palette.horizon
  ]);
  fillRoundedRect(context, [0, 0, COVER_SIZE, COVER_SIZE], 0, gradient);
  drawStars(context, random, 34, 250);
};

export const drawCrescent = (context: Context, center: Point, radius: number) => {
  drawGlow(context, center, radius * 3, COLORS.lamp, 0.3);
  drawTransformed(context, { origin: center, rotation: -28, scale: radius / 40 }, () =>
    fillPath(context, 'M10,-39 A40,40 0 1 0 10,39 A43,43 0 0 1 10,-39Z', COLORS.moon)
  );
};

export const drawHill = (cover: Cover, y: number, nearness: number) => {
  const { context, random } = cover;
  const wave = {
    y,
    amplitude: random.nextFloat(10, 20),
    wavelength: random.nextFloat(420, 720),
    phase: random.nextUnit()
  };
  fillPath(context, formatWaveArea(context, wave), getLandColor(cover, nearness));
};

export const drawMountains = (cover: Cover, y: number, nearness: number) => {
  const { context, random } = cover;
  const offset = random.nextFloat(-190, -30);
  const ridge = Array.from({ length: 10 }, (_, index): Point => [
    offset + index * 82 + random.nextFloat(-18, 18),
    y - (index % 2 === 0 ? random.nextFloat(0, 22) : random.nextFloat(48, 92))
  ]);
  fillPath(context, `${formatPolyline(ridge)} V${COVER_SIZE} H0Z`, getLandColor(cover, nearness));
};

/** Still water from `y` down, with a light's reflection at `reflectionX`. */
export const drawWater = (cover: Cover, y: number, reflectionX: number) => {
  const { context, random } = cover;
  const gradient = createVerticalGradient(context, y, COVER_SIZE, [
    getLandColor(cover, 0.25),
    getLandColor(cover, 0.85)
  ]);
  fillRoundedRect(context, [0, y, COVER_SIZE, COVER_SIZE], 0, gradient);
  for (let index = 0; index < 5; index++) {
    const width = random.nextFloat(70, 110) - 14 * index;
    const left = reflectionX - width / 2 + random.nextFloat(-8, 8);
    strokePath(context, `M${left},${y + 14 + 18 * index} h${width}`, addAlpha(COLORS.moon, 0.55 - 0.1 * index), 5);
  }
};

export const drawPine = (context: Context, origin: Point, scale: number, color: string, rotation = 0) =>
  drawTransformed(context, { origin, scale, rotation }, () =>
    fillPath(context, 'M0,-100 L17,-66 H9 L25,-38 H14 L32,-10 H4 V14 H-4 V-10 H-32 L-14,-38 H-25 L-9,-66 H-17Z', color)
  );

export const drawReeds = ({ context, random }: Cover, centerX: number) => {
  for (let index = -3; index <= 3; index++) {
    const tip: Point = [centerX + index * 17 + random.nextFloat(-8, 8), random.nextFloat(290, 380)];
    strokePath(context, `M${centerX + index * 7},490 Q${centerX + index * 9},400 ${tip}`, COLORS.night, 4);
    strokePath(context, `M${tip} l${index * 2},-22`, COLORS.night, index % 2 === 0 ? 10 : 3);
  }
};

export const drawCloud = (context: Context, origin: Point, scale: number, color: string) =>
  drawTransformed(context, { origin, scale }, () => {
    const puffs = [
      formatCircle([-78, -30], 30),
      formatCircle([-24, -56], 52),
      formatCircle([36, -44], 40),
      formatCircle([80, -26], 26)
    ];
    fillPath(context, `${puffs.join('')}M-78,-30 H80 V0 H-78Z`, color);
  });
