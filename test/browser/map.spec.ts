import { readFileSync } from 'node:fs';
import moment from 'moment';
import { parse } from 'yaml';
import { DAY_MS } from '@leeward/domain';

import { createMap } from '../server/support/createMap';

import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import { blockApi } from './support/page';
import { openSignedIn } from './support/session';

const QUESTIONS = parse(readFileSync('content/questions.yaml', 'utf8'));

/** Answers 5 to the fight statements and 1 to the others. */
const answerQuestions = async (page, questionCount) => {
  for (const { dimension, text } of QUESTIONS.slice(0, questionCount)) {
    const name = dimension === 'fight' ? 'Very like me' : 'Not like me';
    await page.getByRole('radiogroup', { name: text.en }).getByRole('radio', { name }).click();
  }
};

const getPlaybackPosition = (page) =>
  page.evaluate(() => Math.max(0, ...[...document.querySelectorAll('video')].map((video) => video.currentTime)));

test('acceptance check 2: all-5 fight answers give fight 100 and three techniques', async ({ page, account }) => {
  await openSignedIn(page, account);
  await page.getByRole('button', { name: 'Take the Autopilot Map' }).click();
  await expect(page.getByText('Question 1 of 30')).toBeVisible();
  await auditScreen(page, 'questionnaire');
  await answerQuestions(page, 30);
  await expect(page.getByText('That was the last one')).toBeVisible();
  await auditScreen(page, 'questionnaire-done');
  await page.getByRole('button', { name: 'Draw my map' }).click();

  await expect(page.getByText('Fight 100')).toBeVisible();
  await expect(page.getByText('First reaction · Fight')).toBeVisible();
  await expect(page.getByRole('button', { name: /You answered/ })).toHaveText([/Breathing ·/, /Regulation ·/, / min/]);
});

test('acceptance check 3: the questionnaire resumes at question 13 after a quit', async ({ page, account }) => {
  await openSignedIn(page, account, '/questionnaire');
  await answerQuestions(page, 12);
  await expect(page.getByText('Question 13 of 30')).toBeVisible();

  await page.goto('/');
  await page.getByRole('button', { name: 'Continue the Autopilot Map' }).click();

  await expect(page.getByText('Question 13 of 30')).toBeVisible();
});

test('the questionnaire resumes without the server', async ({ page, account }) => {
  await openSignedIn(page, account, '/questionnaire');
  await expect(page.getByText('Question 1 of 30')).toBeVisible();
  await blockApi(page);
  await answerQuestions(page, 2);
  await expect(page.getByText('Question 3 of 30')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Question 3 of 30')).toBeVisible();
});

test('the questionnaire resumes on another device', async ({ page, account, openDevice }) => {
  await openSignedIn(page, account, '/questionnaire');
  const upload = page.waitForResponse((response) => response.request().postData()?.includes(QUESTIONS[1].id));
  await answerQuestions(page, 2);
  await upload;

  const secondDevice = await openDevice();
  await openSignedIn(secondDevice, account, '/questionnaire');

  await expect(secondDevice.getByText('Question 3 of 30')).toBeVisible();
});

test('acceptance check 4: a retake after 10 days is blocked and names the date 20 days ahead', async ({
  page,
  server,
  account
}) => {
  server.clock.advance(-10 * DAY_MS);
  await createMap(server, account, { fight: 5, fawn: 4, flight: 3, freeze: 2, trigger_criticism: 5 });
  server.clock.reset();
  await openSignedIn(page, account, '/map');
  await expect(page.getByText('Fight 100')).toBeVisible();
  await auditScreen(page, 'map');

  await page.getByRole('button', { name: 'Retake' }).click();

  const expectedDate = moment(Date.now() + 20 * DAY_MS).format('D MMMM YYYY');
  await expect(page.getByRole('dialog')).toContainText(`You can retake yours from ${expectedDate}.`);
  await auditScreen(page, 'retake-locked');
});

test('the history shows the change between two maps', async ({ page, server, account }) => {
  server.clock.advance(-40 * DAY_MS);
  await createMap(server, account, { fight: 5, fawn: 2 });
  server.clock.reset();
  await createMap(server, account, { fight: 3, fawn: 3 }, 'attempt-2');
  await openSignedIn(page, account, '/map');

  await page.getByRole('button', { name: 'Map history' }).click();

  await expect(page.getByRole('button', { name: /Fight 50 Down 50.*Fawn 50 Up 25/ })).toBeVisible();
  await auditScreen(page, 'map-history');
});

test('a technique on Home plays', async ({ page, server, account }) => {
  await createMap(server, account, { freeze: 5 });
  await openSignedIn(page, account);
  const technique = page.getByRole('button', { name: /Breathing ·/ }).first();
  await expect(technique).toBeVisible();
  await auditScreen(page, 'home');

  await technique.click();

  await expect.poll(() => getPlaybackPosition(page)).toBeGreaterThan(0.5);
});
