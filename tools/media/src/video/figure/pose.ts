/** Angles are in degrees from hanging straight down; positive is away from the body. */
export type ArmPose = {
  upperAngle: number;
  forearmAngle: number;
  /** Relative to the forearm. */
  wristAngle: number;
  /** Below 1 where the forearm points at the viewer. */
  forearmScale: number;
  curl: number;
  spread: number;
  /** -1 shows the back of the hand and 1 shows the palm. */
  thumbSide: number;
};

/** Left and right are the viewer's, as in a mirror. Lengths are in figure units, with the origin at the pelvis. */
export type Pose = {
  x: number;
  hipShift: number;
  crouch: number;
  /** Sideways bend of the spine, in degrees. */
  lean: number;
  /** Rotation about the vertical axis, from -1 (left) to 1 (right); `headTurn` likewise. */
  bodyTurn: number;
  shoulderLift: number;
  shoulderSpread: number;
  headTurn: number;
  /** In degrees. */
  headTilt: number;
  /** From -1 (looking up) to 1 (bowed). */
  headNod: number;
  eyeOpenness: number;
  /** From -1 (unhappy) to 1. */
  smile: number;
  /** From -1 (worried) to 1 (angry). */
  frown: number;
  mouthOpenness: number;
  leftArm: ArmPose;
  rightArm: ArmPose;
  leftFoot: FootPose;
  rightFoot: FootPose;
};

export type FootPose = { lift: number; shift: number };
export type Posture = 'standing' | 'crossLegged' | 'bench';

export type Appearance = {
  skin: string;
  skinShade: string;
  hair: string;
  hairStyle: 'bun' | 'curls';
  top: string;
  topShade: string;
  trousers: string;
  trousersShade: string;
};

export const MAIN_APPEARANCE: Appearance = {
  skin: '#DDA078',
  skinShade: '#BF7F5B',
  hair: '#3B2430',
  hairStyle: 'bun',
  top: '#F6D9A8',
  topShade: '#DDB47A',
  trousers: '#C9705F',
  trousersShade: '#AC5B50'
};

export const PARTNER_APPEARANCE: Appearance = {
  skin: '#B67B56',
  skinShade: '#8F583C',
  hair: '#241A24',
  hairStyle: 'curls',
  top: '#BBA2E6',
  topShade: '#9A80CB',
  trousers: '#557AAB',
  trousersShade: '#446591'
};

export const createArm = (upperAngle: number, forearmAngle: number, overrides: Partial<ArmPose> = {}): ArmPose => ({
  upperAngle,
  forearmAngle,
  wristAngle: 0,
  forearmScale: 1,
  curl: 0.1,
  spread: 0.1,
  thumbSide: -1,
  ...overrides
});

export const ARMS = {
  hanging: createArm(10, 2, { curl: 0.25, wristAngle: -5 }),
  onKnee: createArm(14, 24, { forearmScale: 0.85, wristAngle: 4, curl: 0.25 }),
  onChest: createArm(7, -128, { forearmScale: 0.8, wristAngle: -4, spread: 0.25 }),
  onBelly: createArm(12, -68, { forearmScale: 0.78, wristAngle: -14, spread: 0.25 }),
  onHip: createArm(42, -50, { wristAngle: -6, forearmScale: 0.82, curl: 0.45 }),
  offering: createArm(18, 82, { wristAngle: 8, spread: 0.4, thumbSide: 1, forearmScale: 0.8 }),
  raised: createArm(20, 160, { wristAngle: 16, spread: 0.5, curl: 0, thumbSide: 1, forearmScale: 0.9 })
};

export const STANDING_POSE: Pose = {
  x: 0,
  hipShift: 0,
  crouch: 0,
  lean: 0,
  bodyTurn: 0,
  shoulderLift: 0,
  shoulderSpread: 0,
  headTurn: 0,
  headTilt: 0,
  headNod: 0,
  eyeOpenness: 0,
  smile: 0.7,
  frown: 0,
  mouthOpenness: 0,
  leftArm: ARMS.hanging,
  rightArm: ARMS.hanging,
  leftFoot: { lift: 0, shift: 0 },
  rightFoot: { lift: 0, shift: 0 }
};

export const poseBothArms = (arm: ArmPose) => ({ leftArm: arm, rightArm: arm });

export const SEATED_POSE: Pose = { ...STANDING_POSE, ...poseBothArms(ARMS.onKnee) };
