import { DAY_MS } from '#domain/units';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { changeItem, postItem, readItem, save } from '../../testing/items';
import { HOME, postSale, readSale } from '../../testing/sales';
import { startTestServer } from '../../testing/server';

let server, seller, buyer;

beforeAll(async () => {
  server = await startTestServer();
  seller = await server.register();
});
beforeEach(async () => {
  buyer = await server.register('Sample buyer');
});
afterAll(() => server.stop());

const listSaved = query => buyer.call('listFavorites', { query });
const saved = async targetType => (await listSaved({ targetType })).results;

test('a heart and a visit are safe to repeat, private and can be undone', async () => {
  const sale = await postSale(seller);
  const heart = { targetType: 'sale', targetId: sale.id };
  const visit = { saleId: sale.id };
  const unmarked = { favorite: false, visited: false };
  expect(await readSale(buyer, sale)).toMatchObject(unmarked);

  for (let times = 0; times < 2; times++) {
    await buyer.call('addFavorite', { body: heart });
    await buyer.call('markVisited', { body: visit });
  }
  expect(await saved('sale')).toMatchObject([
    { id: sale.id, favorite: true, visited: true },
  ]);
  expect((await saved('sale'))[0]).not.toHaveProperty('street');
  expect(await readSale(seller, sale)).toMatchObject(unmarked);

  for (let times = 0; times < 2; times++) {
    await buyer.call('removeFavorite', { query: heart });
    await buyer.call('unmarkVisited', { query: visit });
  }
  expect(await saved('sale')).toEqual([]);
  expect(await readSale(buyer, sale)).toMatchObject(unmarked);
});

test('a saved item has its heart in Listings, and stays once sold', async () => {
  const item = await postItem(seller, { title: 'Tuba' });
  await save(buyer, 'item', item);
  const query = { ...HOME, q: 'tuba' };
  const { results } = await buyer.call('listItems', { query });
  expect(results).toMatchObject([{ favorite: true }]);
  expect((await readItem(seller, item)).favorite).toBe(false);

  await changeItem(seller, item, { status: 'sold' });
  expect(await saved('item')).toMatchObject([{ id: item.id, status: 'sold' }]);
  expect(await saved('sale')).toEqual([]);
});

test('an ended sale stays, and a deleted one goes', async () => {
  const [kept, deleted] = [await postSale(seller), await postSale(seller)];
  await save(buyer, 'sale', kept);
  await save(buyer, 'sale', deleted);
  await seller.call('deleteSale', { params: deleted });
  server.clock.advance(3 * DAY_MS);
  expect(await saved('sale')).toMatchObject([{ id: kept.id, status: 'ended' }]);
});

test('a block hides what was saved, until it is lifted', async () => {
  await save(buyer, 'sale', await postSale(seller));
  await save(buyer, 'item', await postItem(seller));
  const all = async () => [...(await saved('sale')), ...(await saved('item'))];

  await seller.call('blockUser', { body: { blockedId: buyer.id } });
  expect(await all()).toEqual([]);
  await seller.call('unblockUser', { query: { blockedId: buyer.id } });
  expect(await all()).toHaveLength(2);
});

test('what the viewer cannot see cannot be marked', async () => {
  const draft = await postSale(seller, { status: 'draft' });
  for (const [name, body] of [
    ['addFavorite', { targetType: 'sale', targetId: draft.id }],
    ['addFavorite', { targetType: 'item', targetId: randomUUID() }],
    ['markVisited', { saleId: draft.id }],
  ]) {
    expect((await buyer.refusal(name, { body })).status).toBe(404);
  }
});

test('Saved pages from the latest heart back', async () => {
  for (const title of ['First', 'Second', 'Third']) {
    server.clock.advance(1);
    await save(buyer, 'item', await postItem(seller, { title }));
  }
  const query = { targetType: 'item', limit: 2 };
  const { results, next } = await listSaved(query);
  expect(results).toMatchObject([{ title: 'Third' }, { title: 'Second' }]);
  expect(await listSaved({ ...query, cursor: next })).toMatchObject({
    results: [{ title: 'First' }],
    next: null,
  });
});
