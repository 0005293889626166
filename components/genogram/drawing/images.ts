import { COLORS } from '@/constants/tokens';
import type { Point, Rectangle } from '@leeward/domain';
import { FilterMode, MipmapMode, type SkCanvas, Skia, type SkImage } from '@shopify/react-native-skia';

/** Draws on a raster surface, which is not bound to a thread or limited to the GPU's texture size. */
export const rasterizeArea = (area: Rectangle, pixelsPerUnit: number, paint: (canvas: SkCanvas) => void): SkImage => {
  const surface = Skia.Surface.Make(Math.ceil(area.width * pixelsPerUnit), Math.ceil(area.height * pixelsPerUnit));
  if (!surface) throw new Error(`Skia could not allocate a surface for ${area.width} × ${area.height} units`);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(COLORS.night));
  canvas.scale(pixelsPerUnit, pixelsPerUnit);
  canvas.translate(-area.x, -area.y);
  paint(canvas);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
};

/** Unlike drawImageRect, this samples the mipmaps, without which a reduced image is aliased. */
export const drawScaledImage = (canvas: SkCanvas, image: SkImage, topLeft: Point, pixelsPerUnit: number): void => {
  canvas.save();
  canvas.translate(topLeft.x, topLeft.y);
  canvas.scale(1 / pixelsPerUnit, 1 / pixelsPerUnit);
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  canvas.restore();
};
