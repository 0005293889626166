import DataLoader from 'dataloader';

export const BATCH_OPTIONS = { cache: false, batchScheduleFn: (runBatch: () => void) => setImmediate(runBatch) };

/**
 * Combines the lookups of one event loop turn into one query, because under load a round trip costs more than its row.
 * Nothing is cached: each query starts after the lookups that it answers.
 */
export const createBatchedLookup = <Row>(
  selectRows: (keys: readonly string[]) => Promise<Row[]>,
  getKey: (row: Row) => string
): ((key: string) => Promise<Row | undefined>) => {
  const loader = new DataLoader<string, Row | undefined>(async (keys) => {
    const rowsByKey = new Map((await selectRows(keys)).map((row) => [getKey(row), row]));
    return keys.map((key) => rowsByKey.get(key));
  }, BATCH_OPTIONS);
  return (key) => loader.load(key);
};
