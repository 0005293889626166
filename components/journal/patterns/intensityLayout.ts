import { MAX_EMOTION_INTENSITY } from '@leeward/domain';

export const CHART_HEIGHT = 112;
export const AXIS_WIDTH = 22;
const CHART_INSET = 8;

type Point = { x: number; y: number };

export const getIntensityY = (intensity: number): number =>
  CHART_INSET + (1 - intensity / MAX_EMOTION_INTENSITY) * (CHART_HEIGHT - 2 * CHART_INSET);

/** Spaces `intensities` evenly over `width`. A null has no point: days without entries are not days at 0. */
export const computeIntensityPoints = (intensities: (number | null)[], width: number): Point[] => {
  const stepWidth = (width - AXIS_WIDTH - 2 * CHART_INSET) / (intensities.length - 1);
  return intensities.flatMap((intensity, index) =>
    intensity === null ? [] : [{ x: AXIS_WIDTH + CHART_INSET + index * stepWidth, y: getIntensityY(intensity) }]
  );
};

/** Returns an SVG path that is horizontal at each point, so the curve never overshoots a value. */
export const createCurvePath = (points: Point[]): string =>
  points
    .map(({ x, y }, index) => {
      const previous = points[index - 1];
      if (!previous) return `M${x},${y}`;
      const middleX = (previous.x + x) / 2;
      return `C${middleX},${previous.y} ${middleX},${y} ${x},${y}`;
    })
    .join(' ');
