import { addAlpha, COLORS } from '../../drawing/colors';
import { formatPolyline, movePoint, sampleCurve } from '../../drawing/geometry';
import { type Context, drawGlow, fillPath, strokePath } from '../../drawing/shapes';
import { type ArmPose, ARMS, createArm } from '../figure/pose';
import { easeBetween, easeWindow, interpolateValues, sampleKeyframes } from '../motion';
import type { Animation } from '../scene';

import { addNod, addSpeech, createPairScene, FACING_POSE, POSITIONS, TENSE_POSE } from './pairPoses';
import { drawAngrySpeech } from './props';

const STEADY_POSE = { ...FACING_POSE, x: POSITIONS.near, smile: 0.6 };
const OUTSIDE_POSE = { ...FACING_POSE, x: POSITIONS.far, smile: 0.45 };

/** An oval around the left figure, drawn clockwise from the ground as `progress` runs from 0 to 1. */
const drawBoundary = (context: Context, progress: number) => {
  const outline = formatPolyline(
    sampleCurve(80, (position) => {
      const [x, y] = movePoint([0, 0], -142 + 284 * position * progress, 1);
      return [248 + 165 * x, 570 + 340 * y];
    })
  );
  const alpha = easeBetween(progress, 0, 0.05);
  fillPath(context, outline, addAlpha(COLORS.sea, 0.13 * easeBetween(progress, 0.9, 1)));
  strokePath(context, outline, addAlpha(COLORS.sea, 0.2 * alpha), 18);
  strokePath(context, outline, addAlpha(COLORS.sea, alpha), 5);
};

export const BOUNDARY_ANIMATIONS: Record<string, Animation> = {
  'drawing-boundary': ({ timeSec }) => {
    const rightArm = sampleKeyframes<ArmPose>(timeSec, [
      [1.5, ARMS.hanging],
      [4.5, createArm(120, 165, { thumbSide: 1, curl: 0, spread: 0.4 })],
      [8, { ...ARMS.offering, upperAngle: 14, forearmAngle: 44 }]
    ]);
    return {
      ...createPairScene(
        timeSec,
        { ...STEADY_POSE, rightArm },
        addNod(OUTSIDE_POSE, timeSec, easeBetween(timeSec, 8, 10))
      ),
      drawBehind: (context) => drawBoundary(context, easeBetween(timeSec, 1.5, 8))
    };
  },

  'holding-boundary': ({ timeSec }) => {
    const loopSec = timeSec % 9;
    const protest = easeWindow(loopSec, 0.5, 6, 1.4);
    const right = interpolateValues({ ...OUTSIDE_POSE, smile: -0.2 }, { ...TENSE_POSE, x: POSITIONS.far }, protest);
    return {
      ...createPairScene(
        timeSec,
        { ...STEADY_POSE, leftArm: ARMS.onChest },
        addSpeech(right, timeSec, protest, { ...ARMS.offering, upperAngle: 10, forearmAngle: 42 })
      ),
      drawBehind: (context) => {
        const travel = easeBetween(loopSec, 1.5, 5);
        drawBoundary(context, 1);
        drawGlow(context, [352, 306], 80, COLORS.sea, 0.8 * easeWindow(loopSec, 4, 7.5, 1.4));
        drawAngrySpeech(
          context,
          [500 - 108 * travel, 246 + 36 * travel],
          0.8 * easeBetween(loopSec, 0.8, 2) * easeBetween(loopSec, 7.5, 4.2)
        );
      }
    };
  }
};
