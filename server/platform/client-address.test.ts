import { expect, test } from 'vitest';
import { clientAt } from './client-address';

test.each([
  ['2001:db8:0:1::1', '2001:0DB8:0000:0001:ffff:1:2:3', true],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
  ['::ffff:192.0.2.1', '192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
  ['unknown', '192.0.2.1', false],
])('%s and %s are one client: %s', (first, second, isSame) => {
  expect(clientAt(first) === clientAt(second)).toBe(isSame);
});
