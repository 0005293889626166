import moment from 'moment';

const RETAKE_INTERVAL_DAYS = 30;

/** Returns an ISO time. Days are added in UTC, so a daylight saving change does not alter the interval. */
export const getRetakeOpensAt = (mapCreatedAt: string): string =>
  moment.utc(mapCreatedAt).add(RETAKE_INTERVAL_DAYS, 'days').toISOString();

export const isRetakeLocked = (mapCreatedAt: string, now: Date): boolean =>
  moment(now).isBefore(getRetakeOpensAt(mapCreatedAt));
