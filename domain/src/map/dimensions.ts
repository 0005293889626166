/** In tie-break order. */
export const PATTERNS = ['fight', 'flight', 'freeze', 'fawn'] as const;
export type Pattern = (typeof PATTERNS)[number];

export const TRIGGERS = [
  'criticism',
  'time_pressure',
  'not_being_heard',
  'conflict',
  'uncertainty',
  'rejection',
  'overload'
] as const;
export type Trigger = (typeof TRIGGERS)[number];

export const STRENGTHS = [
  'courage',
  'humour',
  'persistence',
  'patience',
  'empathy',
  'perspective',
  'connection'
] as const;
export type Strength = (typeof STRENGTHS)[number];

export type Dimension = Pattern | `trigger_${Trigger}` | `strength_${Strength}`;

export const DIMENSIONS: readonly Dimension[] = [
  ...PATTERNS,
  ...TRIGGERS.map((trigger) => `trigger_${trigger}` as const),
  ...STRENGTHS.map((strength) => `strength_${strength}` as const)
];
