import { metresBetween, movePoint } from '#domain/geo';
import { MAX_STOPS } from '#domain/route-plan';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { save } from '../../testing/items';
import { HOME, morningOf, postSale, uploadPhoto } from '../../testing/sales';
import { TEST_NOW } from '../../testing/server';
import { startTownServer, TOWN_HOUSES } from '../../testing/town';

const { downtown, westBank, eastBank } = TOWN_HOUSES;
let server, seller, photos, buyer;

beforeAll(async () => {
  server = await startTownServer();
  seller = await server.register();
  photos = [await uploadPhoto(seller)];
});
beforeEach(async () => {
  server.clock.set(TEST_NOW);
  buyer = await server.register('Sample buyer');
});
afterAll(() => server.stop());

async function saveSale(title, fields = {}) {
  const sale = await postSale(seller, { title, photos, ...fields });
  await save(buyer, 'sale', sale);
  return sale;
}

const revealedAt = house => ({ ...house.address, addressBlurred: false });
const plan = query => buyer.call('planRoute', { query });
const titlesOf = ({ stops }) => stops.map(stop => stop.sale.title);

test('goes by road, and not across the river as the crow flies', async () => {
  await saveSale('East bank', revealedAt(eastBank));
  await saveSale('Downtown', revealedAt(downtown));
  await saveSale('West bank', revealedAt(westBank));
  const route = await plan(westBank.point);

  expect(titlesOf(route)).toEqual(['West bank', 'Downtown', 'East bank']);
  expect(route.stops[0].arrivesAt).toBe('2027-05-15T08:00:00-04:00');
  expect(route.stops.some(stop => stop.leg.isStraightLine)).toBe(false);
});

test('without roads it draws straight lines, to the blurred point', async () => {
  const sale = await saveSale('Blurred');
  const [stop] = (await plan(HOME)).stops;
  const blurred = { lat: sale.blurLat, lng: sale.blurLng };

  expect(stop.sale).not.toHaveProperty('street');
  expect(stop.leg).toMatchObject({
    isStraightLine: true,
    distanceM: Math.round(metresBetween(HOME, blurred)),
  });
});

test('plans one day at a time, without the visited sales', async () => {
  expect(await plan(HOME)).toMatchObject({ day: null, stops: [] });
  await saveSale('Saturday');
  await saveSale('Sunday', { dates: [morningOf('2027-05-16')] });
  const { id: saleId } = await saveSale('Visited');
  await buyer.call('markVisited', { body: { saleId } });

  const first = await plan(HOME);
  expect(first.days).toEqual(['2027-05-15', '2027-05-16']);
  expect(titlesOf(first)).toEqual(['Saturday']);
  const second = await plan({ ...HOME, day: '2027-05-16' });
  expect(titlesOf(second)).toEqual(['Sunday']);
});

test('warns of the stop that closes before there is time for it', async () => {
  await saveSale('West bank', revealedAt(westBank));
  await saveSale('Downtown', revealedAt(downtown));
  server.clock.set('2027-05-15T12:50:00-04:00');
  const { stops } = await plan(westBank.point);
  expect(stops.map(stop => stop.isClosed)).toEqual([false, true]);
});

test('leaves out the furthest of too many sales, and counts them', async () => {
  const far = movePoint(HOME, 9000, 0);
  await saveSale('Furthest', { exactLat: far.lat, exactLng: far.lng });
  for (let count = 0; count < MAX_STOPS; count++) {
    await saveSale('Near');
  }
  const route = await plan(HOME);
  expect(titlesOf(route)).toEqual(Array(MAX_STOPS).fill('Near'));
  expect(route.leftOut).toBe(1);
});
