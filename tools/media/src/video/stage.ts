import { addAlpha, COLORS } from '../drawing/colors';
import { formatCircle, type Point } from '../drawing/geometry';
import { drawStars, formatWaveArea } from '../drawing/landscape';
import {
  type Context,
  createVerticalGradient,
  drawClipped,
  fillPath,
  fillRoundedRect,
  strokePath
} from '../drawing/shapes';
import { createRandom } from '../random';

export const FRAME_WIDTH = 720;
export const FRAME_HEIGHT = 1280;

// Only this band of the frame is animated. The app lays controls above it and captions below it.
export const STAGE_TOP = 160;
export const STAGE_HEIGHT = 704;

export const CENTER_X = FRAME_WIDTH / 2;
export const STAGE_CENTER: Point = [CENTER_X, STAGE_TOP + STAGE_HEIGHT / 2];
export const GROUND_Y = 842;

/** Fits the width that remains when a 19.5:9 phone crops the frame. */
const INSET_RADIUS = 280;

const HILLS = [
  { y: 668, amplitude: 16, wavelength: 820, phase: 0.55, color: '#21575A' },
  { y: 722, amplitude: 20, wavelength: 640, phase: 0.1, color: '#1A424A' }
];

export const drawBackground = (context: Context) => {
  const sky = createVerticalGradient(context, 0, 690, [COLORS.night, '#173C47', '#2B736F']);
  fillRoundedRect(context, [0, 0, FRAME_WIDTH, FRAME_HEIGHT], 0, sky);
  drawStars(context, createRandom('video'), 60, 540);
  for (const hill of HILLS) fillPath(context, formatWaveArea(context, hill), hill.color);
  const ground = formatWaveArea(context, { y: 800, amplitude: 36, wavelength: 1300, phase: 0.47 });
  fillPath(context, ground, createVerticalGradient(context, 800, 1060, ['#14303B', COLORS.night]));
};

/** Draws a close-up or a diagram in a round window. */
export const drawInset = (context: Context, drawContent: () => void) => {
  const outline = formatCircle(STAGE_CENTER, INSET_RADIUS);
  strokePath(context, outline, addAlpha(COLORS.sea, 0.3), 14);
  fillPath(context, outline, '#132C3B');
  drawClipped(context, outline, drawContent);
};
