import { DAY_MS } from '#domain/units';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openThread, registerOnline, report } from '../../testing/chat';
import { postSale } from '../../testing/sales';
import { startTestServer } from '../../testing/server';
import { storeSale } from '../sales/sales.store';

let server;
beforeAll(async () => {
  // Leaves room for 30 messages, 5 threads and 3 reports.
  server = await startTestServer({ env: { RATE_LIMIT_FACTOR: '0.05' } });
});
afterAll(() => server.stop());

/** Every id of a list, and how many queries each page took. */
async function readAllPages(user, call, params) {
  const { db } = server.context;
  const ids = [];
  const queryCounts = [];
  let cursor;
  do {
    let queries = 0;
    const count = () => queries++;
    db.on('query', count);
    const page = await user.call(call, {
      params,
      query: { cursor, limit: 100 },
    });
    db.off('query', count);
    ids.push(...page.results.map(({ id }) => id));
    queryCounts.push(queries);
    cursor = page.next;
  } while (cursor);
  return { ids, mostQueries: Math.max(...queryCounts) };
}

test('500 threads and a long thread page in order, without a query per row', async () => {
  const { db } = server.context;
  const seller = await server.register();
  const sale = await postSale(seller);
  const threads = range(500).map(index => ({
    id: randomUUID(),
    buyerId: randomUUID(),
    sellerId: seller.id,
    subjectType: 'sale',
    subjectId: sale.id,
    buyerUnread: 0,
    sellerUnread: 1,
    lastMessageId: randomUUID(),
    lastMessageAt: server.clock.now() - index,
  }));
  const messages = range(1000).map(index => ({
    id: randomUUID(),
    threadId: threads[0].id,
    senderId: seller.id,
    kind: 'address',
    body: '',
    saleId: sale.id,
    masked: false,
    createdAt: server.clock.now() - index,
  }));
  await db.batchInsert('threads', threads, 100);
  await db.batchInsert('messages', messages, 100);

  const inbox = await readAllPages(seller, 'listThreads');
  const history = await readAllPages(seller, 'listMessages', {
    id: threads[0].id,
  });

  expect(inbox.ids).toEqual(threads.map(({ id }) => id));
  expect(history.ids).toEqual(messages.map(({ id }) => id));
  for (const { mostQueries } of [inbox, history]) {
    expect(mostQueries).toBeGreaterThan(0);
    expect(mostQueries).toBeLessThan(10);
  }
});

test('messages, threads and reports each have a quota, which then resets', async () => {
  server.clock.advance(DAY_MS);
  const { db } = server.context;
  const buyer = await registerOnline(server);
  const { id } = await postSale(await server.register());
  const row = await db('sales').where({ id }).first();
  const sales = range(6).map(() => ({ ...row, id: randomUUID() }));
  await Promise.all(sales.map(sale => storeSale(db, sale)));
  const [spare, ...others] = sales;

  const [thread] = await Promise.all(
    others.map(sale => openThread(buyer, sale)),
  );
  await Promise.all(
    others.slice(0, 3).map(sale => report(buyer, 'sale', sale)),
  );
  await Promise.all(
    range(30).map(() => buyer.socket.sendMessage(thread, 'Hi')),
  );

  expect(buyer.socket.receivedOf('error')).toEqual([]);
  await expect(openThread(buyer, spare)).rejects.toThrow('429');
  await expect(report(buyer, 'sale', spare)).rejects.toThrow('429');
  expect((await buyer.socket.sendMessage(thread, 'Hi')).status).toBe(429);

  server.clock.advance(DAY_MS);
  await openThread(buyer, spare);
  await report(buyer, 'sale', spare);
  expect((await buyer.socket.sendMessage(thread, 'Hi')).type).toBe(
    'message:ack',
  );
});
