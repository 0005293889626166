import type { ColorName } from '@/constants/tokens';
import type { Point, Size } from '@leeward/domain';
import type { SkCanvas } from '@shopify/react-native-skia';

/** An SVG path with its paint. Skia draws it on the canvas, and react-native-svg in the legend and the list. */
export type Shape = { path: string; fill?: string; stroke?: string; strokeWidth?: number; dash?: number[] };

export type TextRun = {
  text: string;
  color: ColorName;
  fontSize: number;
  lineHeight: number;
  maxWidth: number;
  maxLineCount: number;
};

/** Text runs stacked downwards from `y`, on a background that hides the lines behind them. */
export type Label = Point & { align: 'left' | 'center' | 'right'; runs: TextRun[] };

/** The layers of a drawing, from back to front. */
export type Scene = { lines: Shape[]; labels: Label[]; symbols: Shape[] };

export type TextBlock = Size & { paint: (canvas: SkCanvas, left: number, top: number) => void };
export type LayOutText = (run: TextRun) => TextBlock;
