import { getMean } from '../../collections';

import { type Block, getMemberColumn } from './blocks';
import { placeRow } from './placeRow';
import { getColumnOverChildren, getColumnUnderParents } from './targetColumns';

// One factor a sweep. Interleaved families cannot all be centred, and would drift apart without the contraction.
const SPACING_FACTORS = [0.8, 0.8, 0.8, 0.8, 0.8, 0.8, 1, 1];
// So low that a childless block never pushes a parent away from their children.
const CHILDLESS_WEIGHT = 0.001;

const hasChildren = ({ members }: Block): boolean =>
  members.some(({ familiesAsParent }) => familiesAsParent.length > 0);

/** Without this pull, a childless person would drift outwards to balance their siblings under the parents. */
const getColumnNearSiblings = (block: Block): number => {
  const siblings = block.members.flatMap(({ familiesAsChild }) => familiesAsChild.flatMap(({ children }) => children));
  const siblingsWithChildren = siblings.filter((sibling) => hasChildren(sibling.block));
  return siblingsWithChildren.length > 0 ? getMean(siblingsWithChildren.map(getMemberColumn)) : block.column;
};

/** Centres parents and children on each other, without changing the order within `rows`. */
export const alignRows = (rows: Block[][]): void => {
  const getUpwardTarget = (block: Block) =>
    hasChildren(block) ? getColumnOverChildren(block) : getColumnNearSiblings(block);
  const getUpwardWeight = (block: Block) => (hasChildren(block) ? 1 : CHILDLESS_WEIGHT);
  for (const spacingFactor of SPACING_FACTORS) {
    rows.forEach((row) => placeRow(row, (block) => getColumnUnderParents(block, spacingFactor)));
    [...rows].reverse().forEach((row) => placeRow(row, getUpwardTarget, getUpwardWeight));
  }
};
