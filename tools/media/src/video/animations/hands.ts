import { COLORS } from '../../drawing/colors';
import { formatCircle, movePoint, type Point } from '../../drawing/geometry';
import { drawTransformed, strokePath } from '../../drawing/shapes';
import { type CloseUpPose, layOutLeftDigits, LEFT_HAND_TRANSFORM } from '../figure/closeUp';
import type { Digit } from '../figure/hand';
import { easeBetween, type Keyframe, sampleKeyframes, sampleSine } from '../motion';
import type { Animation, Scene } from '../scene';

const SPREAD_HAND = { curl: 0, spread: 1 };
const RELAXED_HAND = { curl: 0.05, spread: 0.6 };
const HIDDEN_RIGHT_HAND = { x: 190, y: -10, rotation: -55, curl: 0.9, spread: 0 };
const FINGER_STROKE_SEC = 4;

/** The digits from the thumb to the little finger. */
const listDigits = (hand: CloseUpPose['left']) => {
  const digits = layOutLeftDigits(hand);
  return [digits.at(-1)!, ...digits.slice(0, -1)];
};

/** The right index finger touches the left hand at the given point. */
const createTouchScene = (left: CloseUpPose['left'], [x, y]: Point): Scene => ({
  layout: 'closeUp',
  hands: { left, right: { ...HIDDEN_RIGHT_HAND, x, y, rotation: -48 - 0.04 * y } },
  drawInFront: (context) =>
    drawTransformed(context, LEFT_HAND_TRANSFORM, () => strokePath(context, formatCircle([x, y], 17), COLORS.sea, 3))
});

const interpolatePoints = (from: Point, to: Point, amount: number): Point => [
  from[0] + (to[0] - from[0]) * amount,
  from[1] + (to[1] - from[1]) * amount
];

/** `side` -1 is the edge of the digit that faces the thumb. */
const getDigitRoot = ({ base, bearing, radius }: Digit, side: number) =>
  movePoint(movePoint(base, bearing, 12), bearing + 90 * side, radius);

/** Position on the hand's outline. Each digit takes two units of `progress`: one up and one down. */
const getTracePoint = (progress: number) => {
  const digits = listDigits(SPREAD_HAND);
  const index = Math.min(digits.length - 1, Math.floor(progress / 2));
  const digit = digits[index]!;
  const nextDigit = digits[index + 1];
  const phase = progress - 2 * index - 1;
  const tipPoint = movePoint(digit.tip, digit.bearing - 90 + 180 * easeBetween(phase, -0.35, 0.35), digit.radius);
  const endPoint = nextDigit ? getDigitRoot(nextDigit, -1) : getDigitRoot(digit, 1);
  if (phase < 0) return interpolatePoints(tipPoint, getDigitRoot(digit, -1), -phase);
  return interpolatePoints(
    interpolatePoints(tipPoint, getDigitRoot(digit, 1), phase),
    endPoint,
    easeBetween(phase, 0.7, 1)
  );
};

const getFingerStrokePoint = (timeSec: number): Point => {
  const digits = listDigits(RELAXED_HAND);
  const keyframes = [...digits, digits[0]!].flatMap(({ base, tip }, index): Keyframe<{ x: number; y: number }>[] => [
    [index * FINGER_STROKE_SEC, { x: base[0], y: base[1] }],
    [(index + 0.7) * FINGER_STROKE_SEC, { x: tip[0], y: tip[1] }]
  ]);
  const { x, y } = sampleKeyframes(timeSec % (digits.length * FINGER_STROKE_SEC), keyframes);
  return [x, y];
};

const TRACE_CUE_COUNT = 10;

export const HAND_ANIMATIONS: Record<string, Animation> = {
  'open-hand': ({ timeSec, breathLevel }) => {
    const openness = easeBetween(timeSec, 0.5, 5) * (0.85 + 0.15 * breathLevel);
    return {
      layout: 'closeUp',
      hands: { left: { curl: 0.3 * (1 - openness), spread: openness }, right: HIDDEN_RIGHT_HAND }
    };
  },

  'finger-trace': ({ cueProgress }) =>
    createTouchScene(SPREAD_HAND, getTracePoint(Math.min(TRACE_CUE_COUNT, cueProgress))),

  'finger-trace-back': ({ cueProgress }) =>
    createTouchScene(SPREAD_HAND, getTracePoint(Math.max(0, TRACE_CUE_COUNT - cueProgress))),

  'rub-palms': ({ timeSec }) => {
    const [x, y] = movePoint([-62, -140], -28, 20 * sampleSine(timeSec, 1.5));
    return {
      layout: 'closeUp',
      hands: { left: { curl: 0, spread: 0.2 }, right: { x, y, rotation: -32, curl: 0, spread: 0.1 } }
    };
  },

  'palm-circles': ({ timeSec }) => createTouchScene(RELAXED_HAND, movePoint([2, -66], timeSec * 90, 19)),

  'thumb-circles': ({ timeSec }) => createTouchScene(RELAXED_HAND, movePoint([-28, -38], timeSec * 110, 10)),

  'finger-strokes': ({ timeSec }) => createTouchScene(RELAXED_HAND, getFingerStrokePoint(timeSec)),

  'fist-release': ({ breathLevel }) => ({
    layout: 'closeUp',
    hands: { left: { curl: breathLevel, spread: 1 - breathLevel }, right: HIDDEN_RIGHT_HAND }
  }),

  'hands-resting': ({ breathLevel }) => ({
    layout: 'closeUp',
    hands: {
      left: { curl: 0.2 - 0.12 * breathLevel, spread: 0.3 + 0.1 * breathLevel },
      right: { x: -62, y: -84 - 3 * breathLevel, rotation: -60, curl: 0.08, spread: 0.1 }
    }
  })
};
