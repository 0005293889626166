import { randomUUID } from 'node:crypto';

import type { SampleContext } from './sampleContext';

const DAY_MS = 86_400_000;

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

  const favourites = FAVOURITE_ITEM_IDS.map((id, index) => ({
    kind: 'favourite',
    id,
    data: { contentItemId: id, addedAt: getPastTime(index) }
  }));
  const cards = SAVED_CARDS.map(({ daysAgo, contentItemId }) => {
    const date = getPastTime(daysAgo).slice(0, 10);
    return { kind: 'dailyCard', id: date, data: { date, contentItemId, savedByUser: true } };
  });
  const completions = COMPLETIONS.map(({ daysAgo, ...fields }) => ({
    kind: 'completion',
    id: randomUUID(),
    data: { ...fields, completedAt: getPastTime(daysAgo) }
  }));

  const changes = [...favourites, ...cards, ...completions].map((record) => ({
    ...record,
    changeId: randomUUID(),
    updatedAt: now.toISOString(),
    baseUpdatedAt: null
  }));
  await maya.request('POST', '/sync', { cursor: null, changes });
};
