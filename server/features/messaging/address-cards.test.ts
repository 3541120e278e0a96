import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  block,
  messagesIn,
  notificationsOf,
  openThread,
  registerOnline,
} from '../../testing/chat';
import { changeItem, postItem } from '../../testing/items';
import {
  changeSale,
  HOME_ADDRESS,
  postSale,
  readSale,
} from '../../testing/sales';
import { startTestServer } from '../../testing/server';

let server;
let seller;
let buyer;
let sale;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  seller = await registerOnline(server);
  buyer = await registerOnline(server);
  sale = await postSale(seller);
});

const share = (sender, thread) =>
  sender.socket.sendMessage(thread, { kind: 'address' });

async function threadWithCard(post) {
  const thread = await openThread(buyer, post);
  expect((await share(seller, thread)).type).toBe('message:ack');
  return thread;
}

/** The street as the buyer sees it on the card, and on the detail. */
async function streetsSeen(thread) {
  const [card] = await messagesIn(buyer, thread);
  return [card.address?.street, (await readSale(buyer, sale)).street];
}

test('a card gives one buyer the address of one sale', async () => {
  const otherSale = await postSale(seller);
  const thread = await threadWithCard(sale);

  const { message } = await buyer.socket.next('message:new');
  expect(message).toMatchObject({
    body: '',
    saleId: sale.id,
    address: HOME_ADDRESS,
  });
  expect((await buyer.socket.next('address:shared')).saleId).toBe(sale.id);
  expect(await readSale(buyer, sale)).toMatchObject(HOME_ADDRESS);
  expect(await readSale(buyer, otherSale)).not.toHaveProperty('street');
  expect(await readSale(await server.register(), sale)).not.toHaveProperty(
    'street',
  );
  expect(await notificationsOf(buyer)).toMatchObject([
    { type: 'address_shared', refId: thread.id },
  ]);
});

test('only the seller can send one', async () => {
  const thread = await openThread(buyer, sale);
  const sellersView = await seller.call('getThread', {
    params: { id: thread.id },
  });

  expect([thread.canShareAddress, sellersView.canShareAddress]).toEqual([
    false,
    true,
  ]);
  expect((await share(buyer, thread)).status).toBe(403);
  expect(await readSale(buyer, sale)).not.toHaveProperty('street');
});

test('an item with no linked sale has no address to share', async () => {
  const { id } = await openThread(buyer, await postItem(seller));
  const thread = await seller.call('getThread', { params: { id } });
  expect(thread.canShareAddress).toBe(false);
  expect((await share(seller, thread)).status).toBe(409);
});

test('moving the sale takes it back, as its seller can see', async () => {
  const thread = await threadWithCard(sale);
  await changeSale(seller, sale, { street: '99 Other Road', exactLat: 39.4 });
  expect(await streetsSeen(thread)).toEqual([undefined, undefined]);
  expect(await messagesIn(seller, thread)).toEqual(
    await messagesIn(buyer, thread),
  );
});

test.each(['seller', 'buyer'])(
  'a block by the %s takes it back for good',
  async role => {
    const thread = await threadWithCard(sale);
    const [blocker, blocked] =
      role === 'seller' ? [seller, buyer] : [buyer, seller];

    await block(blocker, blocked);
    await blocker.call('unblockUser', { query: { blockedId: blocked.id } });

    expect(await streetsSeen(thread)).toEqual([undefined, undefined]);
  },
);

test("after the sale, only a card in an unsold item's thread still shows it", async () => {
  const item = await postItem(seller, { saleId: sale.id });
  const [saleThread, itemThread] = [
    await threadWithCard(sale),
    await threadWithCard(item),
  ];

  await changeSale(seller, sale, { status: 'ended' });
  expect(await streetsSeen(saleThread)).toEqual([undefined, undefined]);
  expect(await streetsSeen(itemThread)).toEqual([
    HOME_ADDRESS.street,
    undefined,
  ]);
  expect((await share(seller, saleThread)).status).toBe(409);

  await changeItem(seller, item, { status: 'sold' });
  expect(await streetsSeen(itemThread)).toEqual([undefined, undefined]);
});
