import { createBatchedLookup } from './createBatchedLookup';

const selectRows = jest.fn(async () => [{ id: 'b' }, { id: 'a' }]);
const findRow = createBatchedLookup(selectRows, ({ id }) => id);

test('concurrent lookups share one query, and each gets its own row', async () => {
  const rows = await Promise.all(['a', 'missing', 'b', 'a'].map(findRow));
  expect(rows).toEqual([{ id: 'a' }, undefined, { id: 'b' }, { id: 'a' }]);
  expect(selectRows).toHaveBeenCalledTimes(1);
});

test('a later lookup sees a deletion', async () => {
  await findRow('a');
  selectRows.mockResolvedValueOnce([]);
  expect(await findRow('a')).toBeUndefined();
});
