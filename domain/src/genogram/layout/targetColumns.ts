import { getExtent, getMean, getMidpoint } from '../geometry';
import { type Block, getMemberColumn, type LayoutFamily } from './blocks';

const getChildrenColumn = ({ children }: LayoutFamily): number => getMidpoint(getExtent(children.map(getMemberColumn)));

/** Returns the column from which the children of `family` hang. */
export const getParentsColumn = (family: LayoutFamily): number => {
  const [first, second] = family.parents;
  if (!first) return getChildrenColumn(family);
  if (family.parents.length !== 2 || first.block !== second?.block) return getMean(family.parents.map(getMemberColumn));
  // With three partners or more, the midpoint of a couple can lie under another couple.
  const [outer, shared] = first.partnerCount < second.partnerCount ? [first, second] : [second, first];
  return getMemberColumn(outer) + Math.sign(shared.offset - outer.offset) / 2;
};

/** Returns how far the parents are to the right of their children, on average over the families of `block`. */
const getMeanMisalignment = (block: Block, familiesKey: 'familiesAsChild' | 'familiesAsParent'): number => {
  const misalignments: number[] = [];
  for (const member of block.members) {
    for (const family of member[familiesKey]) misalignments.push(getParentsColumn(family) - getChildrenColumn(family));
  }
  return misalignments.length > 0 ? getMean(misalignments) : 0;
};

export const getColumnUnderParents = (block: Block): number =>
  block.column + getMeanMisalignment(block, 'familiesAsChild');

export const getColumnOverChildren = (block: Block): number =>
  block.column - getMeanMisalignment(block, 'familiesAsParent');
