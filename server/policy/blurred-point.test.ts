import { metresBetween, movePoint } from '#domain/geo';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { changeSale, HOME, postSale, uploadPhoto } from '../testing/sales';
import { startTestServer } from '../testing/server';
import { rollBlurredPoint } from './blurred-point';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const blurOf = sale => `${sale.blurLat},${sale.blurLng}`;
const pinAt = ({ lat, lng }) => ({ exactLat: lat, exactLng: lng });

test.each([0, 45, 65])(
  '10,000 blurs at latitude %d are 150 to 400 m off, on every side',
  lat => {
    const exact = { lat, lng: 20 };
    const points = Array.from({ length: 10_000 }, () =>
      rollBlurredPoint(exact),
    );
    const offsets = points.map(point => metresBetween(exact, point));
    const northEast = points.filter(point => point.lat > lat && point.lng > 20);

    expect(Math.min(...offsets)).toBeGreaterThanOrEqual(150);
    expect(Math.max(...offsets)).toBeLessThanOrEqual(400);
    expect(northEast.length / points.length).toBeCloseTo(0.25, 1);
  },
);

test('twenty edits and reposts from one home publish one point', async () => {
  const seller = await server.register();
  const published = new Set();

  for (let round = 0; round < 20; round++) {
    const sale = await postSale(seller, pinAt(movePoint(HOME, 12, round * 37)));
    await changeSale(seller, sale, { addressBlurred: false });
    const nudged = await changeSale(seller, sale, {
      ...pinAt(movePoint(HOME, 12, round * 91)),
      addressBlurred: true,
    });
    published.add(blurOf(sale)).add(blurOf(nudged));
    await seller.call('deleteSale', { params: sale });
  }

  expect(published.size).toBe(1);
});

test('sales posted at the same moment share one point', async () => {
  const seller = await server.register();
  const photos = [await uploadPhoto(seller)];
  const sales = await Promise.all(
    Array.from({ length: 6 }, () => postSale(seller, { photos })),
  );

  expect(new Set(sales.map(blurOf)).size).toBe(1);
});

test('another place gets its own point, and the first is kept', async () => {
  const seller = await server.register();
  const elsewhere = movePoint(HOME, 3000, 90);
  const sale = await postSale(seller);

  const moved = await changeSale(seller, sale, pinAt(elsewhere));
  const back = await changeSale(seller, sale, pinAt(HOME));

  expect(
    metresBetween(elsewhere, { lat: moved.blurLat, lng: moved.blurLng }),
  ).toBeLessThan(400);
  expect(blurOf(back)).toBe(blurOf(sale));
});

test('a nudge into the reach of an older point does not switch to it', async () => {
  const seller = await server.register();
  const older = movePoint(HOME, 405, 90);
  await server.context
    .db('blurredPoints')
    .insert({ ...older, sellerId: seller.id, position: 0 });
  const sale = await postSale(seller);

  const nudged = await changeSale(seller, sale, pinAt(movePoint(HOME, 10, 90)));

  expect(blurOf(nudged)).toBe(blurOf(sale));
});
