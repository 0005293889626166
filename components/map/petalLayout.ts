export const CHART_RADIUS = 100;
const MIN_PETAL_LENGTH = 10;

/** An SVG path of a petal that points up from the origin. Its length is `score`, from 0 to 100, in chart units. */
export const createPetalPath = (score: number): string => {
  const length = Math.max(MIN_PETAL_LENGTH, (score / 100) * CHART_RADIUS);
  const bulge = length * 0.42;
  const [near, far] = [-length * 0.3, -length * 0.75];
  return `M0 0C${bulge} ${near} ${bulge} ${far} 0 ${-length}C${-bulge} ${far} ${-bulge} ${near} 0 0Z`;
};
