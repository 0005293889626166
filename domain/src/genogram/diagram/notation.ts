import type { Gender, ParentType, PartnershipStatus } from '../../sync';
import { getDistance, type Point } from '../geometry';
import type { EmotionalKind } from '../kinship';
import { SYMBOL_RADIUS } from '../metrics';

export type Polyline = Point[];
export type LineStyle = 'couple' | ParentType | EmotionalKind;
export type DiagramLine = { style: LineStyle; personIds: string[]; polylines: Polyline[] };

/** An arch from `start` to `end` whose midpoint is `bend` units beside the straight line. */
export type Curve = { start: Point; end: Point; bend: number };

const DIAMOND_SCALE = 1.18;
const SQUARE_SCALE = 0.92;
const SLASH_OFFSETS: Record<PartnershipStatus, number[]> = { together: [], separated: [0], divorced: [-3.5, 3.5] };
const ZIGZAG_STEP = 6;
const ZIGZAG_AMPLITUDE = 4;
const DOUBLE_LINE_OFFSET = 3;
const CURVE_STEP = 16;
const MAX_SEGMENT_COUNT = 200;
const ARCH_RISE_LENGTH = 100;

export const toSvgPath = (polylines: Polyline[]): string =>
  polylines.map((points) => `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`).join('');

/** Returns the SVG path of a square (male), a circle (female) or a diamond (other or unknown). */
export const createSymbolPath = (gender: Gender | null, { x, y }: Point, radius: number): string => {
  if (gender === 'female') {
    const arc = `A${radius} ${radius} 0 0 0`;
    return `M${x - radius} ${y}${arc} ${x + radius} ${y}${arc} ${x - radius} ${y}Z`;
  }
  if (gender === 'male') {
    const halfSide = radius * SQUARE_SCALE;
    return `M${x - halfSide} ${y - halfSide}H${x + halfSide}V${y + halfSide}H${x - halfSide}Z`;
  }
  const halfDiagonal = radius * DIAMOND_SCALE;
  return `M${x} ${y - halfDiagonal}L${x + halfDiagonal} ${y}L${x} ${y + halfDiagonal}L${x - halfDiagonal} ${y}Z`;
};

/** Returns the SVG path of a diagonal cross that ends on the outline of the symbol. */
export const createDeathCrossPath = (gender: Gender | null, { x, y }: Point): string => {
  const scaleByGender = { female: Math.SQRT1_2, male: SQUARE_SCALE, other: DIAMOND_SCALE / 2 };
  const offset = SYMBOL_RADIUS * scaleByGender[gender ?? 'other'];
  return toSvgPath(
    [offset, -offset].map((offsetY) => [
      { x: x - offset, y: y - offsetY },
      { x: x + offset, y: y + offsetY }
    ])
  );
};

/** One slash for a separation and two for a divorce. */
export const createSlashes = (status: PartnershipStatus, { x, y }: Point): Polyline[] =>
  SLASH_OFFSETS[status].map((offset) => [
    { x: x + offset - 4, y: y + 8 },
    { x: x + offset + 4, y: y - 8 }
  ]);

/** Returns points of `curve` about `step` apart, each moved sideways by `getOffset(index)`. */
export const sampleCurve = (
  { start, end, bend }: Curve,
  step: number,
  getOffset: (index: number) => number = () => 0
): Polyline => {
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  const length = getDistance(start, end);
  const segmentCount = Math.min(MAX_SEGMENT_COUNT, Math.floor(length / step) + 1);
  // A short arch is a parabola. A long one has a flat top, so that it clears the neighbours of its ends.
  const exponent = Math.max(2, Math.abs(end.x - start.x) / ARCH_RISE_LENGTH);
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const progress = index / segmentCount;
    const centredProgress = 1 - 2 * progress;
    const height = bend * (1 - Math.abs(centredProgress) ** exponent);
    const derivative = 2 * bend * exponent * Math.sign(centredProgress) * Math.abs(centredProgress) ** (exponent - 1);
    const tangentAngle = angle - Math.atan2(derivative, length);
    const offset = getOffset(index);
    return {
      x: start.x + (end.x - start.x) * progress + Math.sin(angle) * height + Math.sin(tangentAngle) * offset,
      y: start.y + (end.y - start.y) * progress - Math.cos(angle) * height - Math.cos(tangentAngle) * offset
    };
  });
};

/** A zigzag for `conflict`, two parallel lines for `close`, and one line, which is drawn dashed, for `distant`. */
export const createEmotionalPolylines = (kind: EmotionalKind, curve: Curve): Polyline[] => {
  if (kind === 'conflict') {
    const getOffset = (index: number) => (index % 2 === 0 ? ZIGZAG_AMPLITUDE : -ZIGZAG_AMPLITUDE);
    return [sampleCurve(curve, ZIGZAG_STEP, getOffset)];
  }
  const offsets = kind === 'close' ? [-DOUBLE_LINE_OFFSET, DOUBLE_LINE_OFFSET] : [0];
  return offsets.map((offset) => sampleCurve(curve, curve.bend === 0 ? Infinity : CURVE_STEP, () => offset));
};
