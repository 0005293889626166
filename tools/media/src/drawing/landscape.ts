import type { Random } from '../random';

import { addAlpha, COLORS } from './colors';
import { formatPolyline, FULL_TURN, type Point, sampleCurve } from './geometry';
import { type Context, drawGlow, fillCircle, fillPath } from './shapes';

type Wave = { y: number; amplitude: number; wavelength: number; phase: number };

export const drawStars = (context: Context, random: Random, starCount: number, maximumY: number) => {
  for (let index = 0; index < starCount; index++) {
    const center: Point = [random.nextFloat(0, context.canvas.width), random.nextFloat(0, maximumY)];
    fillCircle(context, center, random.nextFloat(0.7, 1.8), addAlpha(COLORS.ink, random.nextFloat(0.2, 0.7)));
  }
};

export const drawMoon = (context: Context, center: Point, radius: number) => {
  drawGlow(context, center, radius * 3.6, COLORS.lamp, 0.6);
  fillCircle(context, center, radius, COLORS.moon);
};

/** The area below a sine curve across the canvas: a hill or a swell. `phase` is in cycles. */
export const formatWaveArea = (context: Context, { y, amplitude, wavelength, phase }: Wave) => {
  const { width } = context.canvas;
  const crest = sampleCurve(60, (progress) => [
    progress * width,
    y + amplitude * Math.sin(FULL_TURN * ((progress * width) / wavelength + phase))
  ]);
  return `${formatPolyline(crest)} v${2 * width} H0Z`;
};

/** The origin is the middle of the waterline; the boat is 100 units tall. */
export const drawSailboat = (context: Context, hullColor: string) => {
  fillPath(context, 'M2,-100 Q36,-62 42,-19 H2Z', COLORS.moon);
  fillPath(context, 'M-3,-84 Q-16,-50 -36,-19 H-3Z', COLORS.lamp);
  fillPath(context, 'M-46,-14 H48 Q40,6 24,6 H-26 Q-40,6 -46,-14Z', hullColor);
};
