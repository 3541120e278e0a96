import { MINUTE_MS } from '#domain/units';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import {
  block,
  notificationsOf,
  openThread,
  registerOnline,
} from '../../testing/chat';
import { postItem, save } from '../../testing/items';
import { changeSale, morningOf, postSale } from '../../testing/sales';
import { startTestServer } from '../../testing/server';

let server;
let seller;
let shopper;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  seller = await registerOnline(server);
  shopper = await registerOnline(server, 'Sample shopper');
});

const follow = user => user.call('follow', { body: { sellerId: seller.id } });
const typesFor = async user =>
  (await notificationsOf(user)).map(({ type }) => type);

describe('new posts', () => {
  beforeEach(async () => {
    await follow(shopper);
  });

  test('a follower hears once of a post, when it is published', async () => {
    const draft = await postSale(seller, { status: 'draft' });
    expect(await notificationsOf(shopper)).toEqual([]);

    await changeSale(seller, draft, { status: 'active' });
    const { notification } = await shopper.socket.next('notification:new');
    await changeSale(seller, draft, { pricingNotes: 'Cash only' });

    expect(notification).toMatchObject({
      type: 'new_post',
      refType: 'sale',
      refId: draft.id,
      actorName: 'Sample seller',
      title: draft.title,
      count: 1,
      read: false,
    });
    expect(await notificationsOf(shopper)).toEqual([notification]);
  });

  test('followers who are online each hear their own', async () => {
    const other = await registerOnline(server);
    await follow(other);
    await postItem(seller);

    for (const follower of [shopper, other]) {
      const { notification } = await follower.socket.next('notification:new');
      expect(await notificationsOf(follower)).toEqual([notification]);
    }
  });

  test('later posts within the hour are combined, silently', async () => {
    await postSale(seller);
    await shopper.socket.next('notification:new');
    server.clock.advance(59 * MINUTE_MS);
    await postItem(seller);

    const { notification } = await shopper.socket.next('notification:updated');
    expect(notification).toMatchObject({
      count: 2,
      refType: 'seller',
      refId: seller.id,
    });
    expect(shopper.socket.receivedOf('notification:new')).toHaveLength(1);

    server.clock.advance(MINUTE_MS);
    const item = await postItem(seller);
    expect(await notificationsOf(shopper)).toMatchObject([
      { refId: item.id, count: 1 },
      { count: 2 },
    ]);
  });

  test('posts published at the same moment make one notification', async () => {
    await Promise.all(
      [postSale, postItem, postItem, postSale].map(post => post(seller)),
    );
    expect(await notificationsOf(shopper)).toMatchObject([{ count: 4 }]);
  });

  test('the hour is counted for each follower', async () => {
    await postSale(seller);
    const newcomer = await server.register();
    await follow(newcomer);
    const item = await postItem(seller);
    expect(await notificationsOf(newcomer)).toMatchObject([
      { refType: 'item', refId: item.id, count: 1 },
    ]);
  });

  test('a block hides earlier ones and stops later ones', async () => {
    await postItem(seller);
    await block(seller, shopper);
    await postItem(seller);
    expect(await notificationsOf(shopper)).toEqual([]);

    await seller.call('unblockUser', { query: { blockedId: shopper.id } });
    expect(await notificationsOf(shopper)).toMatchObject([{ count: 1 }]);
  });

  test('one about a deleted post is neither listed nor counted', async () => {
    const { id } = await postItem(seller);
    await seller.call('deleteItem', { params: { id } });
    expect(await notificationsOf(shopper)).toEqual([]);
    expect((await shopper.call('getBadgeCounts')).notifications).toBe(0);
  });
});

describe('a large following', () => {
  const FOLLOWERS = 350;
  const counts = () =>
    server.context
      .db('notifications')
      .where({ actorId: seller.id })
      .pluck('count');

  beforeEach(async () => {
    const { db } = server.context;
    const model = await db('users').where({ id: shopper.id }).first();
    const ids = range(FOLLOWERS).map(() => randomUUID());
    const users = ids.map(id => ({ ...model, id, email: `${id}@example.com` }));
    const follows = ids.map(followerId => ({
      followerId,
      sellerId: seller.id,
      createdAt: 0,
    }));
    await db.batchInsert('users', users, 100);
    await db.batchInsert('follows', follows, 100);
  });

  test('is told in full, once each, of posts that overtake one another', async () => {
    await Promise.all([postItem(seller), postItem(seller)]);
    await expect
      .poll(counts, { timeout: 30_000 })
      .toEqual(Array(FOLLOWERS).fill(2));
  });

  test('is told by the next job if the server stopped part of the way', async () => {
    await server.context.db('broadcasts').insert({
      id: randomUUID(),
      type: 'new_post',
      actorId: seller.id,
      refType: 'item',
      refId: randomUUID(),
      createdAt: server.clock.now(),
    });
    await server.runJobs();
    expect(await counts()).toEqual(Array(FOLLOWERS).fill(1));
  });
});

describe('changes to a sale', () => {
  const [saturday, sunday, monday] = ['15', '16', '17'].map(day =>
    morningOf(`2027-05-${day}`),
  );

  test.each([
    [{ dates: [saturday, monday] }, ['sale_moved']],
    [{ dates: [saturday] }, ['sale_day_cancelled']],
    [{ status: 'ended' }, ['sale_ended']],
    [{ addressBlurred: false }, ['address_revealed']],
    [{ title: 'Porch sale', dates: [saturday, sunday, monday] }, []],
  ])(
    '%j tells those who saved it or have its address %j',
    async (changes, types) => {
      const sale = await postSale(seller, { dates: [saturday, sunday] });
      const grantee = await server.register();
      await save(shopper, 'sale', sale);
      await seller.socket.sendMessage(await openThread(grantee, sale), {
        kind: 'address',
      });
      server.clock.advance(1000);

      await changeSale(seller, sale, changes);

      expect(await typesFor(shopper)).toEqual(types);
      expect(await typesFor(grantee)).toEqual([...types, 'address_shared']);
    },
  );

  test('a timed reveal is told once, when its time has come', async () => {
    const sale = await postSale(seller, { revealAt: '2027-05-14T07:00' });
    await save(shopper, 'sale', sale);

    const seen = [];
    for (const minutes of [-1, 0, 1]) {
      server.clock.set(Date.parse(sale.revealAt) + minutes * MINUTE_MS);
      await server.runJobs();
      seen.push(await notificationsOf(shopper));
    }

    const told = [{ type: 'address_revealed', refId: sale.id, count: 1 }];
    expect(seen).toMatchObject([[], told, told]);
  });

  test('an open app hears of a timed reveal without waiting for the job', async () => {
    const sale = await postSale(seller, { revealAt: '2027-05-14T09:00' });
    await save(shopper, 'sale', sale);
    await shopper.socket.settle({ type: 'sales:watch', saleIds: [sale.id] });

    server.clock.set(sale.revealAt);
    const { notification } = await shopper.socket.next('notification:new');
    await server.runJobs();

    expect(notification).toMatchObject({ type: 'address_revealed', count: 1 });
    expect(await notificationsOf(shopper)).toEqual([notification]);
  });
});

test('a thread has one notification, without the words, counting what is unread', async () => {
  const thread = await openThread(shopper, await postItem(seller));
  await seller.socket.sendMessage(thread, 'We are at 12 Example Lane');
  await seller.socket.sendMessage(thread, 'The blue house');

  const notifications = await notificationsOf(shopper);
  expect(notifications).toMatchObject([
    { type: 'message', refId: thread.id, count: 2 },
  ]);
  expect(JSON.stringify(notifications)).not.toMatch(/Example Lane|blue house/);

  await shopper.socket.settle({ type: 'thread:read', threadId: thread.id });
  await seller.socket.sendMessage(thread, 'See you');
  expect(await notificationsOf(shopper)).toMatchObject([
    { count: 1, read: false },
  ]);
});

test('they are marked read by what they open or all at once, by their owner alone', async () => {
  await follow(shopper);
  const item = await postItem(seller);
  await seller.socket.sendMessage(await openThread(shopper, item), 'Hello');
  const unreadAfter = async (user, body) => {
    await user.call('markNotificationsRead', { body });
    return (await shopper.call('getBadgeCounts')).notifications;
  };

  expect(await unreadAfter(seller, { refId: item.id })).toBe(2);
  expect(await unreadAfter(shopper, { refId: item.id })).toBe(1);
  expect(await unreadAfter(shopper, {})).toBe(0);
});
