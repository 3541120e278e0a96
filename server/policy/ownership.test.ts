import { contract } from '#domain/api/contract';
import { omit, pick } from 'es-toolkit';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { readItem } from '../testing/items';
import { readEveryTable } from '../testing/rows';
import { readSale } from '../testing/sales';
import {
  PRIVATE_HOME,
  PRIVATE_TEXT,
  startNeighbourhood,
} from '../testing/walk/neighbourhood';
import { samplesFor } from '../testing/walk/samples';
import { CALL_NAMES, walkCall, walkFrames } from '../testing/walk/walk';

/** Tables, and a column, that count what anybody does and belong to nobody. */
const BOOKKEEPING = ['counters', 'quotas', 'marksRevision'];

const UNSHARED = [
  'draft',
  'hiddenSale',
  'hiddenItem',
  'addressThread',
  'addressMessage',
  'notification',
  'saleReport',
];

const FORGED_TIME = '2031-01-02T03:04:05.000Z';
const FORGED_PLACE = {
  blurLat: 12.34567,
  blurLng: 76.54321,
  geohash: 'zzzzzzz',
  town: 'Forgeton',
  timeZone: 'Asia/Tokyo',
};

const CALLS_WITH_BODY = CALL_NAMES.filter(name => contract[name].body);

let world;

beforeEach(async () => {
  world = await startNeighbourhood();
});

afterEach(() => world.server.stop());

async function walkerFor(caller) {
  const samples = await samplesFor(world, caller);
  return { server: world.server, caller, samples };
}

async function everyRow() {
  const tables = omit(await readEveryTable(world.server), BOOKKEEPING);
  return Object.entries(tables).flatMap(([name, rows]) =>
    rows.map(row => name + JSON.stringify(omit(row, BOOKKEEPING))),
  );
}

function secrets() {
  return [
    ...Object.values(PRIVATE_TEXT),
    ...Object.values(PRIVATE_HOME),
    ...Object.values(world.people).flatMap(({ token, user }) => [
      token,
      user.email,
    ]),
    world.home.exactLat,
    '$argon2',
  ];
}

test.each(['a guest', 'another account'])(
  '%s reads nothing private and changes nothing, with any call or frame',
  async who => {
    const { server, ids } = world;
    const rowsBefore = await everyRow();
    const caller = who === 'a guest' ? server.guest : await server.register();
    const walker = await walkerFor(caller);
    const unsharedIds = Object.values(pick(ids, UNSHARED));
    const secretsIn = text => secrets().filter(each => text.includes(each));

    const sockets = await walkFrames(walker);
    for (const name of CALL_NAMES) {
      const isRead = contract[name].method === 'get';
      for (const { input, status, text } of await walkCall(name, walker)) {
        const call = `${name} ${JSON.stringify(input)}`;
        expect(secretsIn(text), call).toEqual([]);
        if (isRead && unsharedIds.includes(input.params?.id)) {
          expect(status, call).toBeOneOf([401, 403, 404]);
        }
      }
      const rows = new Set(await everyRow());
      const changed = rowsBefore.filter(row => !rows.has(row));
      expect(changed, name).toEqual([]);
    }
    const frames = sockets.flatMap(socket => socket.received);
    expect(secretsIn(JSON.stringify(frames))).toEqual([]);
    expect(frames.map(frame => frame.type)).not.toContain('message:ack');
  },
);

/** Adds to each body the fields that only the server may set. */
async function forgeAs(walker, ownIds) {
  const victim = world.ids.buyer;
  const forged = {
    ...FORGED_PLACE,
    role: 'admin',
    status: 'active',
    moderation: null,
    createdAt: FORGED_TIME,
    updatedAt: FORGED_TIME,
    sellerId: victim,
    userId: victim,
    reporterId: victim,
  };
  const alter = input => ({ ...input, body: { ...forged, ...input.body } });
  const samples = { ...walker.samples, uuid: ownIds };
  for (const name of CALLS_WITH_BODY) {
    await walkCall(name, { ...walker, samples, alter });
  }
}

test('no call sets a role, an owner, a time or a blur field, or lifts a hide', async () => {
  const { ids, people } = world;
  const rowsNaming = async text =>
    (await everyRow()).filter(row => row.includes(text)).sort();
  const ownedByBuyer = async () =>
    (await rowsNaming(ids.buyer)).filter(row => /^(sales|items|rep)/.test(row));
  const before = await ownedByBuyer();

  await forgeAs(
    await walkerFor(people.seller),
    ['timedSale', 'item', 'hiddenSale', 'hiddenItem', 'strangersSale'].map(
      name => ids[name],
    ),
  );

  const forgeries = [Date.parse(FORGED_TIME), ...Object.values(FORGED_PLACE)];
  for (const forgery of [FORGED_TIME, ...forgeries]) {
    expect(await rowsNaming(forgery)).toEqual([]);
  }
  expect(await ownedByBuyer()).toEqual(before);
  expect(await rowsNaming('"admin"')).toHaveLength(1);
  const hidden = [
    await readSale(people.seller, { id: ids.hiddenSale }),
    await readItem(people.seller, { id: ids.hiddenItem }),
  ];
  expect(hidden.map(post => post.status)).toEqual(['hidden', 'hidden']);
});

test('no call of their own lifts a suspension', async () => {
  const { ids, people } = world;
  const walker = await walkerFor(people.seller);
  await people.moderator.call('settleReport', {
    params: { id: ids.saleReport },
    body: { action: 'suspend' },
  });
  await forgeAs(walker, [ids.seller, ids.saleReport]);
  expect(await people.seller.call('getMe')).toMatchObject({
    role: 'user',
    status: 'suspended',
  });
});
