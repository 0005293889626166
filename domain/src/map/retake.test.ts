import { getRetakeOpensAt, isRetakeLocked } from './retake';

// European and US clocks both change within 30 days of this time.
const CREATED_AT = '2026-03-01T12:00:00.000Z';

test('a retake opens 30 × 24 hours after the map', () => {
  expect(getRetakeOpensAt(CREATED_AT)).toBe('2026-03-31T12:00:00.000Z');
});

test.each([
  ['2026-03-31T11:59:59.999Z', true],
  ['2026-03-31T12:00:00.000Z', false]
])('at %s isRetakeLocked is %s', (now, isLocked) => {
  expect(isRetakeLocked(CREATED_AT, new Date(now))).toBe(isLocked);
});
