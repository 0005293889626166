import { readFile } from 'node:fs/promises';

import { auditScreen } from './support/auditScreen';
import { SMALL_PHONE_VIEWPORT } from './support/chromium';
import { expect, test } from './support/fixtures';
import { openSignedIn } from './support/session';

const getWelcomeButton = (page) => page.getByRole('button', { name: 'Continue with e-mail' });
const fetchUser = (server, { token }) => server.request('GET', '/me', { token });

test('acceptance check 11: with notifications denied, the reminder stays off and shows guidance', async ({
  page,
  context,
  account
}) => {
  await context.grantPermissions([]);
  await openSignedIn(page, account, '/settings');

  await page.getByRole('switch', { name: 'Daily reminder' }).click();

  await expect(page.getByRole('alert')).toContainText('system settings');
  await expect(page.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  await auditScreen(page, 'settings');
});

test('keeps the chosen reminder time on the account', async ({ page, context, server, account }) => {
  await context.grantPermissions(['notifications']);
  await openSignedIn(page, account, '/settings');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await page.getByRole('button', { name: 'Reminder time' }).click();
  await auditScreen(page, 'reminder-time');
  await page.getByRole('textbox', { name: 'Reminder time' }).fill('21:30');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /Reminder time (21:30|9:30 PM)/ })).toBeVisible();
  expect((await fetchUser(server, account)).body).toMatchObject({ dailyReminderTime: '21:30', pushToken: null });
});

test('switches screens and content to Spanish', async ({ page, account }) => {
  await openSignedIn(page, account, '/settings');
  await page.getByRole('button', { name: 'Language' }).click();
  await auditScreen(page, 'language');
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();

  await page.goto('/questionnaire');

  await expect(page.getByText('Cuando algo me preocupa')).toBeVisible();
});

test('the disclaimer and the privacy account are reachable from Settings', async ({ page, account }) => {
  await openSignedIn(page, account, '/settings');
  await page.getByRole('button', { name: 'About and disclaimer' }).click();
  await expect(page.getByText('It does not diagnose or treat anything')).toBeVisible();
  await auditScreen(page, 'about');
  await page.goBack();
  await page.getByRole('button', { name: 'Privacy' }).click();
  await expect(page.getByText('What is stored, and who can see it')).toBeVisible();
  await auditScreen(page, 'privacy');
});

test('downloads a copy of the account as JSON', async ({ page, account }) => {
  await openSignedIn(page, account, '/settings');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Get a copy of all my data' }).click();
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8')).user.email).toBe(account.email);
});

test('changes the name', async ({ page, account }) => {
  await openSignedIn(page, account, '/account');
  await page.getByRole('button', { name: 'Change name' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('  New   Name ');
  await auditScreen(page, 'change-name');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Change name New Name' })).toBeVisible();
  await auditScreen(page, 'account');
});

test('changes the password', async ({ page, server, account }) => {
  const newPassword = 'quiet harbour lantern';
  await openSignedIn(page, account, '/account');
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByRole('textbox', { name: 'Current password' }).fill(account.password);
  await page.getByRole('textbox', { name: 'New password' }).fill(newPassword);
  await auditScreen(page, 'change-password');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Password changed.')).toBeVisible();
  expect(
    (await server.request('POST', '/auth/login', { body: { email: account.email, password: newPassword } })).status
  ).toBe(200);
});

test('signing out ends the session on the server', async ({ page, server, account }) => {
  await openSignedIn(page, account, '/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await auditScreen(page, 'sign-out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(getWelcomeButton(page)).toBeVisible();
  await expect.poll(async () => (await fetchUser(server, account)).status).toBe(401);
});

test('a double tap on "Delete account" does not confirm the deletion', async ({ page, server, account }) => {
  // At this size the confirm button opens directly over the row.
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await openSignedIn(page, account, '/account');

  await page.getByRole('button', { name: 'Delete account' }).dblclick();
  await page.getByRole('button', { name: 'Cancel' }).click();

  expect((await fetchUser(server, account)).status).toBe(200);
});
