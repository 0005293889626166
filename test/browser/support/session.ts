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
