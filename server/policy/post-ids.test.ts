import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { itemBody } from '../testing/items';
import { saleBody } from '../testing/sales';
import { startTestServer } from '../testing/server';

const BODIES = { Sale: saleBody, Item: itemBody };
const KINDS = Object.keys(BODIES);

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function expectTaken(user, kinds, id) {
  for (const kind of kinds) {
    const body = await BODIES[kind](user, { id });
    expect(await user.refusal(`create${kind}`, { body })).toMatchObject({
      status: 409,
      code: 'id_taken',
    });
  }
}

describe.each(KINDS)('%s ids', kind => {
  async function post() {
    const seller = await server.register();
    const body = await BODIES[kind](seller);
    const { id } = await seller.call(`create${kind}`, { body });
    return { seller, id };
  }

  test('are not free for the other kind of post', async () => {
    const { seller, id } = await post();
    await expectTaken(
      seller,
      KINDS.filter(other => other !== kind),
      id,
    );
  });

  test('do not let a late retry bring a deleted post back', async () => {
    const { seller, id } = await post();
    await seller.call(`delete${kind}`, { params: { id } });
    await expectTaken(seller, KINDS, id);
  });

  test('are not passed on when their account is deleted', async () => {
    const { seller, id } = await post();
    await seller.call('deleteMe');
    await expectTaken(await server.register(), KINDS, id);
  });
});
