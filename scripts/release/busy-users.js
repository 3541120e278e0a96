import { PHOTO_SIZES, photoUrlAt } from '#domain/photo';
import { randomLcg } from 'd3-random';
import { range, retry } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';
import { itemBody, save } from '../../server/testing/items';
import { HOME, postSale, saleBody } from '../../server/testing/sales';
import { openSocket } from '../../server/testing/socket';

const SHARE_OF_SOCKETS_CUT = 0.4;

export const random = randomLcg(Number(process.env.TEST_SEED ?? 20270515));

/** As the app's outbox does: the same write again, until it is acknowledged. */
const untilAcknowledged = write => retry(write, { retries: 1200, delay: 50 });

async function sendOverShakySocket(server, { client, thread }, id) {
  const socket = await openSocket(server, client);
  socket.raw.on('error', () => {});
  const answer = socket.sendMessage(thread, {
    id,
    kind: 'text',
    body: 'Still for sale?',
  });
  if (random() < SHARE_OF_SOCKETS_CUT) {
    setTimeout(() => socket.raw.terminate(), random() * 10);
  }
  const { type } = await answer.finally(() => socket.raw.close());
  expect(type).toBe('message:ack');
}

async function writeOneOfEach(server, user) {
  const { client, acknowledged } = user;
  const ids = { sale: randomUUID(), item: randomUUID(), message: randomUUID() };
  const sale = await untilAcknowledged(() =>
    saleBody(client, { id: ids.sale }),
  );
  const item = await itemBody(client, {
    id: ids.item,
    saleId: sale.id,
    photos: sale.photos,
  });

  await untilAcknowledged(() => client.call('createSale', { body: sale }));
  await untilAcknowledged(() => client.call('createItem', { body: item }));
  await untilAcknowledged(() => save(client, 'sale', sale));
  await untilAcknowledged(() => sendOverShakySocket(server, user, ids.message));
  acknowledged.push({ ...ids, photo: sale.photos[0] });
}

async function allIds(client, name, input = {}, cursor = undefined) {
  const { results, next } = await client.call(name, {
    ...input,
    query: { ...input.query, cursor },
  });
  const later = next ? await allIds(client, name, input, next) : [];
  return [...results.map(({ id }) => id), ...later];
}

async function expectEachWriteOnce(server, { client, thread, acknowledged }) {
  const idsOf = kind => acknowledged.map(round => round[kind]);
  const sorted = async (name, query) =>
    (await allIds(client, name, { query })).sort();

  expect(await sorted('listMySales')).toEqual(idsOf('sale').sort());
  expect(await sorted('listMyItems')).toEqual(idsOf('item').sort());
  expect(await sorted('listFavorites', { targetType: 'sale' })).toEqual(
    idsOf('sale').sort(),
  );
  expect(await allIds(client, 'listMessages', { params: thread })).toEqual(
    idsOf('message').reverse(),
  );

  // A half-written post would be missing from search, or lack a photo's size.
  expect(await sorted('listSales', HOME)).toEqual(
    expect.arrayContaining(idsOf('sale')),
  );
  expect(await sorted('listItems', { ...HOME, q: 'oak' })).toEqual(
    expect.arrayContaining(idsOf('item')),
  );
  for (const photo of idsOf('photo')) {
    for (const size of Object.keys(PHOTO_SIZES)) {
      const response = await fetch(server.url + photoUrlAt(photo, size));
      await sharp(await response.arrayBuffer())
        .raw()
        .toBuffer();
    }
  }
}

/** Two users on each server, who upload, post, save and chat without a pause. */
export async function startBusyUsers(...servers) {
  const host = await servers[0].register();
  const subject = { subjectType: 'sale', subjectId: (await postSale(host)).id };
  const users = [];
  for (const server of servers.flatMap(each => range(2).map(() => each))) {
    const client = await server.register();
    const thread = await client.call('openThread', { body: subject });
    users.push({ server, client, thread, acknowledged: [] });
  }

  let isStopping = false;
  const working = users.map(async user => {
    while (!isStopping) {
      await writeOneOfEach(user.server, user);
    }
  });
  const countRounds = () => users.flatMap(user => user.acknowledged).length;

  return {
    host,

    async waitForProgress() {
      await expect
        .poll(countRounds)
        .toBeGreaterThan(countRounds() + users.length);
    },

    async stopAndCheck() {
      isStopping = true;
      await Promise.all(working);
      for (const user of users) {
        await expectEachWriteOnce(servers[0], user);
      }
      console.log(`${countRounds()} rounds of five writes, each stored once.`);
    },
  };
}
