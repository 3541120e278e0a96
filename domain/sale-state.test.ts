import { expect, test } from 'vitest';
import { withLaterCard } from './sale-state';

const ADDRESS = {
  street: '12 Example Lane',
  postalCode: '21209',
  exactLat: 39.374,
  exactLng: -76.687,
  pinApproximate: false,
};
const card = {
  title: 'Later',
  addressBlurred: true,
  blurLat: 39.376,
  blurLng: -76.686,
};
const shared = { ...card, ...ADDRESS, title: 'Earlier', items: [] };

test('a later card keeps an address that was shared in private', () => {
  expect(withLaterCard(shared, card)).toEqual({ ...shared, title: 'Later' });
});

test.each([
  ['has moved', shared, { ...card, blurLat: 39.4 }],
  ['was blurred again', { ...shared, addressBlurred: false }, card],
])('a later card drops the address of a sale that %s', (_, sale, later) => {
  expect(withLaterCard(sale, later)).toEqual({ ...later, items: [] });
});
