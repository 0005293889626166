import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createCanvas } from '@napi-rs/canvas';

import { COLORS } from '../drawing/colors';
import {
  type Context,
  createVerticalGradient,
  drawTransformed,
  fillCircle,
  fillPath,
  fillRoundedRect,
  strokePath
} from '../drawing/shapes';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../../assets/images');

type Icon = {
  name: string;
  size: number;
  /** Width of the mark as a fraction of `size`. */
  markScale: number;
  /** Corner radius as a fraction of `size`. Without it the background is transparent. */
  backgroundRadius?: number;
  isMonochrome?: boolean;
};

const ICONS: Icon[] = [
  { name: 'icon', size: 1024, markScale: 0.66, backgroundRadius: 0 },
  // Android's safe zone is a centred circle of 61% of the width.
  { name: 'adaptive-icon', size: 1024, markScale: 0.46 },
  { name: 'notification-icon', size: 96, markScale: 0.88, isMonochrome: true },
  { name: 'splash', size: 512, markScale: 0.74 },
  { name: 'favicon', size: 64, markScale: 0.76, backgroundRadius: 0.22 }
];

/** A headland that curves over a light, above still water. Spans -50 to 50 on both axes. */
const drawMark = (context: Context, isMonochrome = false) => {
  const headlandColor = isMonochrome ? '#FFFFFF' : COLORS.sea;
  const lightColor = isMonochrome ? '#FFFFFF' : COLORS.lamp;
  fillPath(
    context,
    'M-43,22 Q-46,22 -46.8,19 C-55,-16 -30,-48 5,-48 C20,-48 33,-42 41,-33 Q43,-29.5 39,-30.5 C8,-42 -27,-20 -18,18.5 Q-17.3,22 -21,22Z',
    headlandColor
  );
  fillCircle(context, [14, 1], 19, lightColor);
  strokePath(context, 'M-38,33 H-17', headlandColor, 6);
  strokePath(context, 'M-6,33 H34 M4,45 H24', lightColor, 6);
};

const renderIcon = ({ size, markScale, backgroundRadius, isMonochrome }: Icon) => {
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  if (backgroundRadius !== undefined) {
    const gradient = createVerticalGradient(context, 0, size, [COLORS.night, '#17424A']);
    fillRoundedRect(context, [0, 0, size, size], size * backgroundRadius, gradient);
  }
  drawTransformed(context, { origin: [size / 2, size / 2], scale: (size * markScale) / 100 }, () => {
    context.translate(3, 0);
    drawMark(context, isMonochrome);
  });
  return canvas.encodeSync('png');
};

for (const icon of ICONS) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${icon.name}.png`), renderIcon(icon));
}
