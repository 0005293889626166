export type Point = readonly [x: number, y: number];

export const FULL_TURN = 2 * Math.PI;

export const convertToRadians = (degrees: number) => (degrees * Math.PI) / 180;

export const addPoints = (first: Point, second: Point): Point => [first[0] + second[0], first[1] + second[1]];

/** Rotates clockwise on screen about the origin. */
export const rotatePoint = ([x, y]: Point, degrees: number): Point => {
  const angle = convertToRadians(degrees);
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
};

/** Moves `origin` by `distance` on a compass bearing: 0 degrees is up and 90 is right. */
export const movePoint = (origin: Point, bearing: number, distance: number) =>
  addPoints(origin, rotatePoint([0, -distance], bearing));

export const formatPolyline = (points: readonly Point[]) => `M${points.join('L')}`;

/** Evaluates `getPoint` at `segmentCount + 1` evenly spaced values from 0 to 1. */
export const sampleCurve = (segmentCount: number, getPoint: (progress: number) => Point) =>
  Array.from({ length: segmentCount + 1 }, (_, index) => getPoint(index / segmentCount));

export const formatCircle = ([x, y]: Point, radius: number) =>
  `M${x - radius},${y} a${radius},${radius} 0 1 1 ${2 * radius},0 a${radius},${radius} 0 1 1 ${-2 * radius},0Z`;

/** Outline of two circles and their common tangents. */
export const formatCapsule = (start: Point, startRadius: number, end: Point, endRadius: number) => {
  const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
  if (length <= Math.abs(startRadius - endRadius)) return formatCircle(start, Math.max(startRadius, endRadius));
  const direction = Math.atan2(end[1] - start[1], end[0] - start[0]);
  const tangentAngle = Math.acos((startRadius - endRadius) / length);
  const getTangentPoint = ([x, y]: Point, radius: number, side: number): Point => [
    x + radius * Math.cos(direction + side * tangentAngle),
    y + radius * Math.sin(direction + side * tangentAngle)
  ];
  const sides = formatPolyline([
    getTangentPoint(start, startRadius, -1),
    getTangentPoint(end, endRadius, -1),
    getTangentPoint(end, endRadius, 1),
    getTangentPoint(start, startRadius, 1)
  ]);
  return `${sides}Z${formatCircle(start, startRadius)}${formatCircle(end, endRadius)}`;
};

/** Closed quadratic B-spline with `points` as its control polygon. */
export const formatSpline = (points: Point[]) => {
  const getMidpoint = (index: number) =>
    addPoints(points.at(index - 1)!, points[index % points.length]!).map((sum) => sum / 2);
  return `M${getMidpoint(0)}${points.map((point, index) => `Q${point} ${getMidpoint(index + 1)}`).join('')}Z`;
};
