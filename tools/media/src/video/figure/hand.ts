import { formatCapsule, formatSpline, movePoint, type Point } from '../../drawing/geometry';
import { type Context, fillPath, strokePath } from '../../drawing/shapes';

import type { Appearance, ArmPose } from './pose';

/** `indexCurl` defaults to `curl`. */
export type HandShape = Pick<ArmPose, 'curl' | 'spread' | 'thumbSide'> & { indexCurl?: number };
export type Digit = { base: Point; joint: Point; tip: Point; radius: number; bearing: number };

// Hand units: the origin is the wrist, the fingers point up, and an open hand is about 200 tall.
const FINGER_OFFSETS = [-33, -11, 11, 33];
const PALM_PATH = formatSpline([
  [-27, 22],
  [-26, -4],
  [-45, -36],
  [-47, -90],
  [-44, -108],
  [0, -120],
  [44, -108],
  [47, -90],
  [45, -36],
  [26, -4],
  [27, 22]
]);

const layOutFinger = (offset: number, { curl, indexCurl = curl, spread, thumbSide }: HandShape): Digit => {
  // From -1 at the little finger to 1 at the index finger.
  const position = (offset / 33) * thumbSide;
  const fingerCurl = position > 0.9 ? indexCurl : curl;
  const length = 86 - 14 * (position - 0.25) ** 2;
  const bearing = (offset / 33) * (20 * spread - 1.5) * (1 - fingerCurl);
  const base: Point = [offset, -106 + 7 * (position - 0.25) ** 2];
  const joint = movePoint(base, bearing, length * (0.5 - 0.28 * fingerCurl ** 2));
  const tip = movePoint(joint, bearing, length * (0.5 - 1.05 * fingerCurl ** 1.5));
  return { base, joint, tip, bearing, radius: 11.3 + 0.7 * position };
};

const layOutThumb = ({ curl, indexCurl = curl, spread, thumbSide }: HandShape): Digit => {
  const thumbCurl = (curl + indexCurl) / 2;
  const base: Point = [thumbSide * (42 + 8 * spread), -54 + 4 * spread];
  const bearing = thumbSide * (20 + 32 * spread - 14 * thumbCurl);
  const joint = movePoint(base, bearing, 30);
  return { base, joint, tip: movePoint(joint, bearing - thumbSide * 65 * thumbCurl ** 2, 27), bearing, radius: 13.5 };
};

/** The four fingers from left to right, then the thumb. */
export const layOutDigits = (shape: HandShape) => [
  ...FINGER_OFFSETS.map((offset) => layOutFinger(offset, shape)),
  layOutThumb(shape)
];

export const formatFingertip = ({ joint, tip, radius }: Digit) =>
  formatCapsule(joint, radius * 0.93, tip, radius * 0.8);

export const drawHand = (context: Context, shape: HandShape, colors: Pick<Appearance, 'skin' | 'skinShade'>) => {
  const digits = layOutDigits(shape);
  const thumb = digits.at(-1)!;
  const palmPaths = [PALM_PATH, formatCapsule([shape.thumbSide * 12, -22], 25, thumb.base, thumb.radius)];
  for (const path of palmPaths) strokePath(context, path, colors.skinShade, 3);
  for (const digit of digits) {
    const path = formatCapsule(digit.base, digit.radius, digit.joint, digit.radius * 0.93) + formatFingertip(digit);
    strokePath(context, path, colors.skinShade, 3);
    fillPath(context, path, colors.skin);
  }
  for (const path of palmPaths) fillPath(context, path, colors.skin);
};
