import { addAlpha, COLORS } from '../../drawing/colors';
import { addPoints, formatCapsule, formatSpline, movePoint, type Point, rotatePoint } from '../../drawing/geometry';
import { type Context, drawTransformed, fillEllipse, fillPath, strokePath } from '../../drawing/shapes';

import { drawForearm, drawUpperArm } from './arm';
import { drawHead } from './head';
import { drawLegs, PELVIS_HEIGHTS } from './legs';
import type { Appearance, Pose, Posture } from './pose';

const SPINE_LENGTH = 175;

type Figure = { pose: Pose; posture: Posture; appearance: Appearance; breathLevel: number };

/** Maps a point of the upright, front-facing torso onto the bent and turned one. */
const bendPoint = ([x, y]: Point, { lean, bodyTurn }: Pose) => {
  const angle = (lean * Math.max(0, -y)) / SPINE_LENGTH;
  return addPoints(rotatePoint([0, y], angle / 2), rotatePoint([x * (1 - 0.2 * Math.abs(bodyTurn)), 0], angle));
};

const formatTorso = (pose: Pose, [shoulderX, shoulderY]: Point, breathLevel: number) => {
  const rightOutline: Point[] = [
    [14, -170],
    [shoulderX + 20, shoulderY - 8],
    [shoulderX + 8 + 2 * breathLevel, -112],
    [45 + 5 * breathLevel, -56],
    [56, -8],
    [55, 9],
    [20, 13]
  ];
  const leftOutline = rightOutline.map(([x, y]): Point => [-x, y]).reverse();
  return formatSpline([...rightOutline, ...leftOutline].map((point) => bendPoint(point, pose)));
};

/** The origin is the base of the neck. */
const drawNeckAndHead = (context: Context, pose: Pose, appearance: Appearance) => {
  const pivot = movePoint([0, 0], pose.headTilt * 0.55, 27 - 6 * pose.headNod);
  const neckline = `M-19,-3 C${-16 + 6 * pose.bodyTurn},20 ${16 + 6 * pose.bodyTurn},20 19,-3`;
  fillPath(context, `${neckline} Q13,-6 12,-14 H-12 Q-13,-6 -19,-3Z`, appearance.skinShade);
  fillPath(context, formatCapsule([0, -2], 14, pivot, 13), appearance.skinShade);
  strokePath(context, neckline, appearance.topShade, 5);
  const origin = movePoint(pivot, pose.headTilt + 8 * pose.headTurn, 26);
  drawTransformed(context, { origin, rotation: pose.headTilt, scale: 1.08 }, () => drawHead(context, pose, appearance));
};

const drawUpperBody = (context: Context, { pose, appearance, breathLevel }: Figure) => {
  const shoulder: Point = [50 + pose.shoulderSpread + breathLevel, -146 - pose.shoulderLift - 3 * breathLevel];
  const getShoulder = (side: number) => bendPoint([side * shoulder[0], shoulder[1]], pose);
  fillPath(context, formatTorso(pose, shoulder, breathLevel), appearance.top);
  for (const side of [-1, 1]) {
    fillPath(context, formatCapsule(bendPoint([0, -163], pose), 19, getShoulder(side), 19), appearance.top);
  }
  drawTransformed(context, { origin: bendPoint([0, -SPINE_LENGTH], pose), rotation: pose.lean }, () =>
    drawNeckAndHead(context, pose, appearance)
  );
  for (const drawSegment of [drawUpperArm, drawForearm]) {
    for (const side of [-1, 1]) {
      drawTransformed(context, { origin: getShoulder(side), rotation: pose.lean * 0.7, isMirrored: side < 0 }, () =>
        drawSegment(context, side < 0 ? pose.leftArm : pose.rightArm, appearance)
      );
    }
  }
};

/** The origin is on the ground, below the pelvis at `pose.x` = 0. */
export const drawFigure = (context: Context, figure: Figure) => {
  const { pose, posture, appearance, breathLevel } = figure;
  fillEllipse(context, [pose.x, -3], posture === 'crossLegged' ? 158 : 82, 13, addAlpha(COLORS.night, 0.45));
  drawTransformed(context, { origin: [pose.x, -PELVIS_HEIGHTS[posture]] }, () => {
    drawLegs(context, pose, posture, appearance);
    context.translate(pose.hipShift, pose.crouch - 2 * breathLevel);
    drawUpperBody(context, figure);
  });
};
