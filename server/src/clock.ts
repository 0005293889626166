export { DAY_MS, HOUR_MS, MINUTE_MS } from '@leeward/domain';

export type Clock = { now: () => Date };

export const systemClock: Clock = { now: () => new Date() };

export const addMilliseconds = (date: Date, milliseconds: number): Date => new Date(date.getTime() + milliseconds);
