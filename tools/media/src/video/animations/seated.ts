import { COLORS } from '../../drawing/colors';
import { formatCircle, type Point } from '../../drawing/geometry';
import { type Context, drawTransformed, strokePath } from '../../drawing/shapes';
import { type ArmPose, ARMS, createArm, type Pose, poseBothArms, SEATED_POSE } from '../figure/pose';
import { easeWindow, sampleKeyframes, sampleSine } from '../motion';
import type { Animation, Scene } from '../scene';
import { CENTER_X, STAGE_CENTER } from '../stage';

import { drawArcArrow, drawHalo, drawRipple } from './props';

const TAP_CYCLE_SEC = 2;
const CROSSED_ARM = createArm(-3, -130, { wristAngle: -12, spread: 0.4, curl: 0 });

export const createSeatedScene = (overrides: Partial<Pose>): Scene => ({
  layout: 'seated',
  poses: [{ ...SEATED_POSE, ...overrides }]
});

/** Moves to -1, holds and returns, then does the same towards 1. */
const alternateSides = (timeSec: number) => easeWindow(timeSec % 20, 11, 20, 3) - easeWindow(timeSec % 20, 1, 10, 3);

/** `getArm` receives the lift of the hand, from 0 to 1. `contact` is the right hand's, with x relative to the centre. */
const createTapScene = (timeSec: number, getArm: (lift: number) => ArmPose, [contactX, contactY]: Point): Scene => {
  const swing = sampleSine(timeSec, TAP_CYCLE_SEC);
  const landedSide = swing > 0 ? 1 : -1;
  return {
    ...createSeatedScene({
      leftArm: getArm(Math.max(0, swing) ** 2),
      rightArm: getArm(Math.max(0, -swing) ** 2),
      headNod: 0.2
    }),
    drawInFront: (context) =>
      drawRipple(context, [CENTER_X + landedSide * contactX, contactY], 70, ((2 * timeSec) / TAP_CYCLE_SEC) % 1)
  };
};

const drawShoulderArrows = (context: Context, bearing: number) => {
  for (const isMirrored of [true, false]) {
    drawTransformed(context, { origin: [CENTER_X, 425], isMirrored }, () =>
      drawArcArrow(context, [190, 0], 36, [bearing - 230, bearing])
    );
  }
};

export const SEATED_ANIMATIONS: Record<string, Animation> = {
  resting: () => createSeatedScene({}),

  'slow-breathing': ({ breathLevel }) => ({
    ...createSeatedScene({ leftArm: ARMS.onBelly, headNod: 0.15 - 0.4 * breathLevel }),
    drawBehind: (context) => drawHalo(context, STAGE_CENTER, breathLevel, COLORS.sea)
  }),

  'hand-on-chest': ({ breathLevel }) => ({
    ...createSeatedScene({ leftArm: ARMS.onBelly, rightArm: ARMS.onChest, headNod: 0.4, headTilt: 6 }),
    drawBehind: (context) => drawHalo(context, STAGE_CENTER, breathLevel, COLORS.lamp)
  }),

  noticing: ({ timeSec }) => {
    const [faceY, chestY, bellyY] = [342, 520, 630];
    const y = sampleKeyframes<number>(timeSec % 15, [
      [3, faceY],
      [5, chestY],
      [8, chestY],
      [10, bellyY],
      [13, bellyY],
      [15, faceY]
    ]);
    return {
      ...createSeatedScene({ smile: 0.3, headNod: 0.2 }),
      drawInFront: (context) => {
        strokePath(context, formatCircle([CENTER_X, y], 80), COLORS.sea, 5);
        drawRipple(context, [CENTER_X, y], 160, (timeSec / 5) % 1);
      }
    };
  },

  'shoulder-lift': ({ breathLevel }) =>
    createSeatedScene({
      ...poseBothArms({ ...ARMS.onKnee, forearmScale: 0.85 + 0.13 * breathLevel, forearmAngle: 24 - 3 * breathLevel }),
      shoulderLift: 19 * breathLevel - 3,
      shoulderSpread: -breathLevel,
      headNod: 0.3 * breathLevel,
      smile: 0.8 - 0.6 * breathLevel
    }),

  'shoulder-roll': ({ timeSec }) => {
    const height = sampleSine(timeSec, 6, 0.25);
    const width = sampleSine(timeSec, 6);
    return {
      ...createSeatedScene({
        ...poseBothArms({
          ...ARMS.onKnee,
          upperAngle: 14 + 2 * width,
          forearmAngle: 23 - 7 * width,
          forearmScale: 0.92 + 0.1 * height
        }),
        shoulderLift: 6 + 10 * height,
        shoulderSpread: 6 * width - 1,
        headNod: -0.25 * width
      }),
      drawBehind: (context) => drawShoulderArrows(context, timeSec * 60)
    };
  },

  'neck-tilt': ({ timeSec }) => {
    const side = alternateSides(timeSec);
    return {
      ...createSeatedScene({ headTilt: 27 * side, lean: 2 * side }),
      drawBehind: (context) => drawArcArrow(context, [CENTER_X, 420], 222, [38 * side, 68 * side], Math.abs(side))
    };
  },

  'neck-turn': ({ timeSec }) => {
    const side = alternateSides(timeSec);
    return {
      ...createSeatedScene({ headTurn: side }),
      drawBehind: (context) => drawArcArrow(context, [CENTER_X, 1230], 900, [7 * side, 13 * side], Math.abs(side))
    };
  },

  'arms-crossed': () => createSeatedScene({ ...poseBothArms(CROSSED_ARM), headNod: 0.2 }),

  'butterfly-tap': ({ timeSec }) =>
    createTapScene(
      timeSec,
      (lift) => ({ ...CROSSED_ARM, wristAngle: -12 - 24 * lift, curl: 0.3 * lift, spread: 0.4 + 0.4 * lift }),
      [-58, 492]
    ),

  'knee-tap': ({ timeSec }) =>
    createTapScene(
      timeSec,
      (lift) => ({
        ...ARMS.onKnee,
        forearmAngle: 24 + 11 * lift,
        forearmScale: 0.85 - 0.1 * lift,
        wristAngle: 4 + 28 * lift
      }),
      [186, 762]
    )
};
