import type { Block } from './blocks';

/** Adjacent blocks that move as one. `shiftSum` is the weighted sum of their targets, relative to a row packed at 0. */
type Pool = { blocks: Block[]; shiftSum: number; weight: number };

const getShift = ({ shiftSum, weight }: Pool): number => shiftSum / weight;

/**
 * Sets each block's column as near to its target as the order of `row` allows without overlap.
 * This is weighted isotonic regression by the pool adjacent violators algorithm.
 */
export const placeRow = (
  row: Block[],
  getTargetColumn: (block: Block) => number,
  getWeight: (block: Block) => number = () => 1
): void => {
  const pools: Pool[] = [];
  let packedColumn = 0;
  for (const block of row) {
    const weight = getWeight(block);
    let pool: Pool = { blocks: [block], shiftSum: weight * (getTargetColumn(block) - packedColumn), weight };
    for (let previous = pools.at(-1); previous && getShift(previous) > getShift(pool); previous = pools.at(-1)) {
      pools.pop();
      previous.blocks.push(...pool.blocks);
      previous.shiftSum += pool.shiftSum;
      previous.weight += pool.weight;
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
