import { getClientNetwork } from './getClientNetwork';

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:DB8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2::'],
  ['fe80::1%eth0', 'fe80::'],
  ['not an address', 'unknown']
])('maps %s to %s', (ip, expectedNetwork) => {
  expect(getClientNetwork({ ip })).toBe(expectedNetwork);
});
