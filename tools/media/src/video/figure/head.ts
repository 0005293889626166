import { addAlpha } from '../../drawing/colors';
import { movePoint } from '../../drawing/geometry';
import {
  type Context,
  drawClipped,
  drawTransformed,
  fillCircle,
  fillEllipse,
  fillPath,
  strokePath
} from '../../drawing/shapes';

import type { Appearance, Pose } from './pose';

const FACE_PATH = 'M-35,-6 C-35,-54 35,-54 35,-6 C35,24 19,42 0,42 C-19,42 -35,24 -35,-6Z';
const FEATURE_COLOR = '#38202A';
const LIP_COLOR = '#5E262B';
const CHEEK_COLOR = addAlpha('#E8685C', 0.26);

/** Draws the right half of the face; the caller mirrors it. */
const drawEyeAndCheek = (context: Context, { eyeOpenness, frown }: Pose) => {
  fillEllipse(context, [21, 15], 7.5, 5.5, CHEEK_COLOR);
  strokePath(context, `M8,${-10 + 3 * frown} Q14,-13 21,${-9.5 - 2 * frown}`, FEATURE_COLOR, 1.9);
  if (eyeOpenness < 0.35) strokePath(context, 'M8.5,1.5 Q14.5,7 20.5,1.5', FEATURE_COLOR, 2.1);
  else fillEllipse(context, [14, 2], 3, 3.8 * eyeOpenness, FEATURE_COLOR);
};

const drawFeatures = (context: Context, pose: Pose, appearance: Appearance) => {
  const { headTurn, headNod, smile, mouthOpenness } = pose;
  context.translate(15 * headTurn, 7 * headNod);
  context.scale(1 - 0.16 * headTurn ** 2, 1 - 0.08 * Math.abs(headNod));
  for (const isMirrored of [true, false]) {
    drawTransformed(context, { isMirrored }, () => drawEyeAndCheek(context, pose));
  }
  strokePath(context, `M${-3.5 + 3 * headTurn},14 q3.5,3.5 7,0`, appearance.skinShade, 2.2);
  const cornerY = 26 - 2 * smile;
  const curveY = 26 + 4.5 * smile;
  const mouth = `M-8,${cornerY} Q0,${curveY - 3 * mouthOpenness} 8,${cornerY} Q0,${curveY + 8 * mouthOpenness} -8,${cornerY}Z`;
  fillPath(context, mouth, LIP_COLOR);
  strokePath(context, mouth, LIP_COLOR, 2.1);
};

const drawBackHair = (context: Context, { headTurn, headNod }: Pose, { hair, hairStyle }: Appearance) => {
  if (hairStyle === 'bun') {
    fillCircle(context, [-17 * headTurn, -55 - 3 * headNod], 18, hair);
    fillEllipse(context, [-4 * headTurn, -11], 41, 40, hair);
    return;
  }
  fillCircle(context, [-4 * headTurn, -15], 30, hair);
  for (let bearing = -100; bearing <= 100; bearing += 25) {
    fillCircle(context, movePoint([-4 * headTurn, -15], bearing - 12 * headTurn, 30), 14, hair);
  }
};

const drawFringe = (context: Context, { headTurn, headNod }: Pose, { hair, hairStyle }: Appearance) => {
  if (hairStyle === 'bun') {
    const parting = [8 + 12 * headTurn, -31 + 6 * headNod];
    fillPath(context, `M-36,2 C-32,-22 -6,-14 ${parting} Q31,-20 36,2 C48,-63 -48,-63 -36,2Z`, hair);
    return;
  }
  fillEllipse(context, [0, -37], 27, 11, hair);
  for (let x = -30; x <= 30; x += 12) fillCircle(context, [x, -35 + x ** 2 / 75 + 4 * headNod], 10.5, hair);
};

/** The origin is the centre of the face. */
export const drawHead = (context: Context, pose: Pose, appearance: Appearance) => {
  const drawEar = (side: number) =>
    fillEllipse(context, [side * (35.5 - 7 * Math.abs(pose.headTurn)), 5], 5.5, 8.5, appearance.skin);
  drawBackHair(context, pose, appearance);
  drawEar(-1);
  drawEar(1);
  context.save();
  // The shear moves the chin in the direction of the turn.
  context.transform(1, 0, 0.09 * pose.headTurn, 1, 0, 0);
  fillPath(context, FACE_PATH, appearance.skin);
  context.restore();
  drawClipped(context, FACE_PATH, () => drawFeatures(context, pose, appearance));
  drawFringe(context, pose, appearance);
};
