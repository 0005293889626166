import { getOrThrow } from '../../collections';
import type { PartnershipStatus } from '../../sync';
import type { Genogram, GenogramPerson } from '../genogram';
import { getMidpoint, type Interval, type Point } from '../geometry';
import type { Family, Kinship } from '../kinship';
import { PERSON_BOTTOM } from '../metrics';

import { areSpansOverlapping, assignLaneOffsets, getPortOffset, type Span } from './lanes';
import { createSlashes, type DiagramLine } from './notation';

/** The horizontal part of a couple line. `freeInterval` is the part that no shorter couple line runs above. */
export type Couple = Span & {
  left: GenogramPerson;
  right: GenogramPerson;
  status: PartnershipStatus;
  freeInterval: Interval;
};

/** Returns the x at which the line to `partner` leaves `person`. With no `partner`, the line leads straight to children. */
export type GetBottomPortX = (person: GenogramPerson, partner?: GenogramPerson) => number;

const COUPLE_LINE_DEPTH = PERSON_BOTTOM + 6;
const MIN_FREE_LENGTH = 48;

const getLength = ({ start, end }: Interval): number => end - start;

export const createBottomPorts = ({ getRelatives }: Kinship, families: Family[]): GetBottomPortX => {
  const singleParents = new Set(
    families.flatMap(({ parents }) =>
      parents.filter((parent) => !getRelatives(parent, 'partner').some((partner) => parents.includes(partner)))
    )
  );
  return (person, partner = person) => {
    const targets = [...getRelatives(person, 'partner'), ...(singleParents.has(person) ? [person] : [])];
    // The nearest partner on each side takes the outermost port, so nested couple lines do not cross.
    const getRank = ({ x }: GenogramPerson) => (x === person.x ? 0 : 1 / (x - person.x));
    targets.sort((left, right) => getRank(left) - getRank(right));
    return person.x + getPortOffset(targets.indexOf(partner), targets.length);
  };
};

const findFreeInterval = (span: Span, shorterSpans: Span[]): Interval => {
  const nestedSpans = shorterSpans.filter((other) => areSpansOverlapping(span, other));
  const before = { start: span.start, end: Math.min(span.end, ...nestedSpans.map(({ start }) => start)) };
  const after = { start: Math.max(span.start, ...nestedSpans.map(({ end }) => end)), end: span.end };
  const longest = getLength(before) > getLength(after) ? before : after;
  return getLength(longest) >= MIN_FREE_LENGTH ? longest : span;
};

export const routeCouples = ({ relations, personById }: Genogram, getBottomPortX: GetBottomPortX): Couple[] => {
  const spans = relations
    .filter(({ kind }) => kind === 'partner')
    .map(({ fromId, toId, partnershipStatus }) => {
      const [from, to] = [getOrThrow(personById, fromId), getOrThrow(personById, toId)];
      const [left, right] = from.x <= to.x ? [from, to] : [to, from];
      return {
        left,
        right,
        status: partnershipStatus ?? 'together',
        start: getBottomPortX(left, right),
        end: getBottomPortX(right, left),
        y: Math.max(left.y, right.y) + COUPLE_LINE_DEPTH
      };
    })
    .sort((left, right) => getLength(left) - getLength(right));
  return [...assignLaneOffsets(spans)].map(([span, laneOffset], index) => ({
    ...span,
    y: span.y + laneOffset,
    freeInterval: findFreeInterval(span, spans.slice(0, index))
  }));
};

/** `stemX` is where the line to the couple's children starts, if they have any. The slashes avoid it. */
export const getSlashCentre = ({ freeInterval, y }: Couple, stemX: number | undefined): Point => {
  const midpointX = getMidpoint(freeInterval);
  const x = stemX === undefined ? midpointX : (stemX + freeInterval[stemX < midpointX ? 'end' : 'start']) / 2;
  return { x, y };
};

export const createCoupleLine = ({ left, right, start, end, y, status }: Couple, slashCentre: Point): DiagramLine => {
  const bracket = [
    { x: start, y: left.y },
    { x: start, y },
    { x: end, y },
    { x: end, y: right.y }
  ];
  return {
    style: 'couple',
    personIds: [left.id, right.id],
    polylines: [bracket, ...createSlashes(status, slashCentre)]
  };
};
