import type { Interval } from '../geometry';

/** A horizontal segment at its preferred `y`. */
export type Span = Interval & { y: number };

const LANE_SPACING = 12;
const MIN_LANE_SPACING = 6;
const MAX_LANE_OFFSET = 26;
const PORT_SPACING = 10;
const MAX_PORT_SPREAD = 28;

export const areSpansOverlapping = (left: Span, right: Span): boolean =>
  Math.abs(left.y - right.y) < LANE_SPACING && left.start <= right.end && right.start <= left.end;

/** Returns a vertical offset for each span, greater than that of every earlier span that it overlaps. */
export const assignLaneOffsets = <Item extends Span>(spans: Item[]): Map<Item, number> => {
  const laneBySpan = new Map<Item, number>();
  const maxLaneByY = new Map<number, number>();
  for (const span of spans) {
    let lane = 0;
    laneBySpan.forEach((otherLane, other) => {
      if (areSpansOverlapping(span, other)) lane = Math.max(lane, otherLane + 1);
    });
    laneBySpan.set(span, lane);
    maxLaneByY.set(span.y, Math.max(lane, maxLaneByY.get(span.y) ?? 1));
  }
  const getSpacing = ({ y }: Span) =>
    Math.min(LANE_SPACING, Math.max(MIN_LANE_SPACING, MAX_LANE_OFFSET / (maxLaneByY.get(y) ?? 1)));
  return new Map([...laneBySpan].map(([span, lane]) => [span, lane * getSpacing(span)]));
};

/** Returns the horizontal offset of one of `portCount` lines that leave the same side of a symbol. */
export const getPortOffset = (portIndex: number, portCount: number): number =>
  (portIndex - (portCount - 1) / 2) * Math.min(PORT_SPACING, MAX_PORT_SPREAD / portCount);
