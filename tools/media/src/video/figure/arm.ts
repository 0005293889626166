import { formatCapsule, movePoint } from '../../drawing/geometry';
import { type Context, drawTransformed, fillPath, fillRoundedRect } from '../../drawing/shapes';

import { drawHand } from './hand';
import type { Appearance, ArmPose } from './pose';

// Both functions draw the right arm with the shoulder joint at the origin; the caller mirrors it for the left.

const UPPER_ARM_LENGTH = 90;
const FOREARM_LENGTH = 82;
const HAND_SCALE = 0.275;

const getElbow = (arm: ArmPose) => movePoint([0, 0], 180 - arm.upperAngle, UPPER_ARM_LENGTH);

export const drawUpperArm = (context: Context, arm: ArmPose, appearance: Appearance) => {
  // A darker edge, which tapers away at the shoulder, separates the sleeve from the torso.
  fillPath(context, formatCapsule([0, 0], 18, getElbow(arm), 17.5), appearance.topShade);
  fillPath(context, formatCapsule([0, 0], 19, getElbow(arm), 15.5), appearance.top);
};

export const drawForearm = (context: Context, arm: ArmPose, appearance: Appearance) => {
  const bearing = 180 - arm.forearmAngle;
  const elbow = getElbow(arm);
  const wrist = movePoint(elbow, bearing, FOREARM_LENGTH * arm.forearmScale);
  const sleeveEnd = movePoint(wrist, bearing, -19);
  const elbowCover = formatCapsule(movePoint(elbow, -arm.upperAngle, 12), 15.9, elbow, 15.5);

  drawTransformed(context, { origin: wrist, rotation: bearing - arm.wristAngle, scale: HAND_SCALE }, () =>
    drawHand(context, arm, appearance)
  );
  drawTransformed(context, { origin: wrist, rotation: bearing }, () =>
    fillRoundedRect(context, [-10.5, 0, 21, 16], 3, appearance.topShade)
  );
  fillPath(context, formatCapsule(elbow, 17.5, sleeveEnd, 13.5), appearance.topShade);
  fillPath(context, formatCapsule(elbow, 15.5, sleeveEnd, 11.5) + elbowCover, appearance.top);
};
