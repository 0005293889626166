import { drawTransformed } from '../drawing/shapes';
import { getAnimation } from '../video/animations';
import { drawScene, type Scene } from '../video/scene';
import { CENTER_X } from '../video/stage';

import { PALETTES } from './palettes';
import { COVER_SIZE, type CoverDesign, type DrawCover, drawHill } from './scenery';

/** The square of the video frame that a cover shows. Standing figures are cropped, so that they read in a list. */
const CROPS: Record<Scene['layout'], { top: number; size: number }> = {
  seated: { top: 170, size: 710 },
  standing: { top: 165, size: 500 },
  pair: { top: 150, size: 590 },
  bench: { top: 160, size: 700 },
  closeUp: { top: 202, size: 620 },
  diagram: { top: 202, size: 620 }
};

const createStill =
  (animation: string, timeSec: number): DrawCover =>
  (cover) => {
    const breathLevel = 0.8;
    const scene = getAnimation(animation)({ timeSec, breathLevel, cueProgress: 7 });
    const { top, size } = CROPS[scene.layout];
    const scale = COVER_SIZE / size;
    drawHill(cover, 335, 0.1);
    drawHill(cover, 400, 0.7);
    drawTransformed(cover.context, { origin: [COVER_SIZE / 2 - CENTER_X * scale, -top * scale], scale }, () =>
      drawScene(cover.context, scene, breathLevel)
    );
  };

export const drawVideoCover = createStill('slow-breathing', 0);

export const VIDEO_DESIGNS: Record<string, CoverDesign> = {
  'shoulders-and-neck': { palette: PALETTES.teal, draw: createStill('neck-tilt', 5) },
  'finger-trace-breathing': { palette: PALETTES.blue, draw: createStill('finger-trace', 0) },
  'butterfly-tap': { palette: PALETTES.violet, draw: createStill('arms-crossed', 0) },
  'shaking-out': { palette: PALETTES.green, draw: createStill('shake-arms', 0.25) },
  'side-stretch': { palette: PALETTES.indigo, draw: createStill('side-stretch-right', 10) },
  'hand-massage': { palette: PALETTES.rose, draw: createStill('hands-resting', 0) },
  'lesson-the-loop': { palette: PALETTES.indigo, draw: createStill('escalating', 15.3) },
  'lesson-the-pause': { palette: PALETTES.teal, draw: createStill('pausing', 6) },
  'lesson-three-moves': { palette: PALETTES.blue, draw: createStill('reflecting-back', 8) },
  'lesson-small-repairs': { palette: PALETTES.rose, draw: createStill('apologising', 15) },
  'lesson-gate-not-wall': { palette: PALETTES.green, draw: createStill('drawing-boundary', 10) },
  'lesson-wave-of-guilt': { palette: PALETTES.violet, draw: createStill('riding-wave', 7.4) }
};
