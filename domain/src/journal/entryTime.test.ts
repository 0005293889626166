import { BERLIN_NEW_YEAR } from '../../../test/support/journalFixtures';

import {
  createEntryTime,
  findEntryDateError,
  getDayMoment,
  getEntryDay,
  getEntryMoment,
  getEntryWallClock
} from './entryTime';

test('an entry keeps the day and time where it was written', () => {
  expect(getEntryMoment(BERLIN_NEW_YEAR).format('YYYY-MM-DD HH:mm')).toBe('2027-01-01 00:30');
  expect(getDayMoment(getEntryDay(BERLIN_NEW_YEAR)).format('YYYY-MM-DD')).toBe('2027-01-01');
});

test('a date picker gets the wall-clock time of the entry', () => {
  expect(getEntryWallClock(BERLIN_NEW_YEAR)).toEqual(new Date(2027, 0, 1, 0, 30));
});

test('stores the UTC offset in minutes east of UTC', () => {
  const date = new Date('2027-01-07T20:00:00Z');
  jest.spyOn(date, 'getTimezoneOffset').mockReturnValue(-480);
  expect(createEntryTime(date)).toEqual({ createdAt: '2027-01-07T20:00:00.000Z', utcOffsetMin: 480 });
});

test.each([
  ['2027-01-08T12:00:00Z', null],
  ['2027-01-08T12:01:00Z', 'future_date'],
  ['0026-01-08T12:00:00Z', 'invalid_date'],
  ['', 'invalid_date']
])('backdating to "%s" gives the error %s', (timestamp, expectedCode) => {
  expect(findEntryDateError(new Date(timestamp), new Date('2027-01-08T12:00:00Z'))).toBe(expectedCode);
});
