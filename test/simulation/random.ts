import { hash } from 'node:crypto';

/** A deterministic random source: each value is a hash of the seed and a counter. */
export const createRandom = (seed: number) => {
  let counter = 0;
  const getFraction = () => hash('md5', `${seed}:${counter++}`, 'buffer').readUInt32LE() / 2 ** 32;
  const getInteger = (minimum: number, maximum: number) =>
    minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  return {
    getInteger,
    getBoolean: (probability = 0.5) => getFraction() < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)]
  };
};
