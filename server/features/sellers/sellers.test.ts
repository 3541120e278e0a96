import { DAY_MS } from '#domain/units';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { postItem } from '../../testing/items';
import { changeSale, postSale } from '../../testing/sales';
import { startTestServer } from '../../testing/server';

let server, seller, buyer;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  seller = await server.register();
  buyer = await server.register('Sample buyer');
});
afterAll(() => server.stop());

const follow = () => buyer.call('follow', { body: { sellerId: seller.id } });
const list = async name =>
  (await buyer.call(name, { params: { id: seller.id } })).results;

test('a profile is public, and holds nothing private', async () => {
  expect(await server.guest.call('getSeller', { params: seller })).toEqual({
    id: seller.id,
    displayName: 'Sample seller',
    avatarUrl: null,
    createdAt: seller.user.createdAt,
    following: false,
  });
});

test('a profile lists only what is active', async () => {
  await postSale(seller, { title: 'Over' });
  server.clock.advance(3 * DAY_MS);
  await changeSale(seller, await postSale(seller), { status: 'ended' });
  await postSale(seller, { status: 'draft' });
  await postSale(seller, { title: 'Coming up' });
  await postItem(seller, { status: 'sold' });
  await postItem(seller, { title: 'For sale' });
  const { id } = await postItem(seller);
  await server.context.db('items').where({ id }).update({ moderation: 'held' });

  expect(await list('listSellerSales')).toMatchObject([{ title: 'Coming up' }]);
  expect(await list('listSellerItems')).toMatchObject([{ title: 'For sale' }]);
});

test('a follower hears of new items, until they unfollow', async () => {
  await follow();
  await follow();
  const item = await postItem(seller);
  expect(await list('listFollows')).toMatchObject([
    { id: seller.id, following: true },
  ]);

  await buyer.call('unfollow', { query: { sellerId: seller.id } });
  server.clock.advance(DAY_MS);
  await postItem(seller);
  expect(await list('listFollows')).toEqual([]);
  expect(await list('listNotifications')).toMatchObject([
    { type: 'new_post', refId: item.id },
  ]);
});

test('nobody follows themselves', async () => {
  const body = { sellerId: seller.id };
  expect((await seller.refusal('follow', { body })).status).toBe(400);
});

test.each([
  [
    'a block',
    () => seller.call('blockUser', { body: { blockedId: buyer.id } }),
  ],
  [
    'a hold',
    () =>
      server.context
        .db('users')
        .where({ id: seller.id })
        .update({ moderation: 'held' }),
  ],
])('%s hides the seller', async (_cause, hide) => {
  await follow();
  await hide();

  expect(await list('listFollows')).toEqual([]);
  for (const name of ['getSeller', 'listSellerSales', 'listSellerItems']) {
    expect((await buyer.refusal(name, { params: seller })).status).toBe(404);
  }
  const body = { sellerId: seller.id };
  expect((await buyer.refusal('follow', { body })).status).toBe(404);
});
