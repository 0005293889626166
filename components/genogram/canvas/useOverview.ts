import { useEffect, useState } from 'react';
import { PixelRatio } from 'react-native';
import type { Rectangle } from '@leeward/domain';
import { createPicture, type SkPicture } from '@shopify/react-native-skia';

import { drawScaledImage, rasterizeArea } from '../drawing/images';

type RecordedDiagram = { picture: SkPicture; bounds: Rectangle };

const MAX_OVERVIEW_SCALE = 0.35;
const MAX_TEXTURE_SIDE = 4096;
const MAX_PIXEL_COUNT = 4_000_000;
const MAX_MAGNIFICATION = 1.5;
const DEBOUNCE_MS = 300;

const createOverview = (source: RecordedDiagram) => {
  const { picture, bounds } = source;
  const pixelsPerUnit = Math.min(
    MAX_OVERVIEW_SCALE * PixelRatio.get(),
    MAX_TEXTURE_SIDE / Math.max(bounds.width, bounds.height),
    Math.sqrt(MAX_PIXEL_COUNT / (bounds.width * bounds.height))
  );
  const image = rasterizeArea(bounds, pixelsPerUnit, (canvas) => canvas.drawPicture(picture));
  const overviewPicture = createPicture((canvas) => drawScaledImage(canvas, image, bounds, pixelsPerUnit), bounds);
  image.dispose();
  const maxScale = Math.min(MAX_OVERVIEW_SCALE, (pixelsPerUnit * MAX_MAGNIFICATION) / PixelRatio.get());
  return { source, picture: overviewPicture, maxScale };
};

/**
 * Returns a bitmap of `diagram` for scales up to `maxScale`, where a large family would otherwise have all its paths
 * drawn in each frame. It is undefined while the diagram keeps changing, as in a drag.
 */
export const useOverview = (diagram: RecordedDiagram) => {
  const [overview, setOverview] = useState<ReturnType<typeof createOverview>>();
  useEffect(() => {
    const timeoutId = setTimeout(() => setOverview(createOverview(diagram)), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [diagram]);
  return overview?.source === diagram ? overview : undefined;
};
