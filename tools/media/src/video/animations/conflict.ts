import { COLORS } from '../../drawing/colors';
import { type Context, drawGlow, drawTransformed, fillCircle, strokePath } from '../../drawing/shapes';
import { ARMS, createArm, type Pose } from '../figure/pose';
import { easeBetween, easeWindow, interpolateValues, sampleKeyframes } from '../motion';
import type { Animation } from '../scene';
import { CENTER_X } from '../stage';

import { addSpeech, createPairScene, FACING_POSE, POSITIONS, TENSE_POSE, WITHDRAWN_POSE } from './pairPoses';
import { drawAngrySpeech, drawSpeech } from './props';

const ARGUING_ARM = createArm(30, 122, { thumbSide: 1, spread: 0.9, curl: 0, wristAngle: -10, forearmScale: 0.9 });
const REACHING_ARM = createArm(30, 108, { thumbSide: 1, spread: 0.7, curl: 0, forearmScale: 0.8 });

const drawPauseSign = (context: Context, scale: number) =>
  drawTransformed(context, { origin: [CENTER_X, 262], scale }, () => {
    drawGlow(context, [0, 0], 94, COLORS.sea, 0.8);
    fillCircle(context, [0, 0], 48, COLORS.sea);
    strokePath(context, 'M-12,-16 v32 M12,-16 v32', COLORS.night, 11);
  });

const getReturningPose = (timeSec: number) =>
  sampleKeyframes<Pose>(timeSec, [
    [2, WITHDRAWN_POSE],
    [4, { ...WITHDRAWN_POSE, headTurn: 0.8, headNod: 0.2, headTilt: 0, smile: 0 }],
    [6.5, { ...FACING_POSE, x: POSITIONS.far, smile: 0.2, frown: -0.6 }],
    [8.5, FACING_POSE],
    [10.5, { ...FACING_POSE, rightArm: ARMS.offering, headTilt: 4 }]
  ]);

export const CONFLICT_ANIMATIONS: Record<string, Animation> = {
  escalating: ({ timeSec }) => {
    const intensity = sampleKeyframes<number>(timeSec % 18, [
      [0, 0],
      [15, 1],
      [18, 0]
    ]);
    const pose = {
      ...TENSE_POSE,
      lean: 4 + 10 * intensity,
      shoulderLift: 2 + 5 * intensity,
      leftArm: { ...ARMS.hanging, curl: 1 }
    };
    const leftTurn = easeWindow(timeSec % 6, 0, 3.6, 1);
    const rightTurn = easeWindow((timeSec + 3) % 6, 0, 3.6, 1);
    return {
      ...createPairScene(
        timeSec,
        addSpeech(pose, timeSec, leftTurn, ARGUING_ARM),
        addSpeech(pose, timeSec, rightTurn, ARGUING_ARM)
      ),
      drawBehind: (context) => {
        drawAngrySpeech(context, [CENTER_X - 76, 232], (0.4 + 0.6 * leftTurn) * (0.6 + 0.55 * intensity));
        drawAngrySpeech(context, [CENTER_X + 76, 232], (0.4 + 0.6 * rightTurn) * (0.6 + 0.55 * intensity));
      }
    };
  },

  'pursue-withdraw': ({ timeSec }) => {
    const pursuit = easeWindow(timeSec % 14, 0.5, 13.5, 2.2);
    const worriedPose = { ...FACING_POSE, smile: -0.5, frown: -1 };
    const pursuer = interpolateValues(worriedPose, { ...worriedPose, x: POSITIONS.near, lean: 11 }, pursuit);
    const withdrawer = interpolateValues(worriedPose, WITHDRAWN_POSE, easeWindow(timeSec % 14, 1.2, 14, 2.2));
    return {
      ...createPairScene(timeSec, addSpeech(pursuer, timeSec, pursuit, REACHING_ARM), withdrawer),
      drawBehind: (context) =>
        drawTransformed(context, { origin: [70, 0] }, () => drawSpeech(context, -1, pursuit, 2 * timeSec))
    };
  },

  pausing: ({ timeSec, breathLevel }) => {
    const askingPose = { ...FACING_POSE, rightArm: ARMS.raised, smile: 0, frown: -0.4 };
    const settledPose = { ...FACING_POSE, x: POSITIONS.far, eyeOpenness: 0, smile: 0.3, headNod: 0.4, headTurn: 0.5 };
    const left = sampleKeyframes<Pose>(timeSec, [
      [1, TENSE_POSE],
      [3, askingPose],
      [8, askingPose],
      [10.5, { ...settledPose, leftArm: ARMS.onChest }]
    ]);
    const right = sampleKeyframes<Pose>(timeSec, [
      [3, TENSE_POSE],
      [6, { ...FACING_POSE, smile: 0 }],
      [9, { ...FACING_POSE, smile: 0 }],
      [11.5, settledPose]
    ]);
    return {
      ...createPairScene(timeSec, left, right),
      drawBehind: (context) => drawPauseSign(context, easeBetween(timeSec, 2, 3.5) * (0.9 + 0.15 * breathLevel))
    };
  },

  'turning-away': ({ timeSec }) => {
    const getPose = (glance: number) =>
      interpolateValues(WITHDRAWN_POSE, { ...WITHDRAWN_POSE, headTurn: 0.5, headNod: 0.3 }, glance);
    return createPairScene(
      timeSec,
      getPose(easeWindow(timeSec % 16, 4, 8, 1.5)),
      getPose(easeWindow(timeSec % 16, 11, 15, 1.5))
    );
  },

  'turning-back': ({ timeSec }) => ({
    ...createPairScene(timeSec, getReturningPose(timeSec), getReturningPose(timeSec - 1.5)),
    drawBehind: (context) => drawGlow(context, [CENTER_X, 510], 230, COLORS.lamp, 0.6 * easeBetween(timeSec, 7, 12))
  })
};
