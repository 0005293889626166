import { formatCircle } from '../../drawing/geometry';
import { type Context, fillPath, strokePath } from '../../drawing/shapes';
import { ARMS } from '../figure/pose';
import { easeBetween, easeWindow, sampleSine } from '../motion';
import type { Animation, Scene } from '../scene';

import { addNod, addSpeech, createPairScene, FACING_POSE, POSITIONS } from './pairPoses';
import { drawBubble, drawSpeech } from './props';

const ATTENTIVE_POSE = { ...FACING_POSE, smile: 0.5, frown: -0.3, lean: 2 };

/** `leftSpeech` and `rightSpeech` run from 0 (listening) to 1 (speaking). */
const createConversationScene = (
  timeSec: number,
  leftSpeech: number,
  rightSpeech: number,
  leftPose = ATTENTIVE_POSE
): Scene => ({
  ...createPairScene(
    timeSec,
    addNod(addSpeech(leftPose, timeSec, leftSpeech), timeSec, rightSpeech),
    addNod(addSpeech(ATTENTIVE_POSE, timeSec, rightSpeech), timeSec, leftSpeech)
  ),
  drawBehind: (context) => {
    drawSpeech(context, -1, leftSpeech, timeSec);
    drawSpeech(context, 1, rightSpeech, timeSec);
  }
});

const drawRainCloud = (context: Context) => {
  const color = '#4B74A8';
  fillPath(
    context,
    `${formatCircle([-20, -4], 13)}${formatCircle([0, -13], 19)}${formatCircle([20, -4], 13)}M-20,-4 H20 V9 H-20Z`,
    color
  );
  strokePath(context, 'M-16,18 v8 M0,18 v13 M16,18 v8', color, 4.5);
};

export const CONVERSATION_ANIMATIONS: Record<string, Animation> = {
  together: ({ timeSec }) => {
    const getPose = (phase: number) => ({
      ...FACING_POSE,
      x: POSITIONS.near,
      headTilt: 2 + 4 * sampleSine(timeSec, 9, phase)
    });
    return createPairScene(timeSec, getPose(0), { ...getPose(0.4), leftArm: ARMS.onHip });
  },

  speaking: ({ timeSec }) =>
    createConversationScene(timeSec, easeBetween(timeSec, 0.8, 2.2), 0, { ...ATTENTIVE_POSE, leftArm: ARMS.onChest }),

  listening: ({ timeSec }) => createConversationScene(timeSec, 0, easeBetween(timeSec, 0.8, 2.2)),

  'taking-turns': ({ timeSec }) =>
    createConversationScene(timeSec, easeWindow(timeSec % 12, 0.3, 6, 1.2), easeWindow(timeSec % 12, 6.3, 12, 1.2)),

  'reflecting-back': ({ timeSec }) => {
    const loopSec = timeSec % 13;
    return {
      ...createConversationScene(timeSec, easeWindow(loopSec, 5.5, 11, 1.2), easeWindow(loopSec, 0.5, 5.5, 1.2)),
      drawBehind: (context) => {
        drawBubble(context, 1, easeWindow(loopSec, 0.8, 13, 1), () => drawRainCloud(context));
        drawBubble(context, -1, easeWindow(loopSec, 5.8, 13, 1), () => drawRainCloud(context));
      }
    };
  }
};
