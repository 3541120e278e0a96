import { findDateProblems, toSpan } from '#domain/sale-dates';
import fc from 'fast-check';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { apiClient } from '../testing/client';
import { makePhoto } from '../testing/sales';
import { startTownServer } from '../testing/town';
import { DEMO_PASSWORD, demoEmail, fillDemo } from './fill';
import { withIllustrations } from './illustrations';
import { withPhotos } from './photos';
import { sampleDates } from './sample-dates';
import { readSampleSales } from './samples';

let server;
let centre;
beforeAll(async () => {
  server = await startTownServer();
  const bytes = await makePhoto();
  const sales = (await readSampleSales()).map(sale => ({
    ...sale,
    pictures: sale.goods.flatMap(({ listing }) =>
      listing ? { bytes, listing } : [],
    ),
  }));
  centre = await fillDemo(server.context, sales);
});
afterAll(() => server.stop());

async function listAs(who, call, query = {}) {
  const body = { email: demoEmail(who), password: DEMO_PASSWORD };
  const { token } = await server.guest.call('signIn', { body });
  return (await apiClient(server.url, token).call(call, { query })).results;
}

test('the town is full of varied sales and items', async () => {
  const sales = await listAs('shopper', 'listSales', centre);
  expect(sales).toHaveLength(25);
  expect(sales.filter(sale => sale.addressBlurred)).toHaveLength(15);
  expect(
    await listAs('shopper', 'listSales', { ...centre, onlyNew: true }),
  ).toHaveLength(7);
  expect(await listAs('shopper', 'listItems', centre)).toHaveLength(38);
});

test('each printed sign-in has something to look at', async () => {
  expect(
    await listAs('shopper', 'listFavorites', { targetType: 'sale' }),
  ).toHaveLength(8);
  expect(
    await listAs('shopper', 'listFavorites', { targetType: 'item' }),
  ).toHaveLength(3);
  expect(await listAs('seller', 'listThreads')).toHaveLength(1);
  expect(await listAs('moderator', 'listReports')).toHaveLength(1);
});

test('at any hour the dates are valid, and the open sales are open', async () => {
  const schedules = fc.constantFrom(
    ...(await readSampleSales()).map(({ when }) => when),
  );
  const times = fc.integer({
    min: Date.parse('2027-01-01'),
    max: Date.parse('2028-01-01'),
  });
  const zones = fc.constantFrom(
    'America/New_York',
    'Europe/Berlin',
    'America/St_Johns',
  );
  fc.assert(
    fc.property(schedules, times, zones, (when, now, timeZone) => {
      const spans = sampleDates(when, now, timeZone).map(block =>
        toSpan(block, timeZone),
      );
      expect(findDateProblems(spans, { now, timeZone, settled: [] })).toEqual(
        [],
      );
      expect(spans[0].start <= now).toBe(when === 'open' || when === 'closing');
    }),
    { numRuns: 500 },
  );
});

test('a sale is illustrated with a detailed cover and its listed goods', async () => {
  const [sale] = await withIllustrations((await readSampleSales()).slice(1, 2));
  expect(sale.pictures.map(({ listing }) => listing?.title)).toEqual([
    undefined,
    'Steel toolbox with drill bits',
    'Crosscut saw',
  ]);
  const { entropy } = await sharp(sale.pictures[0].bytes).stats();
  expect(entropy).toBeGreaterThan(4);
});

test('a photo is posted as what its file name says', async () => {
  const folder = join(server.context.settings.DATA_DIR, 'own-photos');
  await mkdir(folder);
  for (const name of ['cordless-drill', 'front_yard', 'harp', 'IMG_0042']) {
    await writeFile(join(folder, `${name}.jpg`), await makePhoto());
  }
  const sales = await withPhotos(await readSampleSales(), folder);
  const listed = sales.flatMap(({ title, pictures }) =>
    pictures.flatMap(({ listing }) =>
      listing ? [[title, listing.title, listing.category]] : [],
    ),
  );

  expect(sales).toHaveLength(25);
  expect(listed.toSorted()).toEqual([
    ['Bargains and more', 'Bargains', 'other'],
    ['Harp and more', 'Harp', 'other'],
    ['Workshop clear-out', 'Cordless drill', 'tools'],
  ]);
});

test('a folder with no photos is named', async () => {
  const folder = join(server.context.settings.DATA_DIR, 'regions');
  await expect(withPhotos([], folder)).rejects.toThrow(`photos in ${folder}`);
});
