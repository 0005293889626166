import type { Page } from '@playwright/test';

/** Stores the session as the app does after sign-in, then opens `path`. */
export const openSignedIn = async (page: Page, { token, user }, path = '/') => {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 });
  await page.goto('/blank');
  await page.evaluate(
    (entries) =>
      new Promise((resolve) => {
        const request = indexedDB.open('leeward');
        request.onupgradeneeded = () => request.result.createObjectStore('values');
        request.onsuccess = () => {
          const transaction = request.result.transaction('values', 'readwrite');
          for (const [key, value] of entries) transaction.objectStore('values').put(value, key);
          transaction.oncomplete = () => resolve(null);
        };
      }),
    Object.entries({ 'secret:session.token': token, 'session:user': JSON.stringify(user) })
  );
  await page.goto(path);
};

export const registerFromWelcome = async (page: Page, server, email: string) => {
  await page.getByRole('button', { name: 'Continue with e-mail' }).click();
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('New User');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill('quiet harbour lantern');
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('heading', { name: 'Check your e-mail' }).waitFor();
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(server.mailbox.getLatestCode(email));
  await page.getByRole('button', { name: 'Confirm' }).click();
};
