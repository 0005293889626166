import { expect, type Page } from '@playwright/test';

import { createJournalSampleChanges } from '../../../dev/server/sampleData/journalSamples';

import { getButton } from './page';

export const addSampleJournal = async (server, { token }) => {
  const changes = createJournalSampleChanges(new Date());
  const { body } = await server.request('POST', '/sync', { token, body: { cursor: null, changes } });
  expect(body.refused).toEqual([]);
};

/** An entry card's name starts with its date and time. */
export const getEntryCards = (page: Page) => getButton(page, /^\d+ \w+ \d{4}, /);

export const pressSliderKey = async (page: Page, name: string, key: string, pressCount: number) => {
  for (let index = 0; index < pressCount; index += 1) await page.getByRole('slider', { name }).press(key);
};
