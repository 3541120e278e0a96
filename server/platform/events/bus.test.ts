import { afterEach, beforeEach, expect, test } from 'vitest';
import { onPostgres } from '../../testing/database';
import { startTestServer } from '../../testing/server';
import { inTransaction } from '../context';

let server;
let heard;
beforeEach(async () => {
  server = await startTestServer();
  heard = [];
  server.context.bus.subscribe(event => heard.push(event));
});
afterEach(() => server.stop());

const eventFor = userId => ({
  type: 'opened:changed',
  userId,
  saleIds: [],
  opened: true,
});
const publish = ({ bus, db }, userId) => bus.publish(db, eventFor(userId));

test('an event leaves only when its transaction commits', async () => {
  const failing = inTransaction(server.context, async context => {
    await publish(context, 'rolled back');
    throw new Error('Stop');
  });
  await expect(failing).rejects.toThrow('Stop');

  await inTransaction(server.context, async context => {
    await publish(context, 'committed');
    await context.db.raw('select 1');
    expect(heard).toEqual([]);
  });

  await expect.poll(() => heard).toEqual([eventFor('committed')]);
});

test.runIf(onPostgres)(
  'events cross processes again after the connection drops',
  async () => {
    await server.context.db.raw(
      `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and query like 'listen %'`,
    );
    await expect.poll(() => heard).toEqual([{ type: 'bus:resumed' }]);

    const sibling = await server.startSibling();
    await publish(sibling.context, 'elsewhere');
    await sibling.stop();

    await expect.poll(() => heard.at(-1)).toEqual(eventFor('elsewhere'));
  },
);
