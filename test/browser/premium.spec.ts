import { DAY_MS } from '@leeward/domain';
import type { Page } from '@playwright/test';

import { purchasePremium } from '../server/support/purchasePremium';

import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import { blockApi } from './support/page';
import { openSignedIn } from './support/session';

const TEXT_LESSON_PATH = '/lessons/conflict-underneath';
const TEXT_LESSON_OPENING = 'A pan left in the sink';

const clickButton = (page: Page, name: string) => page.getByRole('button', { name }).click();

const expectHeading = (page: Page, name: string) => expect(page.getByRole('heading', { name })).toBeVisible();

test('acceptance check 7: a course shows the paywall, and a purchase opens the lesson', async ({
  page,
  server,
  account
}) => {
  await openSignedIn(page, account, '/courses');
  await expect(page.getByRole('button', { name: 'Arguing without wounding' })).toBeVisible();
  await auditScreen(page, 'courses');

  await clickButton(page, 'Arguing without wounding');
  await expect(page.getByRole('radio')).toHaveText([/Monthly/, /Yearly/]);
  await auditScreen(page, 'paywall');

  await clickButton(page, 'Subscribe for £7.99 a month');
  await expectHeading(page, 'The argument you keep having');
  await auditScreen(page, 'lesson-video');

  const { body: user } = await server.request('GET', '/me', { token: account.token });
  expect(Math.round((Date.parse(user.premiumExpiresAt) - Date.now()) / DAY_MS)).toBe(30);
  const expiryDate = await page.evaluate(
    (time) => new Date(time).toLocaleDateString('en-GB', { dateStyle: 'long' }),
    user.premiumExpiresAt
  );
  await page.goto('/settings');
  await expect(page.getByText(`Active until ${expiryDate}`)).toBeVisible();
});

test('a purchase that was paid while the server was unreachable is delivered at the next launch', async ({
  page,
  account
}) => {
  await openSignedIn(page, account, '/courses');
  await page.getByRole('button', { name: 'What’s inside' }).first().click();
  await clickButton(page, 'It is not about the dishes');
  await blockApi(page);
  await clickButton(page, 'Subscribe for');
  await expectHeading(page, 'Your payment went through');
  await auditScreen(page, 'paywall-undelivered');

  await page.unrouteAll();
  await page.reload();

  await expect(page.getByText(TEXT_LESSON_OPENING)).toBeVisible();
});

test('a premium library item shows the paywall, and plays after a purchase', async ({ page, account }) => {
  await openSignedIn(page, account, '/library');
  await page.getByText('Premium', { exact: true }).first().click();

  await clickButton(page, 'Subscribe for');

  await expect(page).toHaveURL(/\/player\//);
  await expect(page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
});

test('exercise answers and progress reach a second device', async ({ page, server, account, openDevice }) => {
  const subscriber = await purchasePremium(server, account);
  await openSignedIn(page, subscriber, '/lessons/conflict-map-your-loop');
  await page.getByLabel('What set it off?').pressSequentially('The phone at dinner');
  await auditScreen(page, 'lesson-exercise');
  const syncResponse = page.waitForResponse((response) => /"completedAt":"/.test(response.request().postData() ?? ''));
  await clickButton(page, 'Complete and continue');
  await syncResponse;

  const secondPage = await openDevice();
  await openSignedIn(secondPage, subscriber, '/courses/resolving-conflict');
  await expect(secondPage.getByText('1 of 8 lessons completed')).toBeVisible();
  await expect(secondPage.getByRole('button', { name: 'Continue with lesson 4' })).toBeVisible();
  await auditScreen(secondPage, 'course');
  await clickButton(secondPage, 'Map your loop');
  await expect(secondPage.getByLabel('What set it off?')).toHaveValue('The phone at dinner');
});

test('offline, an opened lesson is readable until the expiry, whatever the clock is set to later', async ({
  page,
  server,
  account
}) => {
  await openSignedIn(page, await purchasePremium(server, account), TEXT_LESSON_PATH);
  await expect(page.getByText(TEXT_LESSON_OPENING)).toBeVisible();
  await auditScreen(page, 'lesson-text');
  await blockApi(page);

  const relaunchOnDay = async (dayCount: number) => {
    await page.clock.setSystemTime(Date.now() + dayCount * DAY_MS);
    await page.reload();
  };

  await relaunchOnDay(29);
  await expect(page.getByText(TEXT_LESSON_OPENING)).toBeVisible();
  await relaunchOnDay(31);
  await expectHeading(page, 'This lesson is part of Premium');
  await auditScreen(page, 'lesson-locked');
  await relaunchOnDay(1);
  await expectHeading(page, 'This lesson is part of Premium');
});
