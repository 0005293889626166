import { GRID_SIZE, ROW_HEIGHT } from './metrics';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Rectangle = Point & Size;
export type Interval = { start: number; end: number };

export const getDistance = (from: Point, to: Point): number => Math.hypot(to.x - from.x, to.y - from.y);

export const getExtent = (values: number[]): Interval => ({ start: Math.min(...values), end: Math.max(...values) });

export const getMidpoint = ({ start, end }: Interval): number => (start + end) / 2;

// Adding 0 converts -0, which JSON does not preserve, to 0.
export const snapToGrid = (value: number, gridSize: number = GRID_SIZE): number =>
  Math.round(value / gridSize) * gridSize + 0;

/** Snaps a dragged position to the grid, and to a generation's row if one is near. */
export const snapPosition = ({ x, y }: Point): Point => {
  const rowY = snapToGrid(y, ROW_HEIGHT);
  return { x: snapToGrid(x), y: Math.abs(y - rowY) <= 2 * GRID_SIZE ? rowY : snapToGrid(y) };
};
