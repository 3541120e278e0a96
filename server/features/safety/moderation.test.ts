import { range } from 'es-toolkit';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import {
  messagesIn,
  notificationsOf,
  openThread,
  registerModerator,
  registerOnline,
  report,
  rule,
} from '../../testing/chat';
import { nearbyItemTitles, postItem } from '../../testing/items';
import {
  nearbySaleIds,
  postSale,
  readSale,
  uploadPhoto,
} from '../../testing/sales';
import { startTestServer } from '../../testing/server';
import { openSocket } from '../../testing/socket';

let server;
let moderator;
let reporters;
let reporter;
let seller;
let sale;

beforeAll(async () => {
  server = await startTestServer();
  moderator = await registerModerator(server);
  reporters = await Promise.all(range(3).map(() => server.register()));
  [reporter] = reporters;
});
afterAll(() => server.stop());

beforeEach(async () => {
  await server.context.db('reports').delete();
  seller = await registerOnline(server);
  sale = await postSale(seller, {
    pricingNotes: 'Wire a deposit first',
    revealAt: '2027-05-15T07:00',
  });
});

const queue = async query =>
  (await moderator.call('listReports', { query })).results;
const isOnMap = async () =>
  (await nearbySaleIds(server.guest)).includes(sale.id);
const isServed = async photoUrl => (await fetch(server.url + photoUrl)).ok;
const reportByAll = (type, target) =>
  Promise.all(reporters.map(user => report(user, type, target)));

describe('reports', () => {
  test('a reporter has one open report on a target, even under a race', async () => {
    const [first, ...repeats] = await Promise.all(
      range(4).map(() => report(reporter, 'sale', sale)),
    );
    expect(repeats).toEqual([first, first, first]);
    expect((await moderator.call('getBadgeCounts')).reports).toBe(1);
    expect(await isOnMap()).toBe(true);
  });

  test("nobody reports their own post, a draft or other people's messages", async () => {
    const draft = await postSale(seller, { status: 'draft' });
    const message = await seller.socket.sendMessage(
      await openThread(reporters[1], sale),
      'Hi',
    );
    await expect(report(seller, 'sale', sale)).rejects.toThrow('400');
    await expect(report(reporter, 'sale', draft)).rejects.toThrow('404');
    await expect(report(reporter, 'message', message)).rejects.toThrow('404');
  });

  test('the queue keeps the text as it was reported, after its owner has gone', async () => {
    const socket = await openSocket(server, moderator);
    await report(reporter, 'sale', sale, { note: 'Asks for money' });
    await socket.next('reports:changed');
    await seller.call('deleteMe');

    expect(await queue()).toMatchObject([
      {
        note: 'Asks for money',
        reportedText: `${sale.title}\nWire a deposit first`,
        targetState: 'deleted',
        owner: null,
      },
    ]);
    expect(await rule(moderator, (await queue())[0], 'hide')).toMatchObject([
      { status: 'actioned' },
    ]);
  });

  test('only a moderator sees the queue or rules on it', async () => {
    const filed = await report(reporter, 'sale', sale);
    expect((await reporter.refusal('listReports')).status).toBe(403);
    await expect(rule(reporter, filed, 'hide')).rejects.toThrow('403');
    expect((await reporter.call('getBadgeCounts')).reports).toBe(0);
  });
});

describe('a hold by three reporters', () => {
  test('hides a sale at once, tells its owner and sorts first', async () => {
    await reportByAll('sale', sale);
    server.clock.advance(1000);
    await report(reporter, 'user', seller);

    expect(await isOnMap()).toBe(false);
    expect((await reporter.refusal('getSale', { params: sale })).status).toBe(
      404,
    );
    expect((await readSale(seller, sale)).status).toBe('hidden');
    expect(await notificationsOf(seller)).toMatchObject([
      { type: 'content_hidden', refId: sale.id },
    ]);
    expect((await queue()).map(({ targetState }) => targetState)).toEqual([
      'held',
      'held',
      'held',
      'shown',
    ]);
    const { next: cursor } = await moderator.call('listReports', {
      query: { limit: 3 },
    });
    expect(await queue({ cursor })).toMatchObject([{ targetType: 'user' }]);
  });

  test('is lifted by Dismiss, and the same reporters cannot bring it back', async () => {
    const [filed] = await reportByAll('sale', sale);
    expect(await rule(moderator, filed, 'dismiss')).toHaveLength(3);
    expect(await isOnMap()).toBe(true);

    await reportByAll('sale', sale);
    expect(await isOnMap()).toBe(true);

    await Promise.all(
      range(3).map(async () => report(await server.register(), 'sale', sale)),
    );
    expect(await isOnMap()).toBe(false);
  });

  test('on a user hides their posts, and tells them so', async () => {
    const item = await postItem(seller, { title: 'Suspicious bicycle' });
    const [filed] = await reportByAll('user', seller);
    expect(await isOnMap()).toBe(false);
    expect(await nearbyItemTitles(server.guest)).not.toContain(item.title);
    expect(await notificationsOf(seller)).toMatchObject([
      { type: 'content_hidden', refType: 'seller' },
    ]);
    await seller.socket.next('account:changed');
    expect((await seller.call('getMe')).postsHidden).toBe(true);

    await rule(moderator, filed, 'dismiss');
    expect((await seller.call('getMe')).postsHidden).toBe(false);
    expect(await isOnMap()).toBe(true);
    expect(await nearbyItemTitles(server.guest)).toContain(item.title);
  });

  test('is upheld by a suspension', async () => {
    const [filed] = await reportByAll('sale', sale);
    const [settled] = await rule(moderator, filed, 'suspend');
    expect(settled).toMatchObject({
      targetState: 'hidden',
      owner: { suspended: true },
    });
    expect(await queue()).toEqual([]);
  });
});

describe('rulings', () => {
  test('Hide takes a sale and its photos away, and can be undone', async () => {
    const filed = await report(reporter, 'sale', sale);
    await seller.socket.settle({ type: 'sales:watch', saleIds: [sale.id] });

    await rule(moderator, filed, 'hide');
    await seller.socket.next('sale:changed');
    expect([await isOnMap(), await isServed(sale.photos[0])]).toEqual([
      false,
      false,
    ]);
    await expect(rule(moderator, filed, 'dismiss')).rejects.toThrow('409');

    const [actioned] = await queue({ status: 'actioned' });
    await rule(moderator, actioned, 'unhide');
    expect([await isOnMap(), await isServed(sale.photos[0])]).toEqual([
      true,
      true,
    ]);
  });

  test("Hide withholds a message's words and photo", async () => {
    const thread = await openThread(reporter, sale);
    const photoUrl = await uploadPhoto(seller);
    const sent = await seller.socket.sendMessage(thread, {
      kind: 'photo',
      body: 'Rude',
      photoUrl,
    });

    const [settled] = await rule(
      moderator,
      await report(reporter, 'message', sent),
      'hide',
    );

    expect(settled).toMatchObject({
      reportedText: 'Rude',
      reportedPhotos: [photoUrl],
    });
    const [message] = await messagesIn(reporter, thread);
    expect(message).toMatchObject({ hidden: true, body: '' });
    expect(message).not.toHaveProperty('photoUrl');
    expect((await openThread(reporter, sale)).lastMessageText).toBe('');
    expect(await isServed(photoUrl)).toBe(false);
  });

  test("hiding a message that has a sale's id leaves that sale's photos", async () => {
    const buyer = await registerOnline(server);
    const thread = await openThread(buyer, sale);
    const fields = { id: sale.id, kind: 'text', body: 'Rude' };
    const sent = await buyer.socket.sendMessage(thread, fields);

    await rule(moderator, await report(seller, 'message', sent), 'hide');

    expect(await isServed(sale.photos[0])).toBe(true);
  });

  test('Suspend stops writes on an open socket and timed reveals, and can be undone', async () => {
    const thread = await openThread(reporter, sale);
    const filed = await report(reporter, 'sale', sale);

    await rule(moderator, filed, 'suspend');

    await seller.socket.next('account:changed');
    expect((await seller.socket.sendMessage(thread, 'Hi')).code).toBe(
      'suspended',
    );
    await expect(report(seller, 'user', reporter)).rejects.toThrow('403');
    expect((await readSale(seller, sale)).revealAt).toBeNull();

    await rule(moderator, filed, 'reinstate');
    expect((await seller.socket.sendMessage(thread, 'Hi')).type).toBe(
      'message:ack',
    );
  });

  test('a suspended user can block, but not unblock', async () => {
    await rule(moderator, await report(reporter, 'sale', sale), 'suspend');
    const target = { blockedId: reporter.id };

    await seller.call('blockUser', { body: target });
    expect(
      await seller.refusal('unblockUser', { query: target }),
    ).toMatchObject({ status: 403, code: 'suspended' });
  });

  test('a moderator cannot suspend themselves', async () => {
    const filed = await report(reporter, 'user', moderator);
    await expect(rule(moderator, filed, 'suspend')).rejects.toThrow('400');
  });
});
