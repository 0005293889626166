import { appendToGroup, getMean, getOrThrow } from '../../collections';
import { PARENT_TYPES } from '../../sync';
import type { GenogramPerson } from '../genogram';
import { getExtent, getMidpoint, type Point } from '../geometry';
import { type Family, type FamilyChild, getFamilyChildren } from '../kinship';
import { GRID_SIZE, PERSON_TOP } from '../metrics';

import type { Couple, GetBottomPortX } from './coupleLines';
import { areSpansOverlapping, assignLaneOffsets, getPortOffset, type Span } from './lanes';
import type { DiagramLine, Polyline } from './notation';

/** The upper end of a vertical line to the sibling bar: on a couple line, or on a parent without one. */
type Stem = Point & { couple?: Couple };
type ChildPort = Point & FamilyChild;
type SiblingBar = Span & { parents: GenogramPerson[]; stems: Stem[]; childPorts: ChildPort[] };

const SIBLING_BAR_OFFSET = PERSON_TOP - 12;
const STEM_MARGIN = 16;

const getOriginX = (family: Family): number =>
  getMean((family.parents.length > 0 ? family.parents : getFamilyChildren(family)).map(({ x }) => x));

/** Prefers a point directly above a child, which saves two bends. */
const getCoupleStemX = ({ freeInterval }: Couple, childPorts: ChildPort[]): number => {
  const isUnderCouple = ({ x }: Point) => x >= freeInterval.start + STEM_MARGIN && x <= freeInterval.end - STEM_MARGIN;
  const midpointX = getMidpoint(freeInterval);
  const isNearMidpoint = ({ x }: Point) => Math.abs(x - midpointX) <= STEM_MARGIN;
  return childPorts.find(childPorts.length === 1 ? isUnderCouple : isNearMidpoint)?.x ?? midpointX;
};

/** Returns how many lines cross if `upper` runs above `lower`. */
const countCrossings = (upper: SiblingBar, lower: SiblingBar): number =>
  upper.childPorts.filter(({ x }) => x >= lower.start && x <= lower.end).length +
  lower.stems.filter(({ x }) => x >= upper.start && x <= upper.end).length;

const sortLowestFirst = (bars: SiblingBar[]): SiblingBar[] =>
  bars
    .map((bar) => ({
      bar,
      costOfLowerLane: bars
        .filter((other) => areSpansOverlapping(bar, other))
        .reduce((sum, other) => sum + countCrossings(other, bar) - countCrossings(bar, other), 0)
    }))
    .sort((left, right) => left.costOfLowerLane - right.costOfLowerLane)
    .map(({ bar }) => bar);

export const routeSiblingBars = (
  families: Family[],
  couples: Couple[],
  getBottomPortX: GetBottomPortX
): SiblingBar[] => {
  const familiesByChild = new Map<GenogramPerson, Family[]>();
  for (const family of [...families].sort((left, right) => getOriginX(left) - getOriginX(right))) {
    family.children.forEach(({ person }) => appendToGroup(familiesByChild, person, family));
  }

  const createBar = (family: Family): SiblingBar => {
    const { parents, children } = family;
    const childPorts = children.map((child) => {
      const ownFamilies = getOrThrow(familiesByChild, child.person);
      const x = child.person.x + getPortOffset(ownFamilies.indexOf(family), ownFamilies.length);
      return { ...child, x, y: child.person.y };
    });
    const parentCouples = couples.filter(({ left, right }) => parents.includes(left) && parents.includes(right));
    const stems: Stem[] = [
      ...parentCouples.map((couple) => ({ x: getCoupleStemX(couple, childPorts), y: couple.y, couple })),
      ...parents
        .filter((parent) => !parentCouples.some(({ left, right }) => left === parent || right === parent))
        .map((parent) => ({ x: getBottomPortX(parent), y: parent.y }))
    ];
    // A stem that nearly meets a child continues straight into the symbol.
    for (const port of childPorts.filter(({ x, person }) => x === person.x)) {
      port.x = stems.find(({ x }) => Math.abs(x - port.x) < GRID_SIZE)?.x ?? port.x;
    }
    const y = getExtent(childPorts.map((port) => port.y)).start + SIBLING_BAR_OFFSET;
    return { ...getExtent([...stems, ...childPorts].map(({ x }) => x)), y, parents, stems, childPorts };
  };

  const laneOffsetByBar = assignLaneOffsets(sortLowestFirst(families.map(createBar)));
  return [...laneOffsetByBar].map(([bar, laneOffset]) => ({ ...bar, y: bar.y - laneOffset }));
};

/** Returns one line for each parent type among the children. The first also contains the stems and the bar. */
export const createDescentLines = ({ start, end, y, parents, stems, childPorts }: SiblingBar): DiagramLine[] => {
  const connectToBar = (point: Point): Polyline => [
    { x: point.x, y },
    { x: point.x, y: point.y }
  ];
  const sharedPolylines = [...stems.map(connectToBar), [start, end].map((x) => ({ x, y }))];
  return PARENT_TYPES.map((style) => ({ style, ports: childPorts.filter(({ parentType }) => parentType === style) }))
    .filter(({ ports }) => ports.length > 0)
    .map(({ style, ports }, index) => ({
      style,
      personIds: [...parents, ...ports.map(({ person }) => person)].map(({ id }) => id),
      polylines: [...(index === 0 ? sharedPolylines : []), ...ports.map(connectToBar)]
    }));
};
