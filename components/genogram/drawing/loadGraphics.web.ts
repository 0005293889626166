import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import initializeCanvasKit, { type CanvasKit } from 'canvaskit-wasm/full';
import { COLORS, FONTS } from '@/constants/tokens';
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { drawScaledImage } from './images';
import type { LayOutText } from './types';
import { wrapText } from './wrapText';

declare global {
  var CanvasKit: CanvasKit;
}

const PIXELS_PER_UNIT = 4;
// Room for glyphs that extend beyond the line box, as in Thai and Arabic.
const PADDING = 4;

const getCssFont = (fontSize: number): string => `${fontSize}px ${FONTS.bold}, sans-serif`;

/** CanvasKit cannot read system fonts, so the browser, which has one for each script, rasterizes the text. */
const createTextRasterizer = (): LayOutText => {
  const context = document.createElement('canvas').getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser provides no 2D canvas context');
  const segmenter = new Intl.Segmenter();

  return ({ text, color, fontSize, lineHeight, maxWidth, maxLineCount }) => {
    context.font = getCssFont(fontSize);
    const graphemes = Array.from(segmenter.segment(text), ({ segment }) => segment);
    const lines = wrapText(graphemes, maxLineCount, (line) => context.measureText(line).width <= maxWidth);
    const width = Math.ceil(Math.max(...lines.map((line) => context.measureText(line).width)));
    const height = lines.length * lineHeight;
    const paddedSize = { width: width + 2 * PADDING, height: height + 2 * PADDING };
    const pixelSize = { width: paddedSize.width * PIXELS_PER_UNIT, height: paddedSize.height * PIXELS_PER_UNIT };

    // Resizing a canvas clears it and resets its state.
    Object.assign(context.canvas, pixelSize);
    context.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
    context.font = getCssFont(fontSize);
    context.fillStyle = COLORS[color];
    context.textAlign = 'center';
    context.textBaseline = 'middle';
    lines.forEach((line, index) => context.fillText(line, paddedSize.width / 2, PADDING + (index + 0.5) * lineHeight));

    const pixels = context.getImageData(0, 0, pixelSize.width, pixelSize.height).data;
    const imageInfo = { ...pixelSize, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const image = Skia.Image.MakeImage(
      imageInfo,
      Skia.Data.fromBytes(new Uint8Array(pixels.buffer)),
      pixelSize.width * 4
    );
    if (!image) throw new Error('Skia could not create an image from the rasterized text');
    return {
      width,
      height,
      paint: (canvas, left, top) =>
        drawScaledImage(canvas, image, { x: left - PADDING, y: top - PADDING }, PIXELS_PER_UNIT)
    };
  };
};

/**
 * Prepares Skia for drawing. The Skia module binds to CanvasKit when it is evaluated, which Metro's inline requires
 * defer until its first use, so nothing may use it before this resolves.
 */
export const loadGraphics = async (): Promise<LayOutText> => {
  // Skia's LoadSkiaWeb does the same, but caches a failed download, which would make a retry impossible.
  globalThis.CanvasKit ??= await initializeCanvasKit({ locateFile: () => canvasKitUrl });
  await document.fonts.load(getCssFont(16));
  return createTextRasterizer();
};
