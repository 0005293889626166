import { createChange, createStamp, createSyncClient } from '../server/support/syncClient';
import { createEntryData, createPersonData } from '../support/recordFixtures';

import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import { getButton } from './support/page';
import { openSignedIn } from './support/session';

const SYNC_URL = '**/api/sync';

const getSituationField = (page) => page.getByRole('textbox', { name: 'What happened' });

const saveEntry = async (page, situation) => {
  await getSituationField(page).fill(situation);
  await getButton(page, 'Save').click();
  await expect(getSituationField(page)).toBeHidden();
};

test('two tabs that save the same entry while the server is unreachable lose nothing', async ({
  page,
  context,
  server,
  account
}) => {
  const client = await createSyncClient(server, account);
  await client.sendChanges([createChange('journalEntry', 'entry', createEntryData())]);
  await openSignedIn(page, account, '/journal/entry/entry');
  await getButton(page, 'Edit').click();
  const secondTab = await context.newPage();
  await secondTab.goto('/journal/entry/entry');
  await getButton(secondTab, 'Edit').click();
  await context.route(SYNC_URL, (route) => route.abort());

  await saveEntry(page, 'From the first tab');
  await saveEntry(secondTab, 'From the second tab');
  await secondTab.close();
  await expect(page.getByText('From the second tab').filter({ visible: true })).toBeVisible();
  await context.unroute(SYNC_URL);

  await expect
    .poll(async () => (await client.pullAll()).records, { timeout: 30_000 })
    .toMatchObject([
      { data: { situation: 'From the second tab' }, earlierVersions: [{ data: { situation: 'From the first tab' } }] }
    ]);
});

test('the Sync screen restores one version and discards the other', async ({ page, server, account }) => {
  const client = await createSyncClient(server, account);
  const earlierData = createEntryData({ insight: 'I was tired before it began.' });
  await client.sendChanges([
    createChange('journalEntry', 'entry', earlierData),
    createChange('journalEntry', 'entry', createEntryData({ situation: 'A tense call with my sister' }), {
      updatedAt: createStamp(1)
    })
  ]);
  await openSignedIn(page, account, '/sync');
  await expect(page.getByText(earlierData.insight)).toBeVisible();
  await auditScreen(page, 'sync-earlier-version');

  await getButton(page, 'Restore').click();
  await expect(page.getByText('Restored. The other version is kept too.')).toBeVisible();
  await getButton(page, 'Discard').click();
  await auditScreen(page, 'sync-discard-dialog');
  await getButton(page, 'Discard for good').click();
  await expect(page.getByRole('heading', { name: 'Earlier versions' })).toBeHidden();
  await expect(page.getByText('Everything is synced')).toBeVisible();

  const [record] = (await client.pullAll()).records;
  expect(record.data).toEqual(earlierData);
  expect(record.earlierVersions).toBeUndefined();
});

test('the Sync screen shows a refused person, and sends them once there is capacity', async ({
  page,
  server,
  account
}) => {
  const client = await createSyncClient(server, account);
  const createPersonChange = (id, overrides) => createChange('genogramPerson', id, createPersonData(overrides));
  await client.sendChanges([
    createPersonChange('ana', { notes: 'Sang in a choir' }),
    createPersonChange('ana', { notes: 'Kept the peace' })
  ]);
  await openSignedIn(page, account, '/sync');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, 'Restore').click();
  await expect(page.getByText('1 change saved on this device only')).toBeVisible();

  // Meanwhile another device deletes the person and fills the genogram.
  await client.sendChanges([createChange('genogramPerson', 'ana', null)]);
  await client.sendChanges(Array.from({ length: 200 }, (_, index) => createPersonChange(`person-${index}`)));
  await page.context().setOffline(false);
  await expect(page.getByText('A genogram holds up to 200 people.')).toBeVisible();
  await auditScreen(page, 'sync-refused-change');

  await client.sendChanges([createChange('genogramPerson', 'person-0', null)]);
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Everything is synced')).toBeVisible();
});
