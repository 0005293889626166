import type { Block } from './blocks';

/** Adjacent blocks that move as one. `shiftSum` adds up how far each is from its target when the row is packed at 0. */
type Pool = { blocks: Block[]; shiftSum: number };

const getShift = ({ blocks, shiftSum }: Pool): number => shiftSum / blocks.length;

/**
 * Sets each block's column as near to its target as the order of `row` allows without overlap.
 * This is isotonic regression by the pool adjacent violators algorithm.
 */
export const placeRow = (row: Block[], getTargetColumn: (block: Block) => number): void => {
  const pools: Pool[] = [];
  let packedColumn = 0;
  for (const block of row) {
    let pool: Pool = { blocks: [block], shiftSum: getTargetColumn(block) - packedColumn };
    for (let previous = pools.at(-1); previous && getShift(previous) > getShift(pool); previous = pools.at(-1)) {
      pools.pop();
      previous.blocks.push(...pool.blocks);
      previous.shiftSum += pool.shiftSum;
      pool = previous;
    }
    pools.push(pool);
    packedColumn += block.members.length;
  }

  packedColumn = 0;
  for (const pool of pools) {
    for (const block of pool.blocks) {
      block.column = packedColumn + getShift(pool);
      packedColumn += block.members.length;
    }
  }
};
