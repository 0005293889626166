import { ARMS, createArm, type Pose, STANDING_POSE } from '../figure/pose';
import { easeWindow, interpolateValues, sampleSine } from '../motion';
import type { Scene } from '../scene';

const STRIDE_LENGTH = 40;

/** Resting positions are whole strides apart, so that both feet end on the ground. */
export const POSITIONS = { near: -120, normal: -160, far: -200 };

export const FACING_POSE: Pose = {
  ...STANDING_POSE,
  x: POSITIONS.normal,
  bodyTurn: 0.7,
  headTurn: 0.85,
  eyeOpenness: 1
};

export const TENSE_POSE: Pose = { ...FACING_POSE, smile: -0.6, frown: 1, shoulderLift: 5, lean: 6 };

export const WITHDRAWN_POSE: Pose = {
  ...FACING_POSE,
  x: POSITIONS.far,
  bodyTurn: -0.7,
  headTurn: -1,
  headNod: 0.7,
  headTilt: -6,
  lean: -6,
  shoulderLift: 5,
  smile: -0.5,
  frown: -0.8,
  leftArm: createArm(8, -104, { curl: 0.5, wristAngle: -16, forearmScale: 0.8 }),
  rightArm: createArm(8, -86, { curl: 0.4, wristAngle: -20, forearmScale: 0.85 })
};

const addBlink = (pose: Pose, timeSec: number): Pose => ({
  ...pose,
  eyeOpenness: pose.eyeOpenness * (1 - easeWindow(timeSec % 4.7, 4.3, 4.6, 0.15))
});

/** Derives the feet from `pose.x`: one foot stays planted while the other moves a stride. */
const addFootsteps = (pose: Pose): Pose => {
  const phase = pose.x / STRIDE_LENGTH - Math.floor(pose.x / STRIDE_LENGTH);
  const shift = STRIDE_LENGTH * Math.min(phase, 1 - phase);
  const lift = 7 * sampleSine(phase, 1);
  return {
    ...pose,
    rightFoot: { shift, lift: Math.max(0, lift) },
    leftFoot: { shift: -shift, lift: Math.max(0, -lift) }
  };
};

/** Moves the mouth and the nearer forearm; `amount` runs from 0 (silent) to 1. */
export const addSpeech = (pose: Pose, timeSec: number, amount: number, arm = ARMS.offering): Pose => ({
  ...pose,
  mouthOpenness: amount * Math.max(0, 0.4 + 0.35 * sampleSine(timeSec, 0.43) + 0.25 * sampleSine(timeSec, 1.1)),
  rightArm: interpolateValues(
    pose.rightArm,
    { ...arm, forearmAngle: arm.forearmAngle + 8 * sampleSine(timeSec, 2.6) },
    amount
  )
});

export const addNod = (pose: Pose, timeSec: number, amount: number): Pose => {
  const nod = amount * easeWindow(timeSec % 5, 1.5, 4.5) * (0.5 + 0.5 * sampleSine(timeSec, 1.25));
  return { ...pose, headNod: pose.headNod + 0.6 * nod, headTilt: pose.headTilt + 3 * amount + 4 * nod };
};

export const createPairScene = (
  timeSec: number,
  left: Pose,
  right: Pose,
  layout: 'pair' | 'bench' = 'pair'
): Scene => ({
  layout,
  poses: [addBlink(left, timeSec), addBlink(right, timeSec + 2)].map(addFootsteps)
});
