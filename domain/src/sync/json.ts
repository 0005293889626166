const isObject = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;

/** Deep equality of two JSON values, regardless of key order. */
export const isEqualJson = (left: unknown, right: unknown): boolean => {
  if (!isObject(left) || !isObject(right)) return left === right;
  const keys = Object.keys(left);
  return keys.length === Object.keys(right).length && keys.every((key) => isEqualJson(left[key], right[key]));
};

export const exceedsDepth = (value: unknown, maxDepth: number): boolean =>
  isObject(value) && (maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1)));

/** Returns the size of `value` as UTF-8 JSON. */
const countJsonBytes = (value: unknown): number => new TextEncoder().encode(JSON.stringify(value)).length;

/** Returns the longest prefix of `items` whose JSON fits in `maxBytes`, and at least one item. */
export const takeWithinBytes = <Item>(items: Item[], maxBytes: number): Item[] => {
  if (items.length <= 1) return items;
  let byteCount = 0;
  const overflowIndex = items.findIndex((item) => {
    byteCount += countJsonBytes(item) + 1;
    return byteCount > maxBytes;
  });
  return overflowIndex === -1 ? items : items.slice(0, Math.max(overflowIndex, 1));
};
