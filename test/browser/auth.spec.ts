import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@leeward/domain';

import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import { blockApi } from './support/page';
import { openSignedIn } from './support/session';

const NEW_PASSWORD = 'quiet harbour lantern';

const getHomeTab = (page) => page.getByRole('tab', { name: 'Home' });
const getTextbox = (page, name) => page.getByRole('textbox', { name, exact: true });

const submitSignIn = async (page, { email, password }) => {
  await page.goto('/sign-in');
  await getTextbox(page, 'E-mail').fill(email);
  await getTextbox(page, 'Password').fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
};

const requestResetCode = async (page, { email }) => {
  await page.goto('/sign-in');
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await getTextbox(page, 'E-mail').fill(email);
  await page.getByRole('button', { name: 'Send a code' }).click();
  await page.getByRole('heading', { name: 'Check your e-mail' }).waitFor();
};

test('a new user registers with a mailed code and reaches Home', async ({ page, server }) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/');
  await expect(page.getByText('Not diagnosis, therapy')).toBeVisible();
  await auditScreen(page, 'welcome');

  await page.getByRole('button', { name: 'How it works' }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  await auditScreen(page, 'introduction');
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'Create an account' }).click();

  await getTextbox(page, 'Your name').fill('New User');
  await getTextbox(page, 'E-mail').fill(email);
  await getTextbox(page, 'Password').fill(NEW_PASSWORD);
  await auditScreen(page, 'register');
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  const code = await server.mailbox.getLatestCode(email);
  await getTextbox(page, 'Six-digit code').fill(` ${code.slice(0, 3)} ${code.slice(3)}`);
  await auditScreen(page, 'verify');
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect(page.getByRole('button', { name: 'Take the Autopilot Map' })).toBeVisible();
  await auditScreen(page, 'home-without-map');
});

test('signs in with an address in another case and with stray spaces', async ({ page, account }) => {
  await submitSignIn(page, { ...account, email: ` ${account.email.toUpperCase()} ` });
  await expect(getHomeTab(page)).toBeVisible();
});

test('shows a wrong password inline', async ({ page, account }) => {
  await submitSignIn(page, { ...account, password: 'not the password' });
  await expect(page.getByRole('alert')).toHaveText('That e-mail and password don’t match.');
  await auditScreen(page, 'sign-in');
});

test('shows an unreachable server inline', async ({ page, account }) => {
  await blockApi(page);
  await submitSignIn(page, account);
  await expect(page.getByRole('alert')).toContainText('can’t reach its server');
});

test('returns to Welcome on a 401', async ({ page, account }) => {
  await openSignedIn(page, { ...account, token: 'revoked' });
  await expect(page.getByRole('button', { name: 'Continue with e-mail' })).toBeVisible();
});

test('resets a forgotten password with a mailed code', async ({ page, server, account }) => {
  await page.goto('/sign-in');
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await getTextbox(page, 'E-mail').fill(account.email);
  await auditScreen(page, 'reset-request');
  await page.getByRole('button', { name: 'Send a code' }).click();

  await getTextbox(page, 'New password').fill(NEW_PASSWORD);
  await getTextbox(page, 'Six-digit code').fill(await server.mailbox.getLatestCode(account.email));
  await auditScreen(page, 'reset-confirm');
  await page.getByRole('button', { name: 'Set password and sign in' }).click();

  await expect(getHomeTab(page)).toBeVisible();
});

test('a pasted code replaces the code in the field', async ({ page, account }) => {
  await requestResetCode(page, account);
  await getTextbox(page, 'Six-digit code').fill('111111');

  await page.keyboard.insertText('222 333');

  await expect(getTextbox(page, 'Six-digit code')).toHaveValue('222333');
});

test('sending a new code clears the refused code and its error', async ({ page, server, account }) => {
  await requestResetCode(page, account);
  await getTextbox(page, 'Six-digit code').fill(server.mailbox.getLatestCode(account.email));
  await getTextbox(page, 'New password').fill(NEW_PASSWORD);
  server.clock.advance(DAY_MS);
  await page.getByRole('button', { name: 'Set password and sign in' }).click();
  await expect(page.getByText('That code no longer works.')).toBeVisible();

  await page.getByRole('button', { name: 'Send a new code' }).click();

  await expect(getTextbox(page, 'Six-digit code')).toHaveValue('');
  await expect(page.getByText('That code no longer works.')).toBeHidden();
});

test('system Back on the code step returns to the filled form', async ({ page, account }) => {
  await requestResetCode(page, account);
  await page.goBack();
  await expect(getTextbox(page, 'E-mail')).toHaveValue(account.email);
});

test('signs in with Apple through the relay', async ({ page }) => {
  await page.goto('/');
  const popupEvent = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in with Apple' }).click();
  const popup = await popupEvent;
  await popup.getByLabel('E-mail').fill(`${randomUUID()}@example.com`);
  await popup.getByRole('button', { name: 'Continue' }).click();

  await expect(getHomeTab(page)).toBeVisible();
});
