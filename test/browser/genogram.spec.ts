import { readFile } from 'node:fs/promises';
import { createGenogram } from '@leeward/domain';

import { COLORS } from '../../constants/tokens';
import { createSampleFamily } from '../../dev/server/sampleData/genogramSamples';
import { createSyncClient } from '../server/support/syncClient';
import { createPerson, createRelation } from '../support/genogramFixtures';

import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import { captureDiagram, countPixels, getDiagram, getPagePoint, uploadGenogram } from './support/genogram';
import { openSignedIn } from './support/session';

const THREE_PEOPLE = createGenogram(
  [createPerson('Ana'), createPerson('Ben', { x: 144, y: 192 }), createPerson('Cy', { x: 288 })],
  [createRelation('Ana', 'conflict', 'Ben'), createRelation('Ben', 'conflict', 'Cy')]
);

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click();

const openGenogram = async ({ page, server, account }, genogram) => {
  await uploadGenogram(server, account, genogram);
  await openSignedIn(page, account, '/genogram');
  await expect(getDiagram(page)).toHaveAccessibleName(new RegExp(` ${genogram.relations.length} connections`));
};

const tapPerson = async (page, genogram, personId) => {
  await captureDiagram(page);
  const { x, y } = await getPagePoint(page, genogram, genogram.personById.get(personId));
  await page.mouse.click(x, y);
};

const listStoredData = async (server, account, kind) => {
  const { records } = await (await createSyncClient(server, account)).pullAll();
  return records.filter((record) => record.kind === kind && record.data).map(({ data }) => data);
};

const countConflictPixels = async (page) => countPixels(page, await captureDiagram(page), COLORS.danger);

test('acceptance check 10: deleting a person deletes their relations', async ({ page, server, account }) => {
  await openGenogram({ page, server, account }, THREE_PEOPLE);
  await expect.poll(() => countConflictPixels(page)).toBeGreaterThan(100);

  await tapPerson(page, THREE_PEOPLE, 'Ben');
  await pressButton(page, 'Details and connections');
  await pressButton(page, 'Delete person');
  await auditScreen(page, 'genogram-delete');
  await pressButton(page, 'Delete');

  await expect(getDiagram(page)).toHaveAccessibleName(/2 people, 0 connections/);
  await expect.poll(() => countConflictPixels(page)).toBe(0);
  await expect.poll(() => listStoredData(server, account, 'genogramRelation')).toEqual([]);

  await test.step('undo restores the relations on the server too', async () => {
    await pressButton(page, 'Undo');
    await expect.poll(() => listStoredData(server, account, 'genogramRelation')).toHaveLength(2);
  });
});

test('a family built offline, starting from the empty card, syncs on reconnect', async ({ page, server, account }) => {
  await openSignedIn(page, account, '/genogram');
  await expect(page.getByText('See what runs in your family')).toBeVisible();
  await auditScreen(page, 'genogram-empty');
  await pressButton(page, 'Start with me');
  await pressButton(page, 'Save');
  await expect(getDiagram(page)).toBeVisible();

  await page.context().setOffline(true);
  for (const name of ['فاطمة الزهراء', '王小明 Иванов 🌻']) {
    await pressButton(page, 'Add parent');
    await page.getByLabel('Name', { exact: true }).fill(name);

    await pressButton(page, 'Save');
  }
  await expect(getDiagram(page)).toHaveAccessibleName(/3 people, 3 connections/);
  await auditScreen(page, 'genogram-scripts');
  await page.context().setOffline(false);

  await expect.poll(() => listStoredData(server, account, 'genogramRelation')).toHaveLength(3);
});

test('gestures move a person and zoom the diagram', async ({ openDevice, server, account }) => {
  const page = await openDevice({ hasTouch: true });
  await openGenogram({ page, server, account }, THREE_PEOPLE);
  const devTools = await page.context().newCDPSession(page);
  const performTouch = async (getTouchPoints) => {
    for (let step = 0; step <= 6; step++) {
      const type = step === 0 ? 'touchStart' : 'touchMove';
      await devTools.send('Input.dispatchTouchEvent', { type, touchPoints: getTouchPoints(step / 6) });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  };
  const countOutlinePixels = async () => countPixels(page, await captureDiagram(page), COLORS.ink);
  await expect.poll(countOutlinePixels).toBeGreaterThan(0);
  const fittedPixelCount = await countOutlinePixels();
  const start = await getPagePoint(page, THREE_PEOPLE, { x: 144, y: 192 });
  const end = await getPagePoint(page, THREE_PEOPLE, { x: 216, y: 192 });

  await test.step('drag', async () => {
    await performTouch((progress) => [{ x: start.x + (end.x - start.x) * progress, y: start.y }]);
    await expect
      .poll(() => listStoredData(server, account, 'genogramPerson'))
      .toContainEqual(expect.objectContaining({ name: 'Ben', x: 216, y: 192 }));
  });

  await test.step('pinch', async () => {
    await performTouch((progress) => [-1, 1].map((side) => ({ x: end.x + side * (100 - 75 * progress), y: end.y })));
    await expect.poll(countOutlinePixels).toBeLessThan(fittedPixelCount / 2);
  });

  await test.step('fit to screen', async () => {
    await pressButton(page, 'Fit to screen');
    await expect.poll(countOutlinePixels).toBeGreaterThan(fittedPixelCount * 0.8);
  });

  await test.step('wheel', async () => {
    await page.mouse.move(end.x, end.y);
    await page.mouse.wheel(0, 400);
    await expect.poll(countOutlinePixels).toBeLessThan(fittedPixelCount / 2);
  });
});

test('every view of a four-generation family is accessible', async ({ page, server, account }) => {
  const family = createSampleFamily();
  await openGenogram({ page, server, account }, family);
  await auditScreen(page, 'genogram-family');

  await page.getByRole('checkbox', { name: 'Fight · 3' }).click();
  await tapPerson(page, family, 'maya');
  await auditScreen(page, 'genogram-highlight');

  await pressButton(page, 'Connect');
  await pressButton(page, 'Fit to screen');
  await tapPerson(page, family, 'ruth');
  await page.getByRole('radio', { name: 'Parent' }).click();
  await auditScreen(page, 'genogram-relation');
  await pressButton(page, 'Close');

  await pressButton(page, 'Add child');
  await auditScreen(page, 'genogram-new-relative');
  await pressButton(page, 'Close');

  await pressButton(page, 'Legend');
  await auditScreen(page, 'genogram-legend');
  await pressButton(page, 'Close');

  await pressButton(page, 'Show as a list');
  await auditScreen(page, 'genogram-list');
  await page.getByRole('button', { name: /^Arthur/ }).click();
  await auditScreen(page, 'genogram-details');
  await pressButton(page, 'Edit');
  await auditScreen(page, 'genogram-edit');
});

test('the exported image contains the legend', async ({ page, server, account }) => {
  await openGenogram({ page, server, account }, createGenogram([createPerson('Ana')], []));

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export as an image')]);

  // This family has no conflict, so that colour can only come from the legend.
  expect(await countPixels(page, await readFile(await download.path()), COLORS.danger)).toBeGreaterThan(50);
});

test('a failed download of CanvasKit can be retried', async ({ openDevice, server, account }) => {
  // Not the page fixture, which fails on the unhandled rejection that CanvasKit's loader adds to its own.
  const page = await openDevice();
  await page.route(/\.wasm/, (route) => route.abort());
  await uploadGenogram(server, account, THREE_PEOPLE);
  await openSignedIn(page, account, '/genogram');
  await expect(page.getByText('The diagram didn’t load')).toBeVisible();

  await page.unroute(/\.wasm/);
  await pressButton(page, 'Try again');

  await expect(getDiagram(page)).toBeVisible();
});
