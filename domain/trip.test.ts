import { describe, expect, test } from 'vitest';
import { addressOf, destinationOf, findTripWarnings } from './trip';
import { MINUTE_MS } from './units';

const time = (clock, day = 15) => `2027-05-${day}T${clock}:00-04:00`;
const block = (from, to, day) => ({
  start: time(from, day),
  end: time(to, day),
});

const AREA = { blurLat: 39.402, blurLng: -76.73, town: 'Pikesville' };
const SALE = {
  ...AREA,
  status: 'active',
  dates: [block('08:00', '13:00')],
  street: '12 Example Lane',
  postalCode: '21208',
  exactLat: 39.4,
  exactLng: -76.73,
};

describe('the destination', () => {
  test('is the confirmed pin', () => {
    expect(destinationOf(SALE)).toEqual({ lat: 39.4, lng: -76.73 });
  });

  test('is the typed address when the pin is approximate', () => {
    expect(destinationOf({ ...SALE, pinApproximate: true })).toBe(
      '12 Example Lane, Pikesville, 21208',
    );
  });

  test('is never the blurred point', () => {
    expect(destinationOf(AREA)).toBeNull();
  });
});

test.each([
  ['12 Elm St, pikesville, MD 21208', '12 Elm St, pikesville, MD 21208'],
  ['12 Elm St, Pikesville', '12 Elm St, Pikesville, 21208'],
  ['21208 Pikesville Road', '21208 Pikesville Road, Pikesville, 21208'],
])('the street "%s" gives the address "%s"', (street, address) => {
  expect(addressOf({ ...SALE, street })).toBe(address);
});

describe('a ten-minute drive', () => {
  const twoBlocks = from => [block('08:00', '13:00'), block(from, '16:00')];

  test.each([
    ['to an open sale', '09:00', {}, []],
    ['before it opens', '07:00', {}, ['closedNow']],
    ['that just makes it', '12:49', {}, []],
    ['that ends at closing time', '12:50', {}, ['closesBeforeArrival']],
    [
      'into a block that follows on',
      '12:55',
      { dates: twoBlocks('13:00') },
      [],
    ],
    [
      'into a lunch break',
      '12:55',
      { dates: twoBlocks('14:00') },
      ['closesBeforeArrival'],
    ],
    ['after the pin was nudged', '09:00', { exactLat: 39.4001 }, []],
    ['after it moved house', '09:00', { exactLat: 39.41 }, ['newPlace']],
    [
      'after hours were added',
      '09:00',
      { dates: [block('07:00', '15:00')] },
      [],
    ],
    [
      'after hours were cut',
      '09:00',
      { dates: [block('08:00', '11:00')] },
      ['newDates'],
    ],
    [
      'after it was put off for rain',
      '09:00',
      { dates: [block('08:00', '13:00', 22)] },
      ['newDates', 'closedNow'],
    ],
  ])('%s', (_, clock, changes, warnings) => {
    const now = Date.parse(time(clock));
    const trip = { now, arrival: now + 10 * MINUTE_MS };
    expect(findTripWarnings(SALE, { ...SALE, ...changes }, trip)).toEqual(
      warnings,
    );
  });
});
