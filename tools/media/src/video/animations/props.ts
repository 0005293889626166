import { addAlpha, COLORS } from '../../drawing/colors';
import { formatCircle, formatPolyline, movePoint, type Point, sampleCurve } from '../../drawing/geometry';
import { type Context, drawTransformed, fillCircle, fillPath, fillRoundedRect, strokePath } from '../../drawing/shapes';
import { sampleSine } from '../motion';
import { CENTER_X } from '../stage';

/** -1 is the left figure and 1 the right. */
export type Side = -1 | 1;

const SYMBOL_COLOR = '#1F4A55';

/** Concentric discs that grow with the in-breath, like the app's breathing pacer. */
export const drawHalo = (context: Context, center: Point, breathLevel: number, color: string) => {
  for (const radius of [170, 225, 280]) {
    fillCircle(context, center, radius * (0.72 + 0.28 * breathLevel), addAlpha(color, 0.1));
  }
};

/** A ring that expands and fades as `progress` runs from 0 to 1. */
export const drawRipple = (context: Context, center: Point, radius: number, progress: number) =>
  strokePath(
    context,
    formatCircle(center, radius * (0.5 + 0.5 * progress)),
    addAlpha(COLORS.sea, 0.9 * Math.sin(Math.PI * progress)),
    5
  );

/** A circular arrow from `startBearing` to `endBearing`. */
export const drawArcArrow = (
  context: Context,
  center: Point,
  radius: number,
  [startBearing, endBearing]: [number, number],
  alpha = 1
) => {
  const arc = sampleCurve(24, (progress) =>
    movePoint(center, startBearing + (endBearing - startBearing) * progress, radius)
  );
  const tip = arc.at(-1)!;
  const backBearing = endBearing - 96 * Math.sign(endBearing - startBearing);
  const head = [movePoint(tip, backBearing - 38, 15), tip, movePoint(tip, backBearing + 38, 15)];
  strokePath(context, formatPolyline(arc) + formatPolyline(head), addAlpha(COLORS.sea, alpha), 6);
};

/** `scale` 0 hides the bubble. `drawContent` draws about the bubble's centre. */
export const drawBubble = (context: Context, side: Side, scale: number, drawContent: () => void) => {
  const color = side < 0 ? COLORS.moon : '#E2D4FA';
  drawTransformed(context, { origin: [CENTER_X + side * 102, 296], scale, isMirrored: side > 0 }, () => {
    fillRoundedRect(context, [-48, -118, 144, 96], 40, color);
    fillPath(context, 'M4,-26 Q6,-10 -2,0 Q22,-4 34,-26Z', color);
    context.translate(24, -70);
    drawContent();
  });
};

export const drawSpeech = (context: Context, side: Side, scale: number, timeSec: number) =>
  drawBubble(context, side, scale, () => {
    for (const index of [-1, 0, 1]) {
      fillCircle(context, [index * 30, 5 * sampleSine(timeSec, 1.8, -index / 6)], 8.5, SYMBOL_COLOR);
    }
  });

export const drawAngrySpeech = (context: Context, origin: Point, scale: number) =>
  drawTransformed(context, { origin, scale }, () => {
    const corners = Array.from({ length: 22 }, (_, index): Point => {
      const [x, y] = movePoint([0, 0], (index * 360) / 22, index % 2 === 0 ? 56 : 40);
      return [1.25 * x, y];
    });
    fillPath(context, `${formatPolyline(corners)}Z`, COLORS.coral);
    strokePath(context, 'M-28,6 l11,-15 l11,18 l12,-19 l11,18 l11,-14', '#7A3636', 5);
  });
