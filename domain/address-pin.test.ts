import { expect, test } from 'vitest';
import { addressKey, marksAddress, pinAfterLookup } from './address-pin';
import { movePoint } from './geo';

const HOUSE = { lat: 40, lng: -75 };
const ADDRESS = { postalCode: '00101', street: '12 Example Lane' };
const OTHER_ADDRESS = { ...ADDRESS, street: '14 Example Lane' };
const PLACED = {
  ...HOUSE,
  address: addressKey(ADDRESS),
  placedBy: 'hand',
  isConfirmed: true,
};

const answer = (precision, metresAway) => ({
  ...movePoint(HOUSE, metresAway, 0),
  precision,
  town: 'Sampleton',
  timeZone: 'America/New_York',
});

test.each([
  ['house', true],
  ['interpolated', true],
  ['street', false],
  ['postal', false],
])(
  'a match of %s precision counts as confirmed: %s',
  (precision, isConfirmed) => {
    expect(pinAfterLookup(null, ADDRESS, answer(precision, 0))).toMatchObject({
      isConfirmed,
      isApproximate: !isConfirmed,
    });
  },
);

test('a late answer never moves a pin that the seller placed', () => {
  expect(pinAfterLookup(PLACED, ADDRESS, answer('house', 5000))).toMatchObject(
    PLACED,
  );
});

test('a changed address asks about the pin again, or takes it elsewhere', () => {
  const nextDoor = pinAfterLookup(PLACED, OTHER_ADDRESS, answer('house', 30));
  expect(nextDoor).toMatchObject({ ...HOUSE, isConfirmed: false });

  const acrossTown = answer('house', 3000);
  expect(pinAfterLookup(PLACED, OTHER_ADDRESS, acrossTown)).toMatchObject({
    lat: acrossTown.lat,
    placedBy: 'geocoder',
  });
});

test('an approximate pin does not follow the seller to the next town', () => {
  const rough = { ...PLACED, isApproximate: true };
  const nextTown = answer('postal', 20_000);
  expect(pinAfterLookup(rough, OTHER_ADDRESS, nextTown).lat).toBe(nextTown.lat);
});

test('case, spacing and punctuation do not make another address', () => {
  expect(
    marksAddress(PLACED, {
      postalCode: ' 00101',
      street: '12,  example LANE. ',
    }),
  ).toBe(true);
  expect(marksAddress(PLACED, OTHER_ADDRESS)).toBe(false);
});
