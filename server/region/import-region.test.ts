import { boundsAround } from '#domain/bounds';
import fc from 'fast-check';
import { readdir, readFile, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { TOWN_FILE } from '../demo/town';
import { startTownServer, TOWN_HOUSES } from '../testing/town';
import { regionsFolder, removeRegion, startDraft } from './folders';
import { importRegion } from './import-region';
import { MAX_WHOLE_FILE_MB } from './limits';
import { readPbf } from './osm/pbf-reader';
import { writePbf } from './osm/pbf-writer';

const { downtown, eastBank } = TOWN_HOUSES;

let server;
let dataDir;
beforeAll(async () => {
  server = await startTownServer();
  dataDir = server.context.settings.DATA_DIR;
});
afterAll(() => server.stop());

const replaceTown = (file, options = {}) =>
  importRegion({ file, dataDir, country: 'US', name: 'Sampleton', ...options });

async function precisionOf({ street, postalCode }) {
  const response = await server.guest.request('geocode', {
    body: { street, postalCode },
  });
  return (await response.json()).precision;
}

describe('a bad file is named for what it is, and the old data stays', () => {
  const holding = contents => file => writeFile(file, contents);
  const spoiled = change => async file =>
    writeFile(file, change(await readFile(TOWN_FILE)));
  const node = id => ({ type: 'node', id, lat: 1, lon: 1 });
  const TIGER_HEADER =
    'from;to;interpolation;street;city;state;postcode;geometry';

  async function oversized(file) {
    await writeFile(file, '');
    await truncate(file, (MAX_WHOLE_FILE_MB + 1) * 1e6);
  }

  test.each([
    ['missing.pbf', () => {}, /no file/],
    ['empty.pbf', holding(''), /not an OpenStreetMap/],
    ['page.pbf', holding('<html>Not found</html>'), /not an OpenStreetMap/],
    ['cut.pbf', spoiled(bytes => bytes.subarray(0, -9)), /truncated/],
    ['garbled.pbf', spoiled(bytes => bytes.fill(7, 500, 600)), /damaged/],
    ['unsorted.pbf', file => writePbf(file, [node(2), node(1)]), /osmium sort/],
    ['bare.pbf', file => writePbf(file, [node(1)]), /no named streets/],
    ['huge.pbf', oversized, /--near POSTAL/],
    ['prices.csv', holding('lamp,5\n'), /not a TIGER/],
    [
      'cut.csv',
      holding(`${TIGER_HEADER}\n1;9;odd;A St;;;00201;LINESTRING(1 1,`),
      /line 2/,
    ],
    ['short.csv', holding(`${TIGER_HEADER}\n1;9;od`), /line 2/],
  ])('%s', async (name, make, message) => {
    const before = await readdir(regionsFolder(dataDir));
    const file = join(dataDir, name);
    await make(file);

    await expect(replaceTown(file)).rejects.toThrow(message);
    expect(await readdir(regionsFolder(dataDir))).toEqual(before);
    expect(await precisionOf(downtown)).toBe('house');
  });

  test('an area that misses the file', async () => {
    const area = boundsAround({ lat: 0, lng: 0 }, 1000);
    await expect(replaceTown(TOWN_FILE, { area })).rejects.toThrow(
      /no streets in that area/,
    );
  });
});

test('a running server follows a region as it is cut down, then removed', async () => {
  const interrupted = await startDraft(dataDir, 'sampleton');
  await writeFile(join(interrupted, 'region.sqlite'), 'half of a file');
  expect(await precisionOf(eastBank)).toBe('house');

  await replaceTown(TOWN_FILE, { area: boundsAround(downtown.point, 600) });
  expect(await readdir(regionsFolder(dataDir))).toHaveLength(1);
  expect(await precisionOf(downtown)).toBe('house');
  expect(await precisionOf(eastBank)).toBeUndefined();
  const to = [{ lat: 43.624, lng: -74.688 }, eastBank.point];
  expect(
    await server.guest.call('getDriveTimes', {
      body: { from: downtown.point, to },
    }),
  ).toEqual({
    results: [expect.objectContaining({ distanceM: expect.any(Number) }), null],
  });

  expect(await removeRegion(dataDir, 'sampleton')).toBe(true);
  expect(await removeRegion(dataDir, 'sampleton')).toBe(false);
  expect(await precisionOf(downtown)).toBeUndefined();
});

test('an extract reads back as it was written', async () => {
  const id = fc.integer({ min: 1, max: 2 ** 40 });
  const degrees = fc.integer({ min: -9e8, max: 9e8 }).map(units => units / 1e7);
  const tags = fc.record({ name: fc.string({ unit: 'grapheme' }) });
  const element = (type, fields) =>
    fc.record({ type: fc.constant(type), id, tags, ...fields });
  const member = fc.record({
    type: fc.constantFrom('node', 'way'),
    ref: id,
    role: fc.string(),
  });
  const extracts = fc.tuple(
    element('node', { lat: degrees, lon: degrees }),
    element('way', { refs: fc.array(id) }),
    element('relation', { members: fc.array(member) }),
  );
  const file = join(dataDir, 'written.pbf');

  await fc.assert(
    fc.asyncProperty(extracts, async written => {
      const read = [];
      await writePbf(file, written);
      await readPbf(file, found => read.push(found));
      expect(read).toEqual(written);
    }),
    { numRuns: 30 },
  );
});
