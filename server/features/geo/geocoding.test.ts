import { metresBetween } from '#domain/geo';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { importRegion } from '../../region/import-region';
import { sketchExtract } from '../../region/testing/extracts';
import { startTestServer } from '../../testing/server';
import { addTown, TOWN_HOUSES } from '../../testing/town';
import { townAt } from './places.service';

let server;

function serveCountry(COUNTRY, prepare = async () => {}) {
  beforeAll(async () => {
    server = await startTestServer({ env: { COUNTRY } });
    await prepare();
  });
  afterAll(() => server.stop());
}

const find = (street, postalCode) =>
  server.guest.call('geocode', { body: { street, postalCode } });

async function suggest(street, postalCode) {
  const body = { street, postalCode };
  return (await server.guest.call('suggestStreets', { body })).results;
}

async function expectAt(street, postalCode, precision, point = undefined) {
  const place = await find(street, postalCode);
  expect(place.precision).toBe(precision);
  expect(metresBetween(place, point ?? place)).toBeLessThan(2);
}

describe('with no region', () => {
  serveCountry('US');

  test.each([
    ['21208-1234', '21208', 'Pikesville', 'America/New_York'],
    ['02134', '02134', 'Allston', 'America/New_York'],
    ['96813', '96813', 'Honolulu', 'Pacific/Honolulu'],
    ['00601', '00601', 'Adjuntas', 'America/Puerto_Rico'],
  ])('%s resolves to its centre', async (typed, postalCode, town, timeZone) => {
    expect(await find('12 Oak St', typed)).toMatchObject({
      precision: 'postal',
      postalCode,
      town,
      timeZone,
    });
  });

  test.each([
    ['2120', 400],
    ['00000', 404],
  ])('%s is refused, naming the field', async (postalCode, status) => {
    expect(
      await server.guest.refusal('geocode', { body: { postalCode } }),
    ).toMatchObject({
      status,
      fields: { postalCode: expect.any(String) },
    });
  });

  test('a point has a town, unless it is far out at sea', async () => {
    expect(await townAt(server.context, { lat: 39.377, lng: -76.73 })).toBe(
      'Pikesville',
    );
    expect(await townAt(server.context, { lat: 30, lng: -45 })).toBe('');
  });
});

describe('in the United States', () => {
  const map = sketchExtract({ lat: 44.2, lng: -74.4 });
  serveCountry('US', async () => {
    map.road('Main Street', [0, 0], [600, 0]);
    map.house([0, 20], '10', 'Main Street', '00201');
    map.house([100, 20], '20', 'Main Street', '00201');
    map.house([500, 20], '90', 'Main Street', '00201');
    map.house([0, 300], '77', 'Maine Street', '00201');
    map.house([0, 400], '5', 'East Lake Avenue', '00201');
    map.house([0, 500], '7', 'Wengate Road', '00201');
    map.house([900, 500], '7', 'Wengate Court', '00201');
    map.house([930, 500], '9', 'Wengate Court', '00201');
    map.house([0, 600], '8 A', 'Seven Mile Lane', '00201');
    map.house([40, 600], '8 B', 'Seven Mile Lane', '00201');
    map.house([2400, 0], '77', 'Main Street', '00202');
    map.house([2400, 300], '3', 'Border Way', '00202');
    map.house([30_000, 0], '3', 'Faraway Road', '00203');
    map.road('Unnumbered Lane', [0, 150], [100, 150]);
    await map.importInto(server);
    await addTown(server);
  });

  test.each([
    '16 Acorn Street',
    '16 ACORN ST.',
    '16 Acorn',
    '16 Acron St',
    '16 Acorn Stret',
    '16 Acorn Sy',
    '16 AcornSt, Sampleton',
    '16B Acorn St',
    'Apt 4, 16 Acorn St',
    '16 Acorn St #4, Sampleton, NY 00101',
    '16 acorn st sampleton ny',
    '16 Acorn Sampleton',
  ])('%j finds the house', async street => {
    const { point, postalCode } = TOWN_HOUSES.downtown;
    await expectAt(street, postalCode, 'house', point);
  });

  test("a neighbour's postal code finds the house, and is put right", async () => {
    expect(await find('3 Border Way', '00201')).toMatchObject({
      precision: 'house',
      postalCode: '00202',
    });
  });

  test('a town that begins with a direction is not part of the street', async () => {
    const { street, postalCode, point } = TOWN_HOUSES.eastBank;
    await expectAt(`${street} East Sampleton NY`, postalCode, 'house', point);
  });

  test.each([
    ['8b Seen Mile Ln', 'house', [40, 600]],
    ['8 A 7 Mile Lane', 'house', [0, 600]],
    ['9 Wengate', 'house', [930, 500]],
    ['14 Main St', 'interpolated', [40, 20]],
    ['4 Unnumbered Ln', 'street', [50, 150]],
  ])('%j is answered at %s level', (street, precision, [east, north]) =>
    expectAt(street, '00201', precision, map.at(east, north)),
  );

  test.each([
    ['77 Main St', 'street', "the next town's Main Street, or Maine Street"],
    ['15 Main St', 'street', 'a place between the houses opposite'],
    ['50 Main St', 'street', 'a place in a wide gap'],
    ['3 Faraway Rd', 'postal', 'a distant town'],
    ['3 Borden Way', 'postal', "the next town's Border Way"],
    ['10 Main Garth', 'postal', 'Main Street'],
    ['10 Main Street Spur', 'postal', 'Main Street'],
    ['10 Main Ave', 'postal', 'Main Street'],
    ['5 W Lake Ave', 'postal', 'East Lake Avenue'],
    ['7 Wengate', 'postal', 'one of two streets that both fit'],
  ])('%j falls back to %s level, not to %s', (street, precision) =>
    expectAt(street, '00201', precision),
  );

  test('TIGER ranges number a street that the map leaves bare', async () => {
    const { DATA_DIR: dataDir } = server.context.settings;
    const file = join(dataDir, 'ranges.csv');
    const lineFrom = east =>
      [map.at(east, 160), map.at(east + 100, 160)].map(
        ({ lat, lng }) => `${lng} ${lat}`,
      );
    await writeFile(
      file,
      `from;to;interpolation;street;city;state;postcode;geometry
       198;100;even;Unnumbered Ln;Example;NY;00201;LINESTRING(${lineFrom(0)})
       300;398;all;Long Rd;Example;NY;00201;LINESTRING(${lineFrom(200)})
       333;387;odd;Long Rd;Example;NY;00201;LINESTRING(${lineFrom(900)})`,
    );
    await importRegion({ file, dataDir, country: 'US' });

    await expectAt(
      '100 Unnumbered Lane',
      '00201',
      'interpolated',
      map.at(100, 160),
    );
    await expectAt('101 Unnumbered Lane', '00201', 'street');
    await expectAt('333 Long Rd', '00201', 'interpolated', map.at(900, 160));
    await expectAt('301 Long Rd', '00201', 'interpolated', map.at(201, 160));
  });

  test.each([
    ['12 wen', ['12 Wengate Court', '12 Wengate Road']],
    ['12 wengate rd', ['12 Wengate Road']],
    ['5 e la', ['5 East Lake Avenue']],
    ['lak', ['East Lake Avenue']],
    ['8 B sev', ['8 B Seven Mile Lane']],
    ['3 bord', []],
    ['7', []],
    ['%', []],
  ])('%j is completed within the postal code', async (street, results) => {
    expect(await suggest(street, '00201')).toEqual(results);
  });
});

describe('in Canada', () => {
  const map = sketchExtract({ lat: 45.5434, lng: -73.5927 });
  serveCountry('CA', async () => {
    map.house([0, 0], '345', 'Rue Sainte-Thérèse Ouest', 'H2G 9Z1', 'Montréal');
    const ends = [
      map.house([0, 200], '1', 'Maple Crescent'),
      map.house([100, 200], '21', 'Maple Crescent'),
    ];
    map.way(ends, { 'addr:interpolation': 'odd' });
    await map.importInto(server);
  });

  test.each([
    ['345, rue Ste-Therese O.', 'h2g9z1', 'house', [0, 0]],
    ['12-345 Sainte Thérèse', 'H2G 9Z2', 'house', [0, 0]],
    ['345 Ste-Therese St W', 'H2G 9Z1', 'house', [0, 0]],
    ['345 rue Ste-Thérèse Ouest Montréal QC', 'H2G 9Z1', 'house', [0, 0]],
    ['11 Maple Cres', 'H2G 9Z9', 'interpolated', [50, 200]],
    ['', 'H2G-9Z1', 'postal', [0, 0]],
  ])(
    '%j in %s is answered at %s level',
    (street, code, precision, [east, north]) =>
      expectAt(street, code, precision, map.at(east, north)),
  );

  test('a prefix outside the region is built in', async () => {
    expect(await find('', 't7v1a1')).toMatchObject({
      postalCode: 'T7V 1A1',
      town: 'Hinton',
      timeZone: 'America/Edmonton',
    });
  });
});

describe('in Germany', () => {
  const map = sketchExtract({ lat: 51, lng: 10 });
  serveCountry('DE', async () => {
    map.house([0, 0], '12a', 'Mühlhäuser Straße', '00301', 'Musterdorf');
    map.house([30, 0], '14-18', 'Mühlhäuser Straße', '00301', 'Musterdorf');
    map.house([0, 100], '1', 'Hauptstraße', '00301', 'Musterdorf');
    map.house([2500, 0], '1', 'Hauptstraße', '00301', 'Beispielheim');
    const ref = map.house([0, 200], '3');
    map.relation([{ type: 'node', ref, role: 'house' }], {
      type: 'associatedStreet',
      name: 'Am Anger',
    });
    await map.importInto(server);
  });

  test.each([
    ['Muehlhaeuser Str. 12 A', [0, 0]],
    ['muhlhauserstrasse 16', [30, 0]],
    ['Hauptstr. 1, 00301 Beispielheim', [2500, 0]],
    ['Hauptstr 1 Musterdorf', [0, 100]],
    ['Am Anger 3', [0, 200]],
  ])('%j finds the house', (street, [east, north]) =>
    expectAt(street, 'D-00301', 'house', map.at(east, north)),
  );

  test('an address that two villages share is not pinned to one', () =>
    expectAt('Hauptstraße 1', '00301', 'street'));

  test('postal codes come from the addresses, and ZIP codes are unknown', async () => {
    expect(await find('', '00301')).toMatchObject({
      town: 'Musterdorf',
      timeZone: 'Europe/Berlin',
    });
    const body = { postalCode: '21209' };
    expect(await server.guest.refusal('geocode', { body })).toMatchObject({
      status: 404,
    });
  });

  test('a suggestion keeps the number after the name', async () => {
    expect(await suggest('muehl 12a', '00301')).toEqual([
      'Mühlhäuser Straße 12a',
    ]);
  });
});
