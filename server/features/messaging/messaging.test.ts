import { range, uniq } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { messagesIn, openThread, registerOnline } from '../../testing/chat';
import { changeItem, postItem } from '../../testing/items';
import { postSale, uploadPhoto } from '../../testing/sales';
import { startTestServer } from '../../testing/server';
import { openSocket } from '../../testing/socket';

let server;
let seller;
let buyer;
let sale;
let thread;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  seller = await registerOnline(server);
  buyer = await registerOnline(server, 'Sample buyer');
  sale = await postSale(seller);
  thread = await openThread(buyer, sale);
});

const inboxOf = async user => (await user.call('listThreads')).results;
const about = (subjectType, { id }) => ({
  body: { subjectType, subjectId: id },
});

describe('threads', () => {
  test('there is one for each buyer and subject, even under a race', async () => {
    const item = await postItem(seller);
    const threads = await Promise.all(
      range(6).map(() => openThread(buyer, item)),
    );
    expect(uniq(threads.map(({ id }) => id))).toHaveLength(1);
    expect(await inboxOf(buyer)).toHaveLength(2);
  });

  test('there is none with yourself, or about a draft', async () => {
    const draft = await postSale(seller, { status: 'draft' });
    expect(
      await seller.refusal('openThread', about('sale', sale)),
    ).toMatchObject({
      status: 400,
      message: "You can't message yourself.",
    });
    expect(
      (await buyer.refusal('openThread', about('sale', draft))).status,
    ).toBe(404);
  });

  test('only its two people can read it or write in it', async () => {
    const stranger = await registerOnline(server);
    const params = { id: thread.id };
    stranger.socket.send({ type: 'thread:read', threadId: thread.id });
    const answers = [
      await stranger.socket.next('error'),
      await stranger.socket.sendMessage(thread, 'Hi'),
      await stranger.refusal('getThread', { params }),
      await stranger.refusal('listMessages', { params }),
    ];
    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  });

  test('the seller sees it from its first message, latest first', async () => {
    const other = await openThread(buyer, await postItem(seller));
    expect(await inboxOf(seller)).toEqual([]);

    await buyer.socket.sendMessage(other, 'Is it oak?');
    server.clock.advance(1000);
    await buyer.socket.sendMessage(thread, 'Any tools?');
    await buyer.socket.sendMessage(thread, 'Or records?');

    expect(await inboxOf(seller)).toMatchObject([
      {
        id: thread.id,
        subject: { title: sale.title },
        other: { displayName: 'Sample buyer' },
        lastMessageText: 'Or records?',
        unread: { [seller.id]: 2, [buyer.id]: 0 },
      },
      { id: other.id },
    ]);
    expect((await seller.call('getBadgeCounts')).messages).toBe(3);
  });

  test("reading clears the counts and tells the reader's other devices", async () => {
    const tablet = await openSocket(server, seller);
    await buyer.socket.sendMessage(thread, 'Any tools?');
    const frame = { type: 'thread:read', threadId: thread.id };

    seller.socket.send(frame);

    expect(await tablet.next('thread:read')).toEqual(frame);
    expect(await seller.call('getBadgeCounts')).toEqual({
      messages: 0,
      notifications: 0,
      reports: 0,
    });
    await seller.socket.next('notifications:read');
    expect(seller.socket.receivedOf('thread:read')).toEqual([]);
    expect(buyer.socket.receivedOf('thread:read')).toEqual([]);
  });

  test("a sold item's threads are read-only, and it gets no new ones", async () => {
    const item = await postItem(seller);
    const open = await openThread(buyer, item);
    await changeItem(seller, item, { status: 'sold' });

    expect((await openThread(buyer, item)).closed).toBe('sold');
    expect((await buyer.socket.sendMessage(open, 'Still there?')).code).toBe(
      'sold',
    );
    const latecomer = await server.register();
    expect(
      (await latecomer.refusal('openThread', about('item', item))).code,
    ).toBe('sold');
  });

  test('it outlives one account, and goes with the second', async () => {
    await seller.socket.sendMessage(thread, 'Come early');
    await seller.call('deleteMe');

    expect(await inboxOf(buyer)).toMatchObject([
      { other: null, subject: null, closed: 'deleted' },
    ]);
    expect(await messagesIn(buyer, thread)).toMatchObject([
      { body: 'Come early' },
    ]);
    expect((await buyer.socket.sendMessage(thread, 'Hello?')).status).toBe(403);

    await buyer.call('deleteMe');
    expect(
      await server.context.db('messages').where({ threadId: thread.id }),
    ).toEqual([]);
  });
});

describe('messages', () => {
  test("one reaches the other person and the sender's other devices", async () => {
    const tablet = await openSocket(server, buyer);
    const ack = await buyer.socket.sendMessage(
      thread,
      '  Is $20 OK, 8:30-11?\r\n',
    );

    expect(ack).toMatchObject({
      masked: false,
      message: { body: 'Is $20 OK, 8:30-11?' },
    });
    expect((await seller.socket.next('message:new')).message).toEqual(
      ack.message,
    );
    expect((await tablet.next('message:new')).message).toEqual(ack.message);
    expect(buyer.socket.receivedOf('message:new')).toEqual([]);
  });

  test('contact details are masked before anything is stored', async () => {
    const ack = await buyer.socket.sendMessage(thread, 'Call 410-555-0142');

    expect(ack.masked).toBe(true);
    expect((await seller.socket.next('message:new')).message.body).toBe(
      'Call •••••',
    );
    const stored = await server.context.db('messages').where({ id: ack.id });
    expect(stored).toMatchObject([{ body: 'Call •••••' }]);
  });

  test('a burst arrives in order, and once each when it is all sent twice', async () => {
    const reconnected = await openSocket(server, buyer);
    const ids = range(15).map(() => randomUUID());
    const sendAll = socket =>
      ids.map(id =>
        socket.sendMessage(thread, { id, kind: 'text', body: 'Hi' }),
      );

    const acks = await Promise.all(
      [buyer.socket, reconnected].flatMap(sendAll),
    );
    const heard = await Promise.all(
      ids.map(() => seller.socket.next('message:new')),
    );

    expect(uniq(acks.map(ack => ack.type))).toEqual(['message:ack']);
    expect(heard).toHaveLength(seller.socket.receivedOf('message:new').length);
    expect(
      seller.socket.receivedOf('message:new').map(frame => frame.message.id),
    ).toEqual(ids);
    expect((await messagesIn(seller, thread)).map(({ id }) => id)).toEqual(
      ids.toReversed(),
    );
    expect((await seller.call('getBadgeCounts')).messages).toBe(ids.length);
  });

  test("another person's id does not give their message away", async () => {
    const { id } = await buyer.socket.sendMessage(thread, 'A private offer');
    const rival = await registerOnline(server);
    const own = await openThread(rival, sale);
    const answer = await rival.socket.sendMessage(own, {
      id,
      kind: 'text',
      body: 'Hi',
    });
    expect(answer).toMatchObject({ type: 'error', id, code: 'conflict' });
  });

  test('the length counts characters as a person does', async () => {
    const send = async body =>
      (await buyer.socket.sendMessage(thread, body)).type;
    expect(await send('👨‍👩‍👧‍👦'.repeat(2000))).toBe('message:ack');
    expect(await send('a'.repeat(2001))).toBe('error');
    expect(await send(' \n\0 ')).toBe('error');
  });

  test("a photo must be the sender's own upload", async () => {
    const send = photoUrl =>
      buyer.socket.sendMessage(thread, { kind: 'photo', photoUrl });
    const own = await uploadPhoto(buyer);

    expect((await send(own)).message.photoUrl).toBe(own);
    expect((await send(sale.photos[0])).status).toBe(400);
    expect((await send(undefined)).status).toBe(400);
    expect(await inboxOf(seller)).toMatchObject([{ lastMessageKind: 'photo' }]);
  });
});
