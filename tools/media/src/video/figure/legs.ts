import { formatCapsule, type Point } from '../../drawing/geometry';
import { type Context, drawTransformed, fillPath } from '../../drawing/shapes';

import type { Appearance, Pose, Posture } from './pose';

/** Distance from the pelvis to the ground. */
export const PELVIS_HEIGHTS: Record<Posture, number> = { standing: 272, crossLegged: 88, bench: 178 };

const ANKLE_HEIGHT = 26;
const SHOE_COLOR = '#E6DFD3';

const drawCrossedLeg = (context: Context, appearance: Appearance, isFront: boolean) => {
  const ankle: Point = isFront ? [-14, 72] : [-10, 58];
  fillPath(context, formatCapsule([22, 22], 36, [116, 46], 27), appearance.trousersShade);
  if (isFront) fillPath(context, formatCapsule([-26, 73], 12.5, [-64, 80], 8), appearance.skin);
  fillPath(context, formatCapsule([116, 47], 27, ankle, 16), appearance.trousers);
};

const drawUprightLeg = (context: Context, pose: Pose, posture: Posture, appearance: Appearance, side: number) => {
  const { lift, shift } = side < 0 ? pose.leftFoot : pose.rightFoot;
  const widthScale = 1 - 0.2 * Math.abs(pose.bodyTurn);
  const hip: Point = [side * 23 * widthScale + pose.hipShift, 10 + pose.crouch];
  const ankle: Point = [side * 34 * widthScale + shift, PELVIS_HEIGHTS[posture] - ANKLE_HEIGHT - lift];
  const kneeOffset = side * (2 + 0.5 * pose.crouch + 0.25 * lift) + 5 * pose.bodyTurn;
  const knee: Point = [(hip[0] + ankle[0]) / 2 + kneeOffset, posture === 'bench' ? 42 : (hip[1] + ankle[1]) / 2];
  const kneeRadius = posture === 'bench' ? 26 : 21;
  const toe: Point = [
    ankle[0] + side * 14 * (1 - Math.abs(pose.bodyTurn)) + 30 * pose.bodyTurn,
    ankle[1] + 17 + 0.15 * lift
  ];
  fillPath(context, formatCapsule([ankle[0], ankle[1] + 13], 13, toe, 9.5), SHOE_COLOR);
  fillPath(
    context,
    formatCapsule(hip, 29 * widthScale, knee, kneeRadius),
    posture === 'bench' ? appearance.trousersShade : appearance.trousers
  );
  fillPath(context, formatCapsule(knee, kneeRadius, [ankle[0], ankle[1] - 5], 14.5), appearance.trousers);
};

export const drawLegs = (context: Context, pose: Pose, posture: Posture, appearance: Appearance) => {
  for (const side of [-1, 1]) {
    if (posture === 'crossLegged') {
      drawTransformed(context, { isMirrored: side < 0 }, () => drawCrossedLeg(context, appearance, side > 0));
    } else drawUprightLeg(context, pose, posture, appearance, side);
  }
};
