import { HOUR_MS } from '#domain/units';
import { readdir } from 'node:fs/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { photoIdOf } from '#domain/photo';
import { readEveryTable } from '../../testing/rows';
import { nearbySaleIds, postSale, uploadPhoto } from '../../testing/sales';
import { startTestServer, TEST_PASSWORD } from '../../testing/server';
import { openSocket } from '../../testing/socket';

let server, leaver, neighbour, socket, sale, item, thread, otherSale, photos;

async function takeAnInterest(shopper, { id, sellerId }) {
  await shopper.call('addFavorite', {
    body: { targetType: 'sale', targetId: id },
  });
  await shopper.call('markVisited', { body: { saleId: id } });
  await shopper.call('markOpened', { body: { saleIds: [id] } });
  await shopper.call('follow', { body: { sellerId } });
}

beforeAll(async () => {
  server = await startTestServer();
  leaver = await server.register('Sample leaver');
  neighbour = await server.register('Sample neighbour');
  sale = await postSale(leaver, { street: '7 Leaving Lane' });
  otherSale = await postSale(neighbour);
  await takeAnInterest(leaver, otherSale);
  await takeAnInterest(neighbour, sale);

  const [avatarUrl, itemPhoto, unused] = await Promise.all(
    [1, 2, 3].map(() => uploadPhoto(leaver)),
  );
  photos = [avatarUrl, itemPhoto, unused, ...sale.photos];
  await leaver.call('changeMe', { body: { avatarUrl } });
  item = await leaver.call('createItem', {
    body: {
      title: 'Brass lamp',
      photos: [itemPhoto],
      priceCents: 500,
      category: 'home',
      condition: 'good',
      saleId: sale.id,
    },
  });
  await neighbour.call('addFavorite', {
    body: { targetType: 'item', targetId: item.id },
  });
  await leaver.call('blockUser', {
    body: { blockedId: (await server.register()).id },
  });

  thread = await neighbour.call('openThread', {
    body: { subjectType: 'sale', subjectId: sale.id },
  });
  socket = await openSocket(server, leaver);
  await socket.sendMessage(thread, 'See you on Saturday');
  await socket.sendMessage(thread, { kind: 'address' });

  await nearbySaleIds(neighbour);
  await leaver.call('deleteMe');
});
afterAll(() => server.stop());

async function tablesMentioning(text) {
  const tables = await readEveryTable(server);
  return Object.keys(tables)
    .filter(name => JSON.stringify(tables[name]).includes(text))
    .sort();
}

test('sessions and sockets end', async () => {
  expect((await leaver.request('getMe')).status).toBe(401);
  expect(await socket.closed).toBe(4401);
});

test('posts and photos stop being served at once', async () => {
  expect(await nearbySaleIds(neighbour)).toEqual([otherSale.id]);
  for (const path of [`/sales/${sale.id}`, `/items/${item.id}`, ...photos]) {
    expect((await fetch(server.url + path)).status).toBe(404);
  }
});

test('messages stay, with no name and no address', async () => {
  const params = { id: thread.id };
  const { results } = await neighbour.call('listMessages', { params });
  expect(results.map(message => message.body)).toContain('See you on Saturday');
  expect(results.map(message => message.address)).toEqual([
    undefined,
    undefined,
  ]);
  expect(await neighbour.call('getThread', { params })).toMatchObject({
    other: null,
    closed: 'deleted',
  });
});

test('after the next sweep, only the conversation refers to them', async () => {
  server.clock.advance(HOUR_MS);
  await server.runJobs();
  for (const text of [
    leaver.user.email,
    'Sample leaver',
    'Leaving Lane',
    'Brass lamp',
  ]) {
    expect(await tablesMentioning(text)).toEqual([]);
  }
  expect(await tablesMentioning(leaver.id)).toEqual(['messages', 'threads']);
  expect(await server.context.db('favorites')).toEqual([]);

  const files = String(
    await readdir(server.context.settings.DATA_DIR, { recursive: true }),
  );
  expect(files).toContain(photoIdOf(otherSale.photos[0]));
  expect(photos.filter(url => files.includes(photoIdOf(url)))).toEqual([]);
});

test('the email can start a new account', async () => {
  const { user } = await server.guest.call('register', {
    body: {
      email: leaver.user.email,
      password: TEST_PASSWORD,
      displayName: 'Back again',
    },
  });
  expect(user.id).not.toBe(leaver.id);
});
