import { getHelpRegion, listHelpRegionCodes } from './helpRegions';
import { createPhoneUrl } from './phoneNumber';

test.each([
  ['024', 'tel:024'],
  ['0800 111 0 111', 'tel:08001110111'],
  ['(202) 555-0123', 'tel:2025550123'],
  ['+44 (0)20 7946 0123', 'tel:+442079460123'],
  ['\u202d+1 202\u2011555\u20110123\u202c', 'tel:+12025550123'],
  ['555 0123 ext. 4', null],
  ['12', null],
  ['', null]
])('creates for %j: %s', (phoneNumber, expectedUrl) => {
  expect(createPhoneUrl(phoneNumber)).toBe(expectedUrl);
});

test('every listed number can be dialled', () => {
  const numbers = listHelpRegionCodes()
    .map(getHelpRegion)
    .flatMap(({ emergencyNumber, crisisLine }) =>
      crisisLine ? [emergencyNumber, crisisLine.number] : emergencyNumber
    );

  expect(numbers.map(createPhoneUrl)).not.toContain(null);
});
