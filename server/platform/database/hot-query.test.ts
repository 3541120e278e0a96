import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/server';
import { hotLookup, hotQueryByIds } from './hot-query';

const COUNTERS = range(40).map(value => ({ name: `counter ${value}`, value }));

const findCounter = hotLookup('testLookup', 'name', knex => knex('counters'));

let server;
let db;
beforeAll(async () => {
  server = await startTestServer();
  db = server.context.db;
  await db('counters').insert(COUNTERS);
});
afterAll(() => server.stop());

test('lookups made together each get their own row, or none', async () => {
  const names = ['nobody', 'counter 7', ...COUNTERS.map(({ name }) => name)];

  expect(await Promise.all(names.map(name => findCounter(db, name)))).toEqual([
    undefined,
    COUNTERS[7],
    ...COUNTERS,
  ]);
});

test('a lookup sees what was written since the last one', async () => {
  await db('counters').insert({ name: 'brief', value: 1 });
  expect(await findCounter(db, 'brief')).toEqual({ name: 'brief', value: 1 });

  await db('counters').where({ name: 'brief' }).delete();
  expect(await findCounter(db, 'brief')).toBeUndefined();
});

test('each id goes wherever the query uses it, and constants stay', async () => {
  const findBetween = hotQueryByIds('testIds', (knex, first, last) =>
    knex('counters')
      .where('name', '<=', last)
      .whereNotIn('name', ['counter 12', first])
      .where('name', '>=', first),
  );

  expect(await findBetween(db, 'counter 10', 'counter 12')).toEqual([
    COUNTERS[11],
  ]);
  expect(await findBetween(db, 'counter 11', 'counter 13')).toEqual([
    COUNTERS[13],
  ]);
});
