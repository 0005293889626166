import { COLORS } from '../../drawing/colors';
import { ARMS, createArm, type Pose, poseBothArms, STANDING_POSE } from '../figure/pose';
import { easeBetween, easeWindow, interpolateValues, sampleSine } from '../motion';
import type { Animation, Scene } from '../scene';
import { CENTER_X } from '../stage';

import { drawHalo, type Side } from './props';

const OVERHEAD_ARM = createArm(160, 184, { thumbSide: 1, curl: 0, spread: 0.3, wristAngle: 6 });

const createStandingScene = (overrides: Partial<Pose>): Scene => ({
  layout: 'standing',
  poses: [{ ...STANDING_POSE, ...overrides }]
});

/** Bends towards `side` with the opposite arm overhead, a little further on each out-breath. */
const createSideStretch =
  (side: Side): Animation =>
  ({ timeSec, breathLevel }) => {
    const bend = easeBetween(timeSec, 4.5, 9) * (1 - 0.25 * breathLevel);
    const curvedArm = { ...OVERHEAD_ARM, upperAngle: 160 + 12 * bend, forearmAngle: 184 + 34 * bend };
    const raisedArm = interpolateValues(ARMS.hanging, curvedArm, easeBetween(timeSec, 1.5, 5.5));
    return createStandingScene({
      leftArm: side < 0 ? ARMS.onHip : raisedArm,
      rightArm: side < 0 ? raisedArm : ARMS.onHip,
      lean: 30 * side * bend,
      hipShift: -16 * side * bend,
      headTilt: 5 * side * bend
    });
  };

export const STANDING_ANIMATIONS: Record<string, Animation> = {
  standing: ({ breathLevel }) => ({
    ...createStandingScene({}),
    drawBehind: (context) => drawHalo(context, [CENTER_X, 480], breathLevel, COLORS.sea)
  }),

  'shake-hands': ({ timeSec }) => {
    const arm = createArm(18, 78 + 7 * sampleSine(timeSec, 0.5), {
      wristAngle: -24 + 34 * sampleSine(timeSec, 0.5, -0.2),
      spread: 0.7,
      forearmScale: 0.85
    });
    return createStandingScene({ ...poseBothArms(arm), eyeOpenness: 1 });
  },

  'shake-arms': ({ timeSec }) => {
    // Each joint lags behind the one above it, which makes the arm look loose.
    const getArm = (phase: number) =>
      createArm(24 + 8 * sampleSine(timeSec, 0.75, phase), 28 + 20 * sampleSine(timeSec, 0.75, phase - 0.15), {
        wristAngle: 26 * sampleSine(timeSec, 0.75, phase - 0.3),
        spread: 0.6
      });
    return createStandingScene({
      leftArm: getArm(0),
      rightArm: getArm(0.35),
      shoulderLift: 2 + 3 * sampleSine(timeSec, 0.75),
      eyeOpenness: 1,
      smile: 1
    });
  },

  'shake-legs': ({ timeSec }) => {
    const leftLift = easeWindow(timeSec % 16, 1, 8, 1.2);
    const rightLift = easeWindow(timeSec % 16, 9, 16, 1.2);
    const shift = 26 + 11 * sampleSine(timeSec, 0.5);
    return createStandingScene({
      ...poseBothArms(createArm(24, 36, { wristAngle: 14, spread: 0.4 })),
      leftFoot: { lift: 40 * leftLift, shift: -shift * leftLift },
      rightFoot: { lift: 40 * rightLift, shift: shift * rightLift },
      hipShift: 20 * (leftLift - rightLift),
      lean: 4 * (leftLift - rightLift),
      eyeOpenness: 1
    });
  },

  bounce: ({ timeSec }) =>
    createStandingScene({
      ...poseBothArms(
        createArm(14 + 3 * sampleSine(timeSec, 1, -0.1), 10 + 8 * sampleSine(timeSec, 1, -0.2), {
          wristAngle: 12 * sampleSine(timeSec, 1, -0.3)
        })
      ),
      crouch: 9 + 8 * sampleSine(timeSec, 1),
      shoulderLift: -3 * sampleSine(timeSec, 1, -0.15),
      smile: 1
    }),

  'arm-raise': ({ breathLevel }) =>
    createStandingScene({
      ...poseBothArms(interpolateValues(ARMS.hanging, OVERHEAD_ARM, breathLevel)),
      headNod: -0.6 * breathLevel
    }),

  'side-stretch-left': createSideStretch(-1),
  'side-stretch-right': createSideStretch(1),

  'chest-open': ({ breathLevel }) => {
    const openArm = createArm(42, 66, { thumbSide: 1, spread: 0.8, curl: 0, wristAngle: 10 });
    return {
      ...createStandingScene({
        ...poseBothArms(interpolateValues(ARMS.hanging, openArm, breathLevel)),
        shoulderSpread: 4 * breathLevel,
        headNod: 0.3 - breathLevel
      }),
      drawBehind: (context) => drawHalo(context, [CENTER_X, 480], breathLevel, COLORS.lamp)
    };
  }
};
