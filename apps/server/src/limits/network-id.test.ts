import { expect, test } from 'vitest';
import { getNetworkId } from './network-id.ts';

test.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['2001:db8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2::'],
  ['fe80::1%eth0', 'fe80::'],
])('the network id of %s is %s', (address, expectedId) => {
  expect(getNetworkId(address)).toBe(expectedId);
});
