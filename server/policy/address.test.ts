import { metresBetween, movePoint } from '#domain/geo';
import { afterEach, beforeEach, expect, test } from 'vitest';
import {
  changeSale,
  HOME,
  HOME_ADDRESS,
  morningOf,
  nearbySaleIds,
  postSale,
  readSale,
} from '../testing/sales';
import { startTestServer } from '../testing/server';
import { grantAddress } from './address';

let server;
let seller;
beforeEach(async () => {
  server = await startTestServer();
  seller = await server.register();
});
afterEach(() => server.stop());

async function seesAddress(viewer, sale) {
  const read = await readSale(viewer, sale);
  return Object.keys(HOME_ADDRESS).some(field => field in read);
}

async function registerGrantee(sale) {
  const buyer = await server.register('Sample shopper');
  await grantAddress(server.context.db, sale.id, buyer.id);
  return buyer;
}

test('a sale is blurred by default, for all but its seller and grantees', async () => {
  const sale = await postSale(seller);
  const otherSale = await postSale(seller);
  const buyer = await registerGrantee(sale);

  expect(sale).toMatchObject({ ...HOME_ADDRESS, addressBlurred: true });
  expect(await readSale(buyer, sale)).toMatchObject(HOME_ADDRESS);
  expect(await seesAddress(buyer, otherSale)).toBe(false);
  expect(await seesAddress(server.guest, sale)).toBe(false);
  expect(await seesAddress(await server.register(), sale)).toBe(false);
});

test('search uses the blurred point until the address is revealed', async () => {
  const sale = await postSale(seller);
  const blurred = { lat: sale.blurLat, lng: sale.blurLng };
  const nearHouseOnly = [0, 60, 120, 180, 240, 300]
    .map(bearing => movePoint(HOME, 990, bearing))
    .find(point => metresBetween(point, blurred) > 1000);
  const search = { ...nearHouseOnly, radius: 1 };

  expect(await nearbySaleIds(seller, search)).toEqual([]);
  await changeSale(seller, sale, { addressBlurred: false });
  expect(await nearbySaleIds(server.guest, search)).toEqual([sale.id]);
});

test('a timed reveal takes effect on read, and can be blurred again', async () => {
  const sale = await postSale(seller, { revealAt: '2027-05-15T07:00' });

  server.clock.set('2027-05-15T06:59:59-04:00');
  expect(await seesAddress(server.guest, sale)).toBe(false);
  server.clock.advance(1000);
  expect(await readSale(server.guest, sale)).toMatchObject({
    ...HOME_ADDRESS,
    addressBlurred: false,
  });

  await changeSale(seller, sale, { title: 'Still revealed' });
  expect(await seesAddress(server.guest, sale)).toBe(true);
  await changeSale(seller, sale, {
    addressBlurred: true,
    revealAt: sale.revealAt,
  });
  expect(await seesAddress(server.guest, sale)).toBe(false);
});

test('blurring again works however finely the reveal was timed', async () => {
  const sale = await postSale(seller, { revealAt: '2027-05-15T11:00:00.250Z' });
  server.clock.set('2027-05-15T08:00:00-04:00');

  await changeSale(seller, sale, {
    addressBlurred: true,
    revealAt: sale.revealAt,
  });

  expect(await seesAddress(server.guest, sale)).toBe(false);
});

test.each([
  ['an hour before', '2027-05-15T07:00', '2027-05-22T09:00:00-04:00'],
  ['the evening before', '2027-05-14T18:00', '2027-05-21T18:00:00-04:00'],
])('a reveal %s moves with the first day', async (_, revealAt, expected) => {
  const sale = await postSale(seller, { revealAt });
  const dates = [{ start: '2027-05-22T10:00', end: '2027-05-22T14:00' }];

  expect((await changeSale(seller, sale, { dates })).revealAt).toBe(expected);
});

test('cancelling the first day moves the reveal to the next', async () => {
  const sunday = morningOf('2027-05-16');
  const sale = await postSale(seller, {
    dates: [morningOf('2027-05-15'), sunday],
    revealAt: '2027-05-15T08:00',
  });

  const changed = await changeSale(seller, sale, { dates: [sunday] });

  expect(changed.revealAt).toBe('2027-05-16T08:00:00-04:00');
});

test('once a sale has ended, only its seller sees the address', async () => {
  const sale = await postSale(seller, { addressBlurred: false });
  const buyer = await registerGrantee(sale);
  server.clock.set('2027-05-15T13:00:00-04:00');

  expect(await seesAddress(server.guest, sale)).toBe(false);
  expect(await seesAddress(buyer, sale)).toBe(false);
  expect(await seesAddress(seller, sale)).toBe(true);
});

test.each([
  ['nudging the pin keeps', { exactLat: HOME.lat + 0.0001 }, true],
  ['respelling the street keeps', { street: '12 Example Ln' }, true],
  ['moving next door revokes', { street: '14 Example Lane' }, false],
  ['moving the pin away revokes', { exactLat: HOME.lat + 0.01 }, false],
])('%s a grant', async (_, changes, isKept) => {
  const sale = await postSale(seller);
  const buyer = await registerGrantee(sale);

  await changeSale(seller, sale, changes);

  expect(await seesAddress(buyer, sale)).toBe(isKept);
});
