import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';

import { addAlpha } from './colors';
import { convertToRadians, FULL_TURN, type Point } from './geometry';

export type Context = SKRSContext2D;
type Paint = Context['fillStyle'];
type Transform = { origin?: Point; rotation?: number; scale?: number; isMirrored?: boolean };

/** Runs `draw` in a local coordinate system. `rotation` is in degrees, clockwise. */
export const drawTransformed = (context: Context, transform: Transform, draw: () => void) => {
  const { origin = [0, 0], rotation = 0, scale = 1, isMirrored = false } = transform;
  context.save();
  context.translate(...origin);
  context.rotate(convertToRadians(rotation));
  context.scale(isMirrored ? -scale : scale, scale);
  draw();
  context.restore();
};

/** `path` is SVG path data, here and below. */
export const drawClipped = (context: Context, path: string, draw: () => void) => {
  context.save();
  context.clip(new Path2D(path));
  draw();
  context.restore();
};

export const fillPath = (context: Context, path: string, paint: Paint) => {
  context.fillStyle = paint;
  context.fill(new Path2D(path));
};

export const strokePath = (context: Context, path: string, paint: Paint, width: number) => {
  context.strokeStyle = paint;
  context.lineWidth = width;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.stroke(new Path2D(path));
};

export const fillEllipse = (context: Context, center: Point, radiusX: number, radiusY: number, paint: Paint) => {
  context.fillStyle = paint;
  context.beginPath();
  context.ellipse(...center, radiusX, radiusY, 0, 0, FULL_TURN);
  context.fill();
};

export const fillCircle = (context: Context, center: Point, radius: number, paint: Paint) =>
  fillEllipse(context, center, radius, radius, paint);

export const fillRoundedRect = (
  context: Context,
  rect: readonly [x: number, y: number, width: number, height: number],
  radius: number,
  paint: Paint
) => {
  context.fillStyle = paint;
  context.beginPath();
  context.roundRect(...rect, radius);
  context.fill();
};

export const createVerticalGradient = (context: Context, top: number, bottom: number, colors: string[]) => {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
};

export const drawGlow = (context: Context, center: Point, radius: number, color: string, alpha: number) => {
  const gradient = context.createRadialGradient(...center, 0, ...center, radius);
  for (const offset of [0, 0.25, 0.5, 0.75, 1]) {
    gradient.addColorStop(offset, addAlpha(color, alpha * (1 - offset) ** 1.6));
  }
  fillCircle(context, center, radius, gradient);
};
