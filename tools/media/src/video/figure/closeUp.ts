import { addAlpha } from '../../drawing/colors';
import type { Point } from '../../drawing/geometry';
import { type Context, drawTransformed, fillPath, fillRoundedRect, strokePath } from '../../drawing/shapes';
import { easeBetween } from '../motion';

import { drawHand, formatFingertip, type HandShape, layOutDigits } from './hand';
import { MAIN_APPEARANCE } from './pose';

/** The viewer's own hands: the left shows its palm, and the right, seen from the back, works on it. */
export type CloseUpPose = {
  left: { curl: number; spread: number };
  /** `x` and `y` locate the tip of the index finger, in the left hand's units. */
  right: { x: number; y: number; rotation: number; curl: number; spread: number };
};

export const LEFT_HAND_TRANSFORM = { origin: [366, 690] as Point, scale: 2 };

const RIGHT_HAND_COLORS = { skin: '#CF9068', skinShade: '#A96C4B' };
const LEFT_HAND_COLORS = { skin: '#EBB58F', skinShade: '#CB8F69' };
const NAIL_COLOR = '#EDC0A5';
const PALM_CREASES = 'M-36,-76 Q-4,-62 -6,-20 M-32,-84 Q0,-76 24,-56 M-14,-94 Q12,-80 38,-84';

export const layOutLeftDigits = (left: CloseUpPose['left']) => layOutDigits({ ...left, thumbSide: -1 });

const drawForearmAndHand = (context: Context, shape: HandShape, colors: typeof LEFT_HAND_COLORS) => {
  drawHand(context, shape, colors);
  fillPath(context, 'M-32,28 Q-44,50 -50,320 H50 Q44,50 32,28Z', MAIN_APPEARANCE.top);
  fillRoundedRect(context, [-33, 10, 66, 22], 6, MAIN_APPEARANCE.topShade);
};

const drawLeftHand = (context: Context, left: CloseUpPose['left']) => {
  drawForearmAndHand(context, { ...left, thumbSide: -1 }, LEFT_HAND_COLORS);
  strokePath(context, PALM_CREASES, addAlpha(LEFT_HAND_COLORS.skinShade, 0.7), 1.6);
  // Curled fingertips lie over the palm and need an outline of their own.
  const outlineColor = addAlpha(LEFT_HAND_COLORS.skinShade, easeBetween(left.curl, 0.35, 0.7));
  for (const digit of layOutLeftDigits(left)) {
    strokePath(context, formatFingertip(digit), outlineColor, 3);
    fillPath(context, formatFingertip(digit), LEFT_HAND_COLORS.skin);
  }
};

const drawRightHand = (context: Context, { x, y, rotation, curl, spread }: CloseUpPose['right']) => {
  const shape = { curl, spread, indexCurl: 0, thumbSide: -1 };
  const [tipX, tipY] = layOutDigits(shape)[0]!.tip;
  drawTransformed(context, { origin: [x, y], rotation, scale: 0.8 }, () => {
    context.translate(-tipX, -tipY);
    drawForearmAndHand(context, shape, RIGHT_HAND_COLORS);
    layOutDigits(shape).forEach(({ tip, bearing }, index) => {
      const color = addAlpha(NAIL_COLOR, index === 0 ? 1 : easeBetween(curl, 0.4, 0.1));
      drawTransformed(context, { origin: tip, rotation: bearing }, () =>
        fillRoundedRect(context, [-5, -6, 10, 13], 4.5, color)
      );
    });
  });
};

export const drawCloseUp = (context: Context, { left, right }: CloseUpPose) =>
  drawTransformed(context, LEFT_HAND_TRANSFORM, () => {
    drawLeftHand(context, left);
    drawRightHand(context, right);
  });
