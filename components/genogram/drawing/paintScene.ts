import { COLORS } from '@/constants/tokens';
import { PaintStyle, type SkCanvas, Skia, StrokeJoin } from '@shopify/react-native-skia';

import type { Label, LayOutText, Scene, Shape } from './types';

const WIDTH_FRACTION_BY_ALIGN = { left: 0, center: 0.5, right: 1 };

// CanvasKit does not garbage-collect paths and paints, so each is disposed once the canvas has copied it.
const paintShapes = (canvas: SkCanvas, shapes: Shape[]): void => {
  const fillPaint = Skia.Paint();
  const strokePaint = Skia.Paint();
  strokePaint.setStyle(PaintStyle.Stroke);
  strokePaint.setStrokeJoin(StrokeJoin.Round);

  for (const { path: svgPath, fill, stroke, strokeWidth = 1, dash } of shapes) {
    const path = Skia.Path.MakeFromSVGString(svgPath);
    if (!path) throw new Error('shape.path is not a valid SVG path');
    if (fill) {
      fillPaint.setColor(Skia.Color(fill));
      canvas.drawPath(path, fillPaint);
    }
    if (stroke) {
      strokePaint.setColor(Skia.Color(stroke));
      strokePaint.setStrokeWidth(strokeWidth);
      strokePaint.setPathEffect(dash ? Skia.PathEffect.MakeDash(dash) : null);
      canvas.drawPath(path, strokePaint);
    }
    path.dispose();
  }
  fillPaint.dispose();
  strokePaint.dispose();
};

const paintLabels = (canvas: SkCanvas, labels: Label[], layOutText: LayOutText): void => {
  const backgroundPaint = Skia.Paint();
  backgroundPaint.setColor(Skia.Color(COLORS.night));
  for (const { x, y, align, runs } of labels) {
    let top = y;
    for (const { width, height, paint } of runs.map(layOutText)) {
      const left = x - width * WIDTH_FRACTION_BY_ALIGN[align];
      canvas.drawRect({ x: left, y: top, width, height }, backgroundPaint);
      paint(canvas, left, top);
      top += height;
    }
  }
  backgroundPaint.dispose();
};

export const paintScene = (canvas: SkCanvas, { lines, labels, symbols }: Scene, layOutText: LayOutText): void => {
  paintShapes(canvas, lines);
  paintLabels(canvas, labels, layOutText);
  paintShapes(canvas, symbols);
};
