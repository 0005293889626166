import {
  createEmotionalPolylines,
  createSlashes,
  EMOTIONAL_KINDS,
  PARENT_TYPES,
  PARTNERSHIP_STATUSES,
  type Polyline
} from '@leeward/domain';

import { createLineShape, createSymbolShapes } from './shapes';

/** The shapes of each legend entry are centered on the origin and fit in a square with this side. */
export const SAMPLE_SIZE = 60;

const ORIGIN = { x: 0, y: 0 };
const DIAGONAL = { start: { x: -26, y: 12 }, end: { x: 26, y: -12 }, bend: 0 };

const createBracket = (top: number, bottom: number): Polyline => [
  { x: -24, y: top },
  { x: -24, y: bottom },
  { x: 24, y: bottom },
  { x: 24, y: top }
];

const STEM: Polyline = [-16, 26].map((y) => ({ x: 0, y }));

export const LEGEND_SECTIONS = [
  {
    key: 'people',
    entries: [
      { key: 'male', shapes: createSymbolShapes({ gender: 'male' }, ORIGIN) },
      { key: 'female', shapes: createSymbolShapes({ gender: 'female' }, ORIGIN) },
      { key: 'other', shapes: createSymbolShapes({ gender: 'other' }, ORIGIN) },
      { key: 'self', shapes: createSymbolShapes({ gender: 'female', isSelf: true }, ORIGIN) },
      { key: 'deceased', shapes: createSymbolShapes({ gender: 'male', isDeceased: true }, ORIGIN) }
    ]
  },
  {
    key: 'couples',
    entries: PARTNERSHIP_STATUSES.map((key) => ({
      key,
      shapes: [createLineShape('couple', [createBracket(-14, 8), ...createSlashes(key, { x: 0, y: 8 })])]
    }))
  },
  {
    key: 'children',
    entries: PARENT_TYPES.map((key) => ({
      key,
      shapes: [createLineShape('couple', [createBracket(-26, -16)]), createLineShape(key, [STEM])]
    }))
  },
  {
    key: 'bonds',
    entries: EMOTIONAL_KINDS.map((key) => ({
      key,
      shapes: [createLineShape(key, createEmotionalPolylines(key, DIAGONAL))]
    }))
  }
] as const;
