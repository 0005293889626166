import { getProfileShape, getTopPatterns } from './profileShape';

test.each([
  [[75, 68.75, 25, 25], 'clear'],
  [[25, 75, 25, 75], 'tied'],
  [[50, 50, 50, 50], 'flat'],
  [[50, 56.25, 50, 50], 'flat'],
  [[50, 62.5, 50, 50], 'clear']
])('the scores %j are %s', ([fight, flight, freeze, fawn], expectedShape) => {
  expect(getProfileShape({ fight, flight, freeze, fawn })).toBe(expectedShape);
});

test('getTopPatterns lists the tied patterns in tie-break order', () => {
  expect(getTopPatterns({ fawn: 75, freeze: 25, flight: 75, fight: 25 })).toEqual(['flight', 'fawn']);
});
