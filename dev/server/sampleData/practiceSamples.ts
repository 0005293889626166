import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@leeward/domain';

import { createSampleChange, pushSampleChanges } from './sampleChanges';
import type { SampleContext } from './sampleContext';

const FAVOURITE_ITEM_IDS = ['rain', 'room-to-pause'];
const SAVED_CARDS = [
  { daysAgo: 2, contentItemId: 'card-007' },
  { daysAgo: 9, contentItemId: 'card-021' }
];
const COMPLETIONS = [
  { daysAgo: 1, contentItemId: 'long-exhale', secondsPlayed: 150, rating: 'better', firstAidNeed: 'anger' },
  { daysAgo: 3, contentItemId: 'rain', secondsPlayed: 108, rating: null, firstAidNeed: null },
  { daysAgo: 6, contentItemId: 'unclench', secondsPlayed: 170, rating: 'same', firstAidNeed: 'tension' }
];

export const addPracticeSamples = async ({ maya, now }: SampleContext): Promise<void> => {
  const getPastTime = (daysAgo: number) => new Date(now.getTime() - daysAgo * DAY_MS).toISOString();

  const favourites = FAVOURITE_ITEM_IDS.map((id, index) =>
    createSampleChange('favourite', id, { contentItemId: id, addedAt: getPastTime(index) }, now)
  );
  const cards = SAVED_CARDS.map(({ daysAgo, contentItemId }) => {
    const date = getPastTime(daysAgo).slice(0, 10);
    return createSampleChange('dailyCard', date, { date, contentItemId, savedByUser: true }, now);
  });
  const completions = COMPLETIONS.map(({ daysAgo, ...fields }) =>
    createSampleChange('completion', randomUUID(), { ...fields, completedAt: getPastTime(daysAgo) }, now)
  );

  await pushSampleChanges(maya, [...favourites, ...cards, ...completions]);
};
