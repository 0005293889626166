import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** Xorshift32 generator. Equal `seed` values give equal sequences, so every render is reproducible. */
export const createRandom = (seed: string) => {
  const state = Int32Array.of(createHash('sha256').update(seed).digest().readInt32LE() | 1);

  const nextUnit = () => {
    let value = state[0]!;
    value ^= value << 13;
    value ^= value >>> 17;
    value ^= value << 5;
    state[0] = value;
    return (value >>> 0) / 2 ** 32;
  };
  const nextFloat = (minimum: number, maximum: number) => minimum + (maximum - minimum) * nextUnit();

  return {
    nextUnit,
    nextFloat,
    /** Uniform on a logarithmic scale, as suits frequencies and gains. */
    nextLogFloat: (minimum: number, maximum: number) => minimum * (maximum / minimum) ** nextUnit(),
    /** Both bounds are inclusive. */
    nextInteger: (minimum: number, maximum: number) => Math.floor(nextFloat(minimum, maximum + 1)),
    pickItem: <Item>(items: readonly Item[]) => items[Math.floor(nextUnit() * items.length)]!
  };
};
