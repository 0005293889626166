import { appendToGroup, findConnectedComponents } from '../../collections';
import type { Genogram } from '../genogram';
import { getExtent, type Point, snapToGrid } from '../geometry';
import { COLUMN_WIDTH, ROW_HEIGHT } from '../metrics';

import { alignRows } from './alignRows';
import { type Block, createBlocks } from './blocks';
import { orderRows } from './orderRows';

const getRelatedBlocks = ({ members }: Block): Block[] =>
  members
    .flatMap(({ familiesAsChild, familiesAsParent }) => [...familiesAsChild, ...familiesAsParent])
    .flatMap(({ parents, children }) => [...parents, ...children])
    .map(({ block }) => block);

const groupIntoRows = (blocks: Block[]): Block[][] => {
  const rowByGeneration = new Map<number, Block[]>();
  blocks.forEach((block) => appendToGroup(rowByGeneration, block.generation, block));
  return [...rowByGeneration].sort(([left], [right]) => left - right).map(([, row]) => row);
};

/** Returns positions whose lowest x is `startX` and whose lowest y is 0. */
const layOutComponent = (blocks: Block[], startX: number): [string, Point][] => {
  const rows = groupIntoRows(blocks);
  orderRows(rows);
  alignRows(rows);
  const startColumn = getExtent(blocks.map(({ column }) => column)).start;
  return rows.flatMap((row, rowIndex) => {
    let minimumX = startX;
    return row.flatMap(({ members, column }) => {
      // Two adjacent blocks can round in opposite directions, hence the lower bound.
      const x = Math.max(minimumX, startX + snapToGrid((column - startColumn) * COLUMN_WIDTH));
      minimumX = x + members.length * COLUMN_WIDTH;
      return members.map(({ personId, offset }): [string, Point] => [
        personId,
        { x: x + offset * COLUMN_WIDTH, y: rowIndex * ROW_HEIGHT }
      ]);
    });
  });
};

/**
 * Returns a position for each person id: generations in rows, partners together, children by age, no overlap.
 * It is a layered (Sugiyama) layout. General libraries such as dagre cannot keep two linked nodes in one row.
 */
export const computeLayout = (genogram: Genogram): Map<string, Point> => {
  const components = findConnectedComponents(createBlocks(genogram), getRelatedBlocks);
  const positionById = new Map<string, Point>();
  let startX = 0;
  for (const blocks of components.sort((left, right) => right.length - left.length)) {
    for (const [personId, position] of layOutComponent(blocks, startX)) {
      positionById.set(personId, position);
      startX = Math.max(startX, position.x + COLUMN_WIDTH * 1.5);
    }
  }

  // The user's own symbol is the origin, so it does not move while the family grows around it.
  const self = genogram.people.find(({ isSelf }) => isSelf);
  const origin = (self && positionById.get(self.id)) ?? { x: 0, y: 0 };
  return new Map([...positionById].map(([personId, { x, y }]) => [personId, { x: x - origin.x, y: y - origin.y }]));
};
