import assert from 'node:assert/strict';
import { test } from 'node:test';

import { renderCover } from './index';

test('the same id gives the same cover', async () => {
  const item = { id: 'first', type: 'breathing' };
  assert.ok((await renderCover(item)).equals(await renderCover(item)));
});

test('two ids of one type give different covers', async () => {
  const first = await renderCover({ id: 'first', type: 'meditation' });
  const second = await renderCover({ id: 'second', type: 'meditation' });
  assert.ok(!first.equals(second));
});
