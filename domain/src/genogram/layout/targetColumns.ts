import { getMean } from '../../collections';
import { getExtent, getMidpoint } from '../geometry';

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

const shiftColumn = ({ column }: Block, shifts: number[]): number => column + (shifts.length > 0 ? getMean(shifts) : 0);

/** `spacingFactor` scales the distances between siblings: 1 keeps them, and less pulls the siblings together. */
export const getColumnUnderParents = (block: Block, spacingFactor: number): number => {
  const shifts = block.members.flatMap((member) =>
    member.familiesAsChild.map((family) => {
      const column = getMemberColumn(member);
      return getParentsColumn(family) + (column - getChildrenColumn(family)) * spacingFactor - column;
    })
  );
  return shiftColumn(block, shifts);
};

export const getColumnOverChildren = (block: Block): number => {
  const shifts = block.members.flatMap(({ familiesAsParent }) =>
    familiesAsParent.map((family) => getChildrenColumn(family) - getParentsColumn(family))
  );
  return shiftColumn(block, shifts);
};
