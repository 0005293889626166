import { COLORS, mixColors } from '../../drawing/colors';
import { formatPolyline, sampleCurve } from '../../drawing/geometry';
import { drawMoon } from '../../drawing/landscape';
import { type Context, drawGlow, drawTransformed, strokePath } from '../../drawing/shapes';
import { ARMS, createArm, type Pose, poseBothArms } from '../figure/pose';
import { easeBetween, interpolateValues, sampleKeyframes, sampleSine } from '../motion';
import type { Animation } from '../scene';
import { CENTER_X } from '../stage';

import { addSpeech, createPairScene, FACING_POSE, POSITIONS, WITHDRAWN_POSE } from './pairPoses';

/** Two loose ends that rise and join as `progress` reaches 1. */
const drawThread = (context: Context, progress: number, timeSec: number) => {
  const slack = 1 - progress;
  const end = [slack * (-44 + 5 * sampleSine(timeSec, 4)), 14 + 130 * slack];
  for (const isMirrored of [true, false]) {
    drawTransformed(context, { origin: [CENTER_X, 462], isMirrored }, () =>
      strokePath(context, `M-130,0 Q-55,14 ${end}`, mixColors(COLORS.coral, COLORS.lamp, progress), 5)
    );
  }
  drawGlow(context, [CENTER_X, 476], 70, COLORS.moon, easeBetween(progress, 0.85, 1));
};

/** A looped line that straightens into a wave as `progress` reaches 1. */
const drawTangle = (context: Context, progress: number, timeSec: number) => {
  const points = sampleCurve(220, (position) => {
    const radius = Math.sin(Math.PI * position) ** 0.6 * (48 + 20 * sampleSine(position, 0.37, timeSec / 14));
    return [
      CENTER_X +
        (position - 0.5) * (150 + 290 * progress) +
        radius * (1 - progress) * sampleSine(position, 1 / 7, 0.25 + timeSec / 20),
      258 + radius * (1 - 0.8 * progress) * sampleSine(position, 1 / (8 - 3 * progress), timeSec / 20)
    ];
  });
  strokePath(context, formatPolyline(points), mixColors(COLORS.coral, COLORS.lamp, progress), 5);
};

const drawBench = (context: Context) => {
  strokePath(context, 'M190,570 V834 M530,570 V834', '#523F3D', 14);
  strokePath(context, 'M165,585 H555 M165,630 H555 M155,708 H565', '#7A5A4C', 26);
};

export const REPAIR_ANIMATIONS: Record<string, Animation> = {
  apologising: ({ timeSec }) => {
    const bowedPose = {
      ...FACING_POSE,
      leftArm: ARMS.onChest,
      headNod: 1,
      headTilt: 10,
      lean: 6,
      eyeOpenness: 0,
      smile: -0.2,
      frown: -1
    };
    const hurtPose = { ...WITHDRAWN_POSE, x: POSITIONS.normal, bodyTurn: 0.2, headTurn: -0.4, lean: -3 };
    const offeringPose = { ...FACING_POSE, leftArm: ARMS.onChest, rightArm: ARMS.offering, smile: 0.3, frown: -0.7 };
    const left = sampleKeyframes<Pose>(timeSec, [
      [5, bowedPose],
      [7.5, offeringPose]
    ]);
    const right = sampleKeyframes<Pose>(timeSec, [
      [6, hurtPose],
      [8.5, { ...hurtPose, headTurn: 0.8, headNod: 0.1 }],
      [12, { ...FACING_POSE, smile: 0.5, headTilt: 4 }]
    ]);
    return {
      ...createPairScene(timeSec, left, right),
      drawBehind: (context) => drawThread(context, easeBetween(timeSec, 7, 13), timeSec)
    };
  },

  'side-by-side': ({ timeSec }) => {
    const glance = easeBetween(sampleSine(timeSec, 12, 0.5), 0, 0.7);
    const pose = {
      ...FACING_POSE,
      ...poseBothArms(createArm(9, -22, { forearmScale: 0.85, curl: 0.3 })),
      x: -80,
      bodyTurn: 0.15,
      headTurn: 0.45 + 0.5 * glance,
      headNod: glance - 1,
      headTilt: -8 * (1 - glance),
      smile: 0.8 * easeBetween(timeSec, 2, 16)
    };
    return {
      ...createPairScene(timeSec, addSpeech(pose, timeSec, glance, pose.rightArm), pose, 'bench'),
      drawBehind: (context) => {
        drawBench(context);
        drawTangle(context, easeBetween(timeSec, 4, 20), timeSec);
      }
    };
  },

  reconnecting: ({ timeSec, breathLevel }) => {
    const holdingPose = {
      ...FACING_POSE,
      x: POSITIONS.near,
      rightArm: createArm(14, 30, { curl: 0.4, wristAngle: 6 }),
      headTilt: 6,
      lean: 2,
      smile: 1
    };
    const pose = interpolateValues(FACING_POSE, holdingPose, easeBetween(timeSec, 2, 4.5));
    return {
      ...createPairScene(timeSec, pose, pose),
      drawBehind: (context) => drawMoon(context, [CENTER_X, 282], easeBetween(timeSec, 3, 7) * (30 + 3 * breathLevel))
    };
  }
};
