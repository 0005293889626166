import type { ContentItem } from '../content';
import { DAY_MS, MINUTE_MS } from '../time';

/** A local date is at most one day from the UTC date, so after two days no device's current card can change. */
const JOIN_DELAY_DAYS = 2;

const getEpochDay = (isoDate: string): number => Math.floor(Date.parse(isoDate) / DAY_MS);

/** Returns the calendar date of `now` in the device's time zone, as YYYY-MM-DD. */
export const getCardDate = (now: Date): string =>
  new Date(now.getTime() - now.getTimezoneOffset() * MINUTE_MS).toISOString().slice(0, 10);

/**
 * Returns the inspiration card for `date` (YYYY-MM-DD). Cards rotate through a queue, one a day, and a card that is
 * published later joins at the front. The result depends only on the catalogue, so devices agree without syncing.
 */
export const pickDailyCard = (items: readonly ContentItem[], date: string): ContentItem | undefined => {
  const cards = items
    .filter((item) => item.type === 'inspiration')
    .map((item) => ({ item, publishDay: getEpochDay(item.publishedAt) }))
    .sort((first, second) => (first.item.id < second.item.id ? -1 : 1));
  const getCardsPublishedOn = (day: number) => cards.filter(({ publishDay }) => publishDay === day);

  const firstPublishDay = Math.min(...cards.map(({ publishDay }) => publishDay));
  const targetDay = getEpochDay(date);
  const queue = getCardsPublishedOn(firstPublishDay);
  for (let day = firstPublishDay; day <= targetDay; day++) {
    queue.push(...queue.splice(0, 1));
    if (day - JOIN_DELAY_DAYS > firstPublishDay) queue.unshift(...getCardsPublishedOn(day - JOIN_DELAY_DAYS));
  }
  return queue[0]?.item;
};
