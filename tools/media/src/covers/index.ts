import { createCanvas } from '@napi-rs/canvas';

import type { PlayableType } from '../../../../domain/src/content/types';
import { createRandom } from '../random';

import { drawBreathingCover } from './breathing';
import { drawMeditationCover } from './meditation';
import { PALETTES } from './palettes';
import { drawRegulationCover } from './regulation';
import { COVER_SIZE, type DrawCover, drawSky } from './scenery';
import { drawSoundCover, SOUND_DESIGNS } from './sounds';
import { drawStoryCover, STORY_DESIGNS } from './stories';
import { drawVideoCover, VIDEO_DESIGNS } from './videos';

const WEBP_QUALITY = 88;

const DESIGNS_BY_ID = { ...SOUND_DESIGNS, ...STORY_DESIGNS, ...VIDEO_DESIGNS };

const MOTIFS_BY_TYPE: Record<PlayableType, DrawCover> = {
  breathing: drawBreathingCover,
  regulation: drawRegulationCover,
  meditation: drawMeditationCover,
  video: drawVideoCover,
  sound: drawSoundCover,
  story: drawStoryCover
};

/** Returns a square WebP. An item without a design of its own gets its type's motif, varied by `id`. */
export const renderCover = ({ id, type }: { id: string; type: PlayableType }) => {
  const random = createRandom(id);
  const { palette, draw } = DESIGNS_BY_ID[id] ?? {
    palette: random.pickItem(Object.values(PALETTES)),
    draw: MOTIFS_BY_TYPE[type]
  };
  const canvas = createCanvas(COVER_SIZE, COVER_SIZE);
  const cover = { context: canvas.getContext('2d'), random, palette };
  drawSky(cover);
  draw(cover);
  return canvas.encode('webp', WEBP_QUALITY);
};
