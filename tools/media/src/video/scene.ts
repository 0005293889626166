import { type Context, drawTransformed } from '../drawing/shapes';

import { type CloseUpPose, drawCloseUp } from './figure/closeUp';
import { drawFigure } from './figure/figure';
import { MAIN_APPEARANCE, PARTNER_APPEARANCE, type Pose, type Posture } from './figure/pose';
import { interpolateValues } from './motion';
import { CENTER_X, drawInset, GROUND_Y } from './stage';

const LAYOUTS = {
  seated: { posture: 'crossLegged', scale: 1.6 },
  standing: { posture: 'standing', scale: 1.02 },
  pair: { posture: 'standing', scale: 0.94 },
  bench: { posture: 'bench', scale: 0.96 }
} satisfies Record<string, { posture: Posture; scale: number }>;

type DrawLayer = (context: Context) => void;

type Subject =
  /** The second pose is the partner's. It is mirrored, so that "right" means "towards the other" for both. */
  { layout: keyof typeof LAYOUTS; poses: Pose[] } | { layout: 'closeUp'; hands: CloseUpPose } | { layout: 'diagram' };

export type Scene = Subject & { drawBehind?: DrawLayer; drawInFront?: DrawLayer };

type AnimationInput = {
  /** Time since the start of the step. */
  timeSec: number;
  /** Lung volume from 0 to 1. */
  breathLevel: number;
  /** Number of this step's breath cues that have passed, with a fractional part. */
  cueProgress: number;
};

export type Animation = (input: AnimationInput) => Scene;

const drawSubject = (context: Context, subject: Subject, breathLevel: number) => {
  if (subject.layout === 'diagram') return;
  if (subject.layout === 'closeUp') return drawInset(context, () => drawCloseUp(context, subject.hands));
  const { posture, scale } = LAYOUTS[subject.layout];
  subject.poses.forEach((pose, index) => {
    const isPartner = index === 1;
    const appearance = isPartner ? PARTNER_APPEARANCE : MAIN_APPEARANCE;
    drawTransformed(context, { origin: [CENTER_X, GROUND_Y], scale, isMirrored: isPartner }, () =>
      drawFigure(context, { pose, posture, appearance, breathLevel })
    );
  });
};

export const drawScene = (context: Context, scene: Scene, breathLevel: number) => {
  scene.drawBehind?.(context);
  drawSubject(context, scene, breathLevel);
  scene.drawInFront?.(context);
};

const blendLayers =
  (from: DrawLayer | undefined, to: DrawLayer | undefined, amount: number): DrawLayer =>
  (context) => {
    context.globalAlpha = 1 - amount;
    from?.(context);
    context.globalAlpha = amount;
    to?.(context);
    context.globalAlpha = 1;
  };

/** Moves the subject of `from` towards that of `to`. Returns null if the two have no subject in common. */
export const blendScenes = (from: Scene, to: Scene, amount: number): Scene | null => {
  const layers = {
    drawBehind: blendLayers(from.drawBehind, to.drawBehind, amount),
    drawInFront: blendLayers(from.drawInFront, to.drawInFront, amount)
  };
  if (from.layout === 'closeUp' && to.layout === 'closeUp') {
    return { ...layers, layout: to.layout, hands: interpolateValues(from.hands, to.hands, amount) };
  }
  if ('poses' in from && 'poses' in to && from.layout === to.layout) {
    const poses = to.poses.map((pose, index) => interpolateValues(from.poses[index]!, pose, amount));
    return { ...layers, layout: to.layout, poses };
  }
  return null;
};
