import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { block, openThread, registerOnline } from '../testing/chat';
import { onPostgres } from '../testing/database';
import { HOME, postSale } from '../testing/sales';
import { startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

describe.runIf(onPostgres)('two servers on one PostgreSQL', () => {
  let here;
  let there;
  beforeAll(async () => {
    here = await startTestServer();
    there = await here.startSibling();
  });
  afterAll(async () => {
    await there.stop();
    await here.stop();
  });

  test('sales, messages, blocks and sign-outs cross between them', async () => {
    const seller = await registerOnline(here);
    const buyer = await here.register();
    const socket = await openSocket(there, buyer);
    await socket.settle({ type: 'area:watch', ...HOME });

    const sale = await postSale(seller);
    expect((await socket.next('sale:changed')).saleId).toBe(sale.id);

    const thread = await openThread(buyer, sale);
    await seller.socket.sendMessage(thread, 'Come early');
    expect((await socket.next('message:new')).message.body).toBe('Come early');
    await socket.next('notification:new');

    await block(seller, buyer);
    await socket.next('resync');
    expect((await socket.sendMessage(thread, 'Hello?')).code).toBe('blocked');

    await buyer.call('signOut');
    expect(await socket.closed).toBe(4401);
  });

  test('after its events were cut off, a server has clients catch up', async () => {
    const [staying, leaving] = [
      await registerOnline(there),
      await registerOnline(there),
    ];
    await staying.socket.settle({ type: 'area:watch', ...HOME });
    const { db } = here.context;
    await db('sessions').where({ userId: leaving.id }).delete();

    await db.raw(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`);

    await staying.socket.next('resync');
    expect(await leaving.socket.closed).toBe(4401);
    const sale = await postSale(await here.register());
    expect((await staying.socket.next('sale:changed')).saleId).toBe(sale.id);
  });
});
