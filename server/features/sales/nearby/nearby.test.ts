import { metresBetween, movePoint } from '#domain/geo';
import { HOUR_MS } from '#domain/units';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test } from 'vitest';
import {
  HOME,
  morningOf,
  nearbySaleIds,
  postSale,
  uploadPhoto,
} from '../../../testing/sales';
import { startTestServer } from '../../../testing/server';

let server;
let sibling;
beforeEach(async () => {
  server = await startTestServer();
  sibling = await server.startSibling();
});
afterEach(async () => {
  await sibling.stop();
  await server.stop();
});

function pinAt(metres, bearing = 0) {
  const { lat, lng } = movePoint(HOME, metres, bearing);
  return { exactLat: lat, exactLng: lng };
}

test('filters by radius, category and date, nearest first', async () => {
  const seller = await server.register();
  const post = async (metres, category, ...days) => {
    const sale = await postSale(seller, {
      ...pinAt(metres),
      categories: [category],
      dates: days.map(morningOf),
    });
    return sale.id;
  };
  const far = await post(12_000, 'tools', '2027-05-22');
  const sunday = await post(4000, 'kids', '2027-05-16');
  const aroundWeekend = await post(2000, 'books', '2027-05-14', '2027-05-17');
  const today = await post(0, 'tools', '2027-05-13', '2027-05-20');
  const find = query => nearbySaleIds(server.guest, query);

  expect(await find({})).toEqual([today, aroundWeekend, sunday]);
  expect(await find({ radius: 13, category: 'Tools, kids' })).toEqual([
    today,
    sunday,
    far,
  ]);
  expect(await find({ date: 'weekend' })).toEqual([sunday]);
  expect(await find({ date: 'today' })).toEqual([today]);
  server.clock.set('2027-05-13T13:00:00-04:00');
  expect(await find({ date: 'today' })).toEqual([]);
});

/** The search as one plain query over the whole table. */
async function plainSearch(viewerId) {
  const { db, clock } = server.context;
  const blocks = await db('blocks');
  const rows = await db('sales')
    .select('sales.*')
    .join('users', 'users.id', 'sales.sellerId')
    .where({
      'sales.status': 'active',
      'sales.moderation': null,
      'users.moderation': null,
    })
    .where('endsAt', '>', clock.now());
  const blocked = (a, b) =>
    blocks.some(block => block.blockerId === a && block.blockedId === b);

  return rows
    .filter(
      ({ sellerId }) =>
        !blocked(sellerId, viewerId) && !blocked(viewerId, sellerId),
    )
    .map(row => {
      const isRevealed =
        !row.addressBlurred || (row.revealAt ?? Infinity) <= clock.now();
      const point = isRevealed
        ? { lat: row.exactLat, lng: row.exactLng }
        : { lat: row.blurLat, lng: row.blurLng };
      return {
        id: row.id,
        isRevealed,
        metres: Math.ceil(metresBetween(HOME, point)),
      };
    })
    .filter(({ metres }) => metres <= 10_000)
    .sort((a, b) => a.metres - b.metres || (a.id < b.id ? -1 : 1))
    .map(({ id, isRevealed }) => ({ id, isRevealed }));
}

async function pagedSearch(client, cursor = undefined) {
  const { results, next } = await client.call('listSales', {
    query: { ...HOME, limit: 4, cursor },
  });
  const found = results.map(card => ({
    id: card.id,
    isRevealed: 'street' in card,
  }));
  return next ? [...found, ...(await pagedSearch(client, next))] : found;
}

test('after any write, the next search in another process agrees with the plain query', async () => {
  const [shopper, admin] = [await sibling.register(), await server.register()];
  await server.context
    .db('users')
    .where({ id: admin.id })
    .update({ role: 'admin' });
  const inHours = hours =>
    new Date(server.clock.now() + hours * HOUR_MS).toISOString();

  async function hide(targetType, targetId) {
    const filed = await admin.request('createReport', {
      body: { targetType, targetId, reason: 'spam' },
    });
    if (filed.ok) {
      await admin.call('settleReport', {
        params: await filed.json(),
        body: { action: 'hide' },
      });
    }
  }
  const change = body => (seller, sale) =>
    seller.request('changeSale', { params: sale, body });
  const steps = {
    reveal: change({ addressBlurred: false }),
    blur: change({ addressBlurred: true }),
    end: change({ status: 'ended' }),
    move: (seller, sale, size) =>
      change(pinAt(size * 1500, size * 40))(seller, sale),
    delete: (seller, sale) => seller.request('deleteSale', { params: sale }),
    hideSale: (_, sale) => hide('sale', sale.id),
    hideSeller: seller => hide('user', seller.id),
    block: seller =>
      seller.call('blockUser', { body: { blockedId: shopper.id } }),
    unblock: seller =>
      seller.call('unblockUser', { query: { blockedId: shopper.id } }),
    wait: () => server.clock.advance(HOUR_MS),
  };

  const sizes = fc.integer({ min: 1, max: 8 });
  const scripts = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(steps)), sizes),
    { minLength: 4 },
  );
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(sizes, sizes),
      scripts,
      async (saleSizes, script) => {
        const seller = await server.register();
        const photos = [await uploadPhoto(seller)];
        const sales = await Promise.all(
          saleSizes.map(size =>
            postSale(seller, {
              photos,
              dates: [{ start: inHours(0), end: inHours(size) }],
              revealAt: inHours(1),
            }),
          ),
        );

        for (const [step, size] of script) {
          await steps[step](seller, sales[size % 2], size);

          const expected = await plainSearch(shopper.id);
          const pins = await shopper.call('listSalePins', { query: HOME });
          expect(await pagedSearch(shopper)).toEqual(expected);
          expect(
            pins.results.map(pin => ({
              id: pin.id,
              isRevealed: !pin.addressBlurred,
            })),
          ).toEqual(expected);
        }
        expect(await pagedSearch(server.guest)).toEqual(await plainSearch());
      },
    ),
    { numRuns: 20, endOnFailure: true },
  );
});
