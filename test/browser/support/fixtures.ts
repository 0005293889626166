import { type BrowserContext, type BrowserContextOptions, expect, type Page, test as base } from '@playwright/test';

import { startWebApp } from './startWebApp';

type WebApp = Awaited<ReturnType<typeof startWebApp>>;

type TestFixtures = {
  server: WebApp['server'];
  /** A new, verified account with a session. */
  account: Awaited<ReturnType<WebApp['server']['createAccount']>>;
  /** Opens a page with storage of its own, like a second phone. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
};

export const test = base.extend<TestFixtures, { webApp: WebApp }>({
  webApp: [
    async ({}, provide) => {
      const webApp = await startWebApp();
      await provide(webApp);
      await webApp.stop();
    },
    { scope: 'worker' }
  ],
  baseURL: ({ webApp }, provide) => provide(webApp.url),
  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
  server: async ({ webApp }, provide) => {
    await provide(webApp.server);
    webApp.server.clock.reset();
  },
  account: async ({ server }, provide) => provide(await server.createAccount()),
  openDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  }
});

export { expect };
