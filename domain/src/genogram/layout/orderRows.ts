import { getMean } from '../../collections';

import type { Block, BlockMember } from './blocks';
import { placeRow } from './placeRow';
import { getColumnOverChildren, getParentsColumn } from './targetColumns';

const SWEEP_COUNT = 4;

const getHalfWidth = ({ members }: Block): number => (members.length - 1) / 2;

const hasFamilyOfOrigin = ({ familiesAsChild }: BlockMember): boolean => familiesAsChild.length > 0;

const getOriginColumn = ({ familiesAsChild }: BlockMember): number => getMean(familiesAsChild.map(getParentsColumn));

const getChildrenBarycentre = (block: Block): number => getColumnOverChildren(block) + getHalfWidth(block);

const getParentsBarycentre = (block: Block): number => {
  const originColumns = block.members.filter(hasFamilyOfOrigin).map(getOriginColumn);
  return originColumns.length > 0 ? getMean(originColumns) : getChildrenBarycentre(block);
};

/** Reverses `block` if that puts each partner on the side of their own parents. */
const orientBlock = (block: Block): void => {
  const originColumns = block.members.filter(hasFamilyOfOrigin).map(getOriginColumn);
  if ((originColumns[0] ?? 0) <= (originColumns.at(-1) ?? 0)) return;
  block.members.reverse().forEach((member, offset) => (member.offset = offset));
};

const getOlderSiblingBlocks = ({ members }: Block): Block[] =>
  members.flatMap((member) =>
    member.familiesAsChild.flatMap(({ children }) => children[children.indexOf(member) - 1]?.block ?? [])
  );

/** Sorts `row` in place by barycentre, except that an older sibling always precedes a younger one. */
const sortRow = (row: Block[], getBarycentre: (block: Block) => number): void => {
  const entries = row.map((block) => ({ block, barycentre: getBarycentre(block) }));
  const pendingBlocks = new Set(row.splice(0));
  const appendBlock = (block: Block) => {
    if (!pendingBlocks.delete(block)) return;
    getOlderSiblingBlocks(block).forEach(appendBlock);
    row.push(block);
  };
  entries.sort((left, right) => left.barycentre - right.barycentre).forEach(({ block }) => appendBlock(block));
  placeRow(row, (block) => getBarycentre(block) - getHalfWidth(block));
};

const sweepDown = (rows: Block[][]): void => {
  for (const row of rows) {
    row.forEach(orientBlock);
    sortRow(row, getParentsBarycentre);
  }
};

/** Reorders the blocks within `rows` (oldest generation first) to reduce crossings, by the barycentre heuristic. */
export const orderRows = (rows: Block[][]): void => {
  sweepDown(rows);
  for (let sweepIndex = 0; sweepIndex < SWEEP_COUNT; sweepIndex++) {
    [...rows].reverse().forEach((row) => sortRow(row, getChildrenBarycentre));
    sweepDown(rows);
  }
};
