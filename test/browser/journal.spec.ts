import { readFile } from 'node:fs/promises';

import { createMap } from '../server/support/createMap';
import { createChange, createSyncClient } from '../server/support/syncClient';
import { createEntry, MULTILINGUAL_TEXT } from '../support/journalFixtures';

import { auditScreen } from './support/auditScreen';
import { SMALL_PHONE_VIEWPORT } from './support/chromium';
import { expect, test } from './support/fixtures';
import { addSampleJournal, getEntryCards, pressSliderKey } from './support/journal';
import { getButton } from './support/page';
import { openSignedIn } from './support/session';

const SMALL_PHONE_KEYBOARD_HEIGHT = 253;

const saveFirstEntry = async (page, situation) => {
  await getButton(page, 'Write an entry').click();
  await page.getByRole('textbox', { name: 'What happened' }).fill(situation);
  await getButton(page, 'Save').click();
  await expect(getEntryCards(page)).toHaveCount(1);
  await expect(page.getByText('Everything is synced')).toBeVisible();
};

test('acceptance check 1: an empty journal shows its card, and an entry with one emotion is listed at the top', async ({
  page,
  account
}) => {
  await openSignedIn(page, account);
  await page.getByRole('tab', { name: 'Journal' }).click();
  await expect(page.getByRole('heading', { name: 'A quiet place to notice' })).toBeVisible();
  await auditScreen(page, 'journal-empty');

  await getButton(page, 'Write an entry').click();
  await page.getByRole('checkbox', { name: 'Anger' }).click();
  await pressSliderKey(page, 'Anger', 'ArrowRight', 1);
  await auditScreen(page, 'journal-editor');
  await getButton(page, 'Save').click();
  await expect(getEntryCards(page).first()).toContainText('Anger 6');

  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(getButton(page, 'Anger 6 Today')).toBeVisible();
});

test('both filters and the search narrow the list together', async ({ page, server, account }) => {
  await addSampleJournal(server, account);
  await openSignedIn(page, account, '/journal');
  await getButton(page, 'Emotion').click();
  await auditScreen(page, 'journal-emotion-filter');
  await page.getByRole('radio', { name: 'Tension' }).click();
  await expect(page.getByText('5 entries')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Flight' }).click();
  await expect(page.getByText('2 entries')).toBeVisible();
  await auditScreen(page, 'journal-list');

  await page.getByRole('textbox').fill(' HOLIDAY  róta');
  await expect(getEntryCards(page)).toHaveText([/It was about the holiday rota/]);
  await getEntryCards(page).click();
  await expect(page.getByText('Cleaned the oven at ten at night.')).toBeVisible();
  await auditScreen(page, 'journal-entry');
});

test.describe('in a long journal that is scrolled down', () => {
  const getOlderEntry = (page) => getButton(page, /Entry 26$/);

  test.beforeEach(async ({ page, server, account }) => {
    const entries = Array.from({ length: 100 }, (_, index) =>
      createEntry(`entry-${index}`, { daysAgo: index + 1, situation: `Entry ${index}` })
    );
    const { sendChanges } = await createSyncClient(server, account);
    await sendChanges(entries.map(({ id, data }) => createChange('journalEntry', id, data)));
    await openSignedIn(page, account, '/journal');
    await getEntryCards(page).first().hover();
    await page.mouse.wheel(0, 2200);
    await expect(getOlderEntry(page)).toBeInViewport();
  });

  test('reading an entry keeps the scroll position', async ({ page }) => {
    await getOlderEntry(page).click();
    await getButton(page, 'Back').click();
    await expect(getOlderEntry(page)).toBeInViewport();
    expect(await getEntryCards(page).count()).toBeLessThan(50);
  });

  test('a new entry is in view after it is saved', async ({ page }) => {
    await getButton(page, 'New entry').click();
    await page.getByRole('checkbox', { name: 'Joy' }).click();
    await getButton(page, 'Save').click();
    await expect(page.getByText('Joy 5')).toBeInViewport();
  });
});

test('on a small phone the crisis banner is in view in the search and in the last field of the editor', async ({
  page,
  server,
  account
}) => {
  const banner = getButton(page, /^You deserve support/);
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await addSampleJournal(server, account);
  await openSignedIn(page, account, '/journal');
  await page.getByRole('textbox').fill('I want to kill myself');
  await expect(banner).toBeInViewport({ ratio: 1 });

  await getButton(page, 'Clear search').click();
  await getButton(page, 'New entry').click();
  await getButton(page, 'What I did differently').click();
  await page.keyboard.insertText('I want to kill myself');
  await expect(banner).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('textbox', { name: 'What I did differently' })).toBeInViewport();
});

test('a bar of the pattern view opens the entries that it counts', async ({ page, server, account }) => {
  await addSampleJournal(server, account);
  await createMap(server, account, { fight: 5 });
  await openSignedIn(page, account, '/journal/patterns');
  await expect(page.getByText('Your journal agrees with your map: Fight comes up most.')).toBeVisible();
  await auditScreen(page, 'journal-patterns');

  await getButton(page, 'Anger, 3 entries, 2 fewer than before, Intensity 6').click();
  await expect(page.getByRole('dialog').locator(getEntryCards(page))).toHaveText([/Anger 5/, /Anger 6/, /Anger 7/]);
  await auditScreen(page, 'journal-pattern-entries');
});

test('the pattern view claims no trend without enough earlier entries', async ({ page, server, account }) => {
  await addSampleJournal(server, account);
  await openSignedIn(page, account, '/journal/patterns');
  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(page.getByText(/^Too early to speak of a trend/)).toBeVisible();
  await expect(page.getByText(/(than|as) before/)).toHaveCount(0);
});

test('a backdated draft survives a reload and can be saved', async ({ page, account }) => {
  await openSignedIn(page, account, '/journal/entry');
  await getButton(page, /Change date/).click();
  await page.getByLabel('Date and time').fill('2020-06-15T21:30');
  await auditScreen(page, 'journal-date');
  await getButton(page, 'Done').click();
  await getButton(page, 'More emotions').click();
  await page.getByRole('checkbox', { name: 'Dread' }).click();
  await auditScreen(page, 'journal-vocabulary');

  await page.reload();
  await expect(page.getByRole('slider', { name: 'Dread' })).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Journal' }).click();
  await getButton(page, /Continue your draft/).click();
  await getButton(page, 'Save').click();
  await expect(getEntryCards(page)).toHaveAccessibleName(/^15 June 2020, .*Dread 5$/);
  await expect(getButton(page, /Continue your draft/)).toBeHidden();
});

test('an entry written on 1 January at 00:30 in Berlin keeps its date and text in Los Angeles', async ({
  openDevice,
  account
}) => {
  const berlinPage = await openDevice({ timezoneId: 'Europe/Berlin' });
  await berlinPage.clock.setSystemTime('2025-01-01T00:30:00+01:00');
  await openSignedIn(berlinPage, account, '/journal');
  await saveFirstEntry(berlinPage, MULTILINGUAL_TEXT);

  const page = await openDevice({ timezoneId: 'America/Los_Angeles' });
  await openSignedIn(page, account);
  await expect(getButton(page, /^Größe/)).toContainText('1 January 2025');

  await getButton(page, 'Settings').click();
  const download = page.waitForEvent('download');
  await getButton(page, /^Export journal and beliefs/).click();
  const exportedText = await readFile(await (await download).path(), 'utf8');
  expect(exportedText).toContain('\n1 January 2025, ');
  expect(exportedText).toContain(MULTILINGUAL_TEXT);
});

test('an entry written at 04:00 in Shanghai takes the date of the phone', async ({ openDevice, account }) => {
  const page = await openDevice({ timezoneId: 'Asia/Shanghai' });
  await page.clock.setSystemTime('2025-03-10T04:00:00+08:00');
  await openSignedIn(page, account, '/journal');
  await saveFirstEntry(page, 'Awake early');
  await expect(getEntryCards(page)).toHaveAccessibleName(/^10 March 2025, /);
});

test('device and server accept 1,999 letters and one emoji', async ({ page, server, account }) => {
  const situation = `${'a'.repeat(1999)}😀`;
  await openSignedIn(page, account, '/journal');
  await saveFirstEntry(page, situation);

  const { body } = await server.request('POST', '/sync', { token: account.token, body: { cursor: null, changes: [] } });
  expect(body.changes).toMatchObject([{ data: { situation } }]);
});

test('with 20 lines in the last field on a small phone, the caret and Save stay above the keyboard', async ({
  page,
  account
}) => {
  const { width, height } = SMALL_PHONE_VIEWPORT;
  await page.setViewportSize({ width, height: height - SMALL_PHONE_KEYBOARD_HEIGHT });
  await openSignedIn(page, account, '/journal/entry');
  await getButton(page, 'What I did differently').click();
  await page.keyboard.type(Array(20).fill('a').join('\n'));

  const isCaretVisible = await page.getByRole('textbox', { name: 'What I did differently' }).evaluate((field) => {
    const { left, top } = field.getBoundingClientRect();
    const { paddingLeft, paddingBottom } = getComputedStyle(field);
    const lastLineBottom = top + field.scrollHeight - field.scrollTop - parseFloat(paddingBottom);
    return document.elementFromPoint(left + parseFloat(paddingLeft), lastLineBottom - 2) === field;
  });
  expect(isCaretVisible).toBe(true);
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
});
