import { createMap } from '../server/support/createMap';

import { expect, test } from './support/fixtures';
import { openSignedIn } from './support/session';

test('Back and reload keep the screen', async ({ page, account }) => {
  await openSignedIn(page, account);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Privacy' }).click();
  await expect(page).toHaveURL(/privacy$/);

  await page.goBack();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('the questionnaire can be answered with a keyboard', async ({ page, account }) => {
  await openSignedIn(page, account, '/questionnaire');
  await page.getByRole('radio', { name: 'Not like me' }).focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Question 2 of 30')).toBeVisible();
});

test.describe('the exported app', () => {
  test.skip(Boolean(process.env.METRO_URL), 'Only an export has a service worker and a content security policy.');
  test.use({ serviceWorkers: 'allow' });

  test('opens offline once it has been visited', async ({ page, context, server, account }) => {
    await createMap(server, account, { fight: 5 });
    await openSignedIn(page, account);
    await expect(page.getByRole('button', { name: 'See my map' })).toBeVisible();
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));

    await context.setOffline(true);
    await page.reload();
    await page.getByRole('button', { name: 'See my map' }).click();

    await expect(page.getByText('Fight 100')).toBeVisible();
  });

  test('does not run an inline script', async ({ page }) => {
    await page.goto('/');
    await expect(page.addScriptTag({ content: 'document.title = "changed"' })).rejects.toThrow(
      'Content Security Policy'
    );
  });
});
