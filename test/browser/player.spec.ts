import type { Page } from '@playwright/test';

import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import { blockApi, getButton } from './support/page';
import { openSignedIn } from './support/session';

const getAudibleMedia = (page: Page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('video')]
      .filter((media) => !media.paused && media.currentTime > 0)
      .map(({ src, currentTime, volume }) => ({ src, currentTime, volume }))
  );

const expectAudibleCount = (page: Page, count: number) => expect.poll(() => getAudibleMedia(page)).toHaveLength(count);

const playFromLibrary = async (page: Page, title: string) => {
  await page.getByRole('textbox').fill(title);
  await getButton(page, new RegExp(`^${title}`)).click();
};

const downloadRain = async (page: Page) => {
  await playFromLibrary(page, 'Steady rain');
  await getButton(page, 'Download for offline').click();
  await expect(getButton(page, 'Remove download')).toBeVisible();
};

const seekToFraction = async (page: Page, fraction: number) => {
  const slider = page.getByRole('slider', { name: 'Position' });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
};

/** Samples the playing elements until a second has passed since the end of the current repetition. */
const watchLoopEnd = (page: Page) =>
  page.evaluate(async () => {
    const getPlayingMedia = () =>
      [...document.querySelectorAll('video')].filter((media) => !media.paused && media.readyState > 2);
    const [{ currentTime: startSec, duration }] = getPlayingMedia();
    const endTime = performance.now() + (duration - startSec + 1) * 1000;
    let minPower = Infinity;
    while (performance.now() < endTime) {
      minPower = Math.min(
        minPower,
        getPlayingMedia().reduce((sum, media) => sum + media.volume ** 2, 0)
      );
      await new Promise((resolve) => setTimeout(resolve, 10));
    }
    return { startSec, endSec: getPlayingMedia()[0]?.currentTime, minPower };
  });

test('acceptance check 8: offline, a downloaded sound plays and loops, and another item needs a connection', async ({
  page,
  context,
  account
}) => {
  await openSignedIn(page, account, '/library');
  await downloadRain(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Stop playing').click();
  await context.setOffline(true);

  await playFromLibrary(page, 'Steady rain');
  await expectAudibleCount(page, 1);
  await seekToFraction(page, 0.92);
  await page.waitForFunction(() =>
    [...document.querySelectorAll('video')].some((media) => media.currentTime > 100 && media.readyState > 2)
  );
  const { startSec, endSec, minPower } = await watchLoopEnd(page);
  expect(endSec).toBeGreaterThan(0);
  expect(endSec).toBeLessThan(startSec);
  expect(minPower).toBeGreaterThan(0.9);
  await auditScreen(page, 'player-sound');

  await getButton(page, 'Back').click();
  await playFromLibrary(page, 'Wind in the pines');
  await expect(page.getByRole('heading', { name: 'Needs connection' })).toBeVisible();
  await auditScreen(page, 'player-offline');
});

test('a guest gets from Welcome to sound in three taps while the server never answers', async ({ page }) => {
  await page.route('**/api/**', () => undefined);
  await page.goto('/welcome');
  await getButton(page, 'I need calm right now').click();
  await expect(getButton(page, 'Stress')).toBeVisible();
  await auditScreen(page, 'first-aid');
  await getButton(page, 'Stress').click();
  await getButton(page, /^The long exhale/).click();
  await expectAudibleCount(page, 1);
});

test('Home and first aid open while the server never answers', async ({ page, account }) => {
  await page.route('**/api/**', () => undefined);
  await openSignedIn(page, account);
  await getButton(page, /^First aid/).click();
  await getButton(page, 'Tension').click();
  await expect(getButton(page, /^Unclench/)).toBeVisible();
});

test('a breathing practice has a pacer, a soundscape and a transcript', async ({ page, account }) => {
  await openSignedIn(page, account, '/first-aid/stress');
  await expect(getButton(page, / min/).nth(2)).toBeVisible();
  await auditScreen(page, 'first-aid-need');
  await getButton(page, /^The long exhale/).click();
  await expectAudibleCount(page, 1);
  await seekToFraction(page, 0.22);
  await expect(page.getByText('Breathe out', { exact: true })).toBeVisible();
  await auditScreen(page, 'player-breathing');

  await getButton(page, 'Add rain').click();
  await page.getByRole('slider', { name: 'Background volume' }).press('ArrowLeft');
  await expect.poll(() => getAudibleMedia(page)).toMatchObject([{ volume: 1 }, { volume: 0.4 }]);
  await auditScreen(page, 'player-soundscape');
  await getButton(page, 'Close').click();

  await getButton(page, 'Read instead').click();
  await expect(page.getByText('Breathe out · 6 seconds').first()).toBeVisible();
  await auditScreen(page, 'player-transcript');
});

test('rain continues in the Journal with a mini player that shows the sleep timer', async ({ page, account }) => {
  await openSignedIn(page, account, '/library');
  await expect(getButton(page, /Meditation ·/).first()).toBeVisible();
  await auditScreen(page, 'library');
  await playFromLibrary(page, 'Steady rain');
  await getButton(page, 'Sleep timer').click();
  await auditScreen(page, 'player-sleep-timer');
  await page.getByRole('radio', { name: '15 minutes' }).click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Journal' }).click();
  await expect(getButton(page, 'Open the player: Steady rain')).toContainText('Off in 15 min');
  await expectAudibleCount(page, 1);
});

test('the app reopens in silence', async ({ page, account }) => {
  await openSignedIn(page, account, '/library');
  await playFromLibrary(page, 'Steady rain');
  await expectAudibleCount(page, 1);
  await getButton(page, 'Pause').click();
  await page.reload();
  await expect(getButton(page, 'Play')).toBeVisible();
  await expect(page.locator('video[src]')).toHaveCount(0);
});

test('a download is listed and plays after a relaunch without the server', async ({ page, account }) => {
  await openSignedIn(page, account, '/library');
  await downloadRain(page);
  await blockApi(page);
  await page.goto('/downloads');
  await getButton(page, /^Steady rain.* MB/).click();
  await expect.poll(() => getAudibleMedia(page)).toMatchObject([{ src: expect.stringMatching(/^blob:/) }]);
  await getButton(page, 'Back').click();
  await auditScreen(page, 'downloads');

  await getButton(page, 'Remove Steady rain').click();
  await getButton(page, 'Remove').click();
  await expect(page.getByText('No downloads yet')).toBeVisible();
});

test('the page of a captive portal does not count as a download', async ({ page, account }) => {
  await openSignedIn(page, account, '/player/rain');
  await page.route(/\/api\/.*rain\.m4a\?/, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Sign in</h1>' })
  );
  await getButton(page, 'Download for offline').click();
  await expect(page.getByText('The download didn’t finish')).toBeVisible();
  await expect(getButton(page, 'Download for offline')).toBeVisible();
});

test('a video fills the screen with step captions, and continues when the Player closes', async ({ page, account }) => {
  await openSignedIn(page, account, '/library');
  await page.getByRole('radio', { name: 'Video' }).click();
  await getButton(page, /Video ·/)
    .first()
    .click();
  await expectAudibleCount(page, 1);
  await seekToFraction(page, 0.5);
  await expect(page.getByText(/^Step [2-9] of/)).toBeVisible();
  expect(await page.locator('video:visible').boundingBox()).toMatchObject(page.viewportSize());
  await auditScreen(page, 'player-video');
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Open the player/)).toBeVisible();
  await expectAudibleCount(page, 1);
});

test('a locked item plays after a purchase', async ({ page, account }) => {
  await openSignedIn(page, account, '/library');
  await playFromLibrary(page, 'Stream over stones');
  await getButton(page, /^Subscribe/).click();
  await expectAudibleCount(page, 1);
});

test('rapid changes of the search throw no error', async ({ page, account }) => {
  await openSignedIn(page, account, '/library');
  await expect(getButton(page, /Meditation ·/).first()).toBeVisible();
  for (let index = 0; index < 20; index++) {
    await page.getByRole('textbox').clear();
    await page.getByRole('textbox').fill('steady rain');
  }
  await expect(getButton(page, / min/)).toHaveCount(1);
  expect(await page.pageErrors()).toEqual([]);
});

test('the chest holds today’s card and a favourite', async ({ page, account }) => {
  await openSignedIn(page, account, '/player/unclench');
  await getButton(page, 'Add to favourites').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Save today’s card').click();
  await expect(page.getByText('In your chest')).toBeVisible();
  await auditScreen(page, 'today-card');
  await page.goto('/chest');
  await expect(getButton(page, /^Unclench/)).toBeVisible();
  await expect(getButton(page, /^Remove the card of/)).toBeVisible();
  await auditScreen(page, 'chest');
});

test('English narration is labelled in the Spanish app', async ({ openDevice }) => {
  const page = await openDevice({ locale: 'es-ES' });
  await page.goto('/player/double-sigh');
  await getButton(page, 'Reproducir').click();
  await expect(page.getByText('Audio en inglés')).toBeVisible();
  await auditScreen(page, 'player-spanish');
});
