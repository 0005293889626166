import { applyOpacity, type ColorName, COLORS } from '@/constants/tokens';
import {
  createDeathCrossPath,
  createSymbolPath,
  type LineStyle,
  type PersonDetails,
  type Point,
  type Polyline,
  SYMBOL_RADIUS,
  toSvgPath
} from '@leeward/domain';

import type { Shape } from './types';

export type SymbolFields = Partial<Pick<PersonDetails, 'gender' | 'isSelf' | 'isDeceased' | 'stressPattern'>>;

const STROKE_WIDTH = 2;
const SELF_OUTLINE_INSET = 6;
const HALO_RADIUS = SYMBOL_RADIUS + 4;

const LINE_PAINTS: Record<LineStyle, { color: ColorName; dash?: number[] }> = {
  couple: { color: 'mist' },
  birth: { color: 'mist' },
  adoptive: { color: 'mist', dash: [10, 5] },
  foster: { color: 'mist', dash: [2, 4] },
  close: { color: 'sea' },
  conflict: { color: 'danger' },
  distant: { color: 'freeze', dash: [5, 7] }
};

export const createLineShape = (style: LineStyle, polylines: Polyline[], opacity = 1): Shape => {
  const { color, dash } = LINE_PAINTS[style];
  return { path: toSvgPath(polylines), stroke: applyOpacity(color, opacity), strokeWidth: STROKE_WIDTH, dash };
};

export const createSymbolShapes = (fields: SymbolFields, center: Point, opacity = 1): Shape[] => {
  const { gender = null, isSelf, isDeceased, stressPattern } = fields;
  const outlinePath = createSymbolPath(gender, center, SYMBOL_RADIUS);
  const outline = { stroke: applyOpacity(stressPattern ?? 'ink', opacity), strokeWidth: STROKE_WIDTH };
  return [
    { path: outlinePath, fill: COLORS.night },
    { path: outlinePath, fill: applyOpacity(stressPattern ?? 'outline', 0.22 * opacity), ...outline },
    ...(isSelf ? [{ path: createSymbolPath(gender, center, SYMBOL_RADIUS - SELF_OUTLINE_INSET), ...outline }] : []),
    ...(isDeceased ? [{ path: createDeathCrossPath(gender, center), ...outline }] : [])
  ];
};

export const createHaloShapes = ({ gender = null }: SymbolFields, center: Point): Shape[] => {
  const path = createSymbolPath(gender, center, HALO_RADIUS);
  return [
    { path, stroke: applyOpacity('moon', 0.08), strokeWidth: 26 },
    { path, stroke: applyOpacity('moon', 0.16), strokeWidth: 14 },
    { path, fill: COLORS.moon }
  ];
};
