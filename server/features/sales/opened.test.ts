import { HOUR_MS } from '#domain/units';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { nearbySaleIds, postSale, readSale } from '../../testing/sales';
import { startTestServer } from '../../testing/server';

let server;
let shopper;
let sale;
beforeEach(async () => {
  server = await startTestServer();
  shopper = await server.register('Sample shopper');
  sale = await postSale(await server.register());
});
afterEach(() => server.stop());

const newTo = viewer => nearbySaleIds(viewer, { onlyNew: true });
const open = saleIds => shopper.call('markOpened', { body: { saleIds } });

test('marking, not reading, opens a sale, and for one user only', async () => {
  await readSale(shopper, sale);
  expect(await newTo(shopper)).toEqual([sale.id]);

  await open([sale.id]);

  expect(await newTo(shopper)).toEqual([]);
  expect((await readSale(shopper, sale)).opened).toBe(true);
  expect(await newTo(server.guest)).toEqual([sale.id]);
});

test('repeats and sales that are gone do no harm', async () => {
  const gone = Array.from({ length: 998 }, () => randomUUID());
  await open([...gone, sale.id, sale.id]);
  await open([sale.id]);

  expect(await newTo(shopper)).toEqual([]);
});

test.each(['query', 'body'])('it is undone for ids in the %s', async part => {
  await open([sale.id]);
  await shopper.call('unmarkOpened', { [part]: { saleIds: [sale.id] } });

  expect(await newTo(shopper)).toEqual([sale.id]);
});

test('a record is pruned only when its sale has stopped being new', async () => {
  await open([sale.id]);

  server.clock.advance(48 * HOUR_MS - 1);
  await server.runJobs();
  expect(await newTo(shopper)).toEqual([]);
  expect(await newTo(server.guest)).toEqual([sale.id]);

  server.clock.advance(1);
  await server.runJobs();
  expect(await newTo(server.guest)).toEqual([]);
  expect(await server.context.db('openedSales')).toEqual([]);
});
