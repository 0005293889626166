import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './chromium';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const ANIMATION_DURATION_MS = 500;

const saveScreenshots = async (page: Page, basePath: string) => {
  const originalViewport = page.viewportSize();
  for (const viewport of [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT]) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `${basePath}-${viewport.width}.png` });
  }
  await page.setViewportSize(originalViewport);
};

const findViolations = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
};

/** Asserts that the screen has no WCAG 2.2 AA violation. With SCREENSHOT_DIRECTORY set, saves it at both phone sizes. */
export const auditScreen = async (page: Page, screenName: string) => {
  if (process.env.SCREENSHOT_DIRECTORY) {
    await saveScreenshots(page, path.join(process.env.SCREENSHOT_DIRECTORY, screenName));
  }
  // Polls, because contrast is low during a fade-in.
  await expect.poll(() => findViolations(page), { message: `axe violations on ${screenName}` }).toEqual([]);
};
