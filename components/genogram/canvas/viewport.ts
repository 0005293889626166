import type { Point, Rectangle, Size } from '@leeward/domain';

/** Maps a diagram point to the view: `point * scale + (x, y)`. */
export type Viewport = Point & { scale: number };

const MAX_FIT_SCALE = 1.2;
const FIT_PADDING = 8;
const MIN_VISIBLE_LENGTH = 80;

export const getCenteredViewport = (point: Point, scale: number, view: Size): Viewport => ({
  x: view.width / 2 - point.x * scale,
  y: view.height / 2 - point.y * scale,
  scale
});

export const getFittedViewport = (bounds: Rectangle, view: Size): Viewport => {
  const getScale = (side: keyof Size) => Math.max(view[side] - 2 * FIT_PADDING, 1) / bounds[side];
  const center = { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 };
  return getCenteredViewport(center, Math.min(MAX_FIT_SCALE, getScale('width'), getScale('height')), view);
};

/** Returns `viewport` moved by the shortest distance that brings `area` into the view. */
export const getRevealingViewport = ({ x, y, scale }: Viewport, area: Rectangle, view: Size): Viewport => ({
  x: Math.max(FIT_PADDING - area.x * scale, Math.min(x, view.width - FIT_PADDING - (area.x + area.width) * scale)),
  y: Math.max(FIT_PADDING - area.y * scale, Math.min(y, view.height - FIT_PADDING - (area.y + area.height) * scale)),
  scale
});

/** Returns the ranges of a viewport's x and y in which part of the diagram stays visible. */
export const getPanLimits = (bounds: Rectangle, scale: number, view: Size): Record<keyof Point, [number, number]> => {
  'worklet';
  return {
    x: [MIN_VISIBLE_LENGTH - (bounds.x + bounds.width) * scale, view.width - MIN_VISIBLE_LENGTH - bounds.x * scale],
    y: [MIN_VISIBLE_LENGTH - (bounds.y + bounds.height) * scale, view.height - MIN_VISIBLE_LENGTH - bounds.y * scale]
  };
};
