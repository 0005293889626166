import { createCanvas } from '@napi-rs/canvas';

import type { TimeRange } from '../../../../domain/src/content/types';
import type { BreathCue } from '../../../../domain/src/practice/cues';

import { getAnimation } from './animations';
import { createBreathKeyframes, getCueProgress } from './breath';
import { easeBetween, sampleKeyframes } from './motion';
import { blendScenes, drawScene, type Scene } from './scene';
import { drawBackground, FRAME_WIDTH, STAGE_HEIGHT, STAGE_TOP } from './stage';

const POSE_TRANSITION_SEC = 2.2;
const DISSOLVE_SEC = 0.9;

export type Storyboard = { steps: (TimeRange & { animation: string })[]; breathCues: BreathCue[]; durationSec: number };

const dissolvePixels = (from: Uint8Array, to: Uint8Array, amount: number) =>
  from.map((value, index) => Math.round(value + (to[index]! - value) * amount));

/** Returns a function that gives the RGBA pixels of the stage at `timeSec`. */
export const createStageRenderer = ({ steps, breathCues, durationSec }: Storyboard) => {
  if (steps.length === 0) throw new Error('steps is empty; a video needs at least one step.');
  const breathKeyframes = createBreathKeyframes(breathCues, durationSec);
  const sceneGetters = steps.map(({ startSec, endSec, animation }) => {
    const createScene = getAnimation(animation);
    const stepCues = breathCues.filter((cue) => cue.startSec >= startSec && cue.startSec < endSec);
    return (timeSec: number, breathLevel: number) =>
      createScene({
        timeSec: Math.max(0, timeSec - startSec),
        breathLevel,
        cueProgress: getCueProgress(stepCues, timeSec)
      });
  });

  const canvas = createCanvas(FRAME_WIDTH, STAGE_HEIGHT);
  const context = canvas.getContext('2d');
  context.translate(0, -STAGE_TOP);
  drawBackground(context);
  const background = context.getImageData(0, 0, FRAME_WIDTH, STAGE_HEIGHT);

  const renderScene = (scene: Scene, breathLevel: number) => {
    context.reset();
    context.putImageData(background, 0, 0);
    context.translate(0, -STAGE_TOP);
    drawScene(context, scene, breathLevel);
    return canvas.data();
  };

  return (timeSec: number): Uint8Array => {
    const breathLevel = sampleKeyframes(timeSec, breathKeyframes);
    const stepIndex = Math.max(
      0,
      steps.findLastIndex((step) => step.startSec <= timeSec)
    );
    const elapsedSec = timeSec - steps[stepIndex]!.startSec;
    const scene = sceneGetters[stepIndex]!(timeSec, breathLevel);
    if (stepIndex === 0 || elapsedSec >= POSE_TRANSITION_SEC) return renderScene(scene, breathLevel);

    const previousScene = sceneGetters[stepIndex - 1]!(timeSec, breathLevel);
    const blendedScene = blendScenes(previousScene, scene, easeBetween(elapsedSec, 0, POSE_TRANSITION_SEC));
    if (blendedScene) return renderScene(blendedScene, breathLevel);
    if (elapsedSec >= DISSOLVE_SEC) return renderScene(scene, breathLevel);
    return dissolvePixels(
      renderScene(previousScene, breathLevel),
      renderScene(scene, breathLevel),
      easeBetween(elapsedSec, 0, DISSOLVE_SEC)
    );
  };
};
