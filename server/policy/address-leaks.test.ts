import { contract } from '#domain/api/contract';
import { HOUR_MS } from '#domain/units';
import { invert } from 'es-toolkit';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { postItem } from '../testing/items';
import { changeSale, morningOf, postSale } from '../testing/sales';
import { openSocket } from '../testing/socket';
import { HOUSES, startNeighbourhood } from '../testing/walk/neighbourhood';
import { samplesFor } from '../testing/walk/samples';
import { CALL_NAMES, walkCall, walkFrames } from '../testing/walk/walk';

/**
 * Two servers hold the same neighbourhood, but for where the seller lives.
 * Whatever differs between their answers, in any form, tells of the address.
 */

// What the outsiders post themselves must be blurred alike on both.
vi.mock('node:crypto', async original => ({
  ...(await original()),
  randomInt: limit => Math.floor(limit / 3),
}));

const OUTSIDERS = ['guest', 'stranger', 'moderator'];

/** These need what the neighbourhood lacks, so only their refusals are compared. */
const ALWAYS_REFUSED = [
  'getRoute',
  'signInWithGoogle',
  'requestPasswordReset',
  'resetPassword',
];

/** Reads try every record. Writes are slow, and try one or two of each kind. */
const WRITTEN_TO = [
  'sale',
  'endedSale',
  'strangersSale',
  'item',
  'strangersItem',
  'seller',
  'strangersThread',
  'addressReport',
];

const RANDOM_ID = /[0-9a-f]{8}(-?[0-9a-f]{4}){3}-?[0-9a-f]{12}/g;

let worlds;

async function startWorld(home) {
  const world = await startNeighbourhood({ home });
  const { server, people } = world;
  const walkers = {};
  for (const name of [...OUTSIDERS, 'buyer']) {
    const caller = people[name] ?? server.guest;
    const samples = await samplesFor(world, caller);
    walkers[name] = { server, caller, samples };
  }
  return { ...world, walkers };
}

beforeAll(async () => {
  worlds = await Promise.all(HOUSES.map(startWorld));
});

afterAll(() => Promise.all(worlds.map(({ server }) => server.stop())));

/** Puts names in place of the ids and tokens that each server drew at random. */
function withoutChance(value, { ids }) {
  const names = invert(ids);
  const settle = text =>
    text
      .replace(/(?<="next":")[^"]+/, next => Buffer.from(next, 'base64url'))
      .replace(/(?<="token":")[^"]+/, 'token')
      .replace(/content-length,\d+/, 'compressed length')
      .replace(RANDOM_ID, id => names[id] ?? 'id');
  return JSON.parse(JSON.stringify(value), (key, part) =>
    typeof part === 'string' ? key !== 'token' && settle(part) : part,
  );
}

function answersTo(name, viewer) {
  async function answersIn(world) {
    const walker = world.walkers[viewer];
    const samples = { ...walker.samples };
    if (contract[name].method !== 'get') {
      samples.uuid = WRITTEN_TO.map(record => world.ids[record]);
    }
    return withoutChance(await walkCall(name, { ...walker, samples }), world);
  }
  return Promise.all(worlds.map(answersIn));
}

test.each(['getSale', 'listMessages'])(
  'the comparison sees the address that %s gives the buyer',
  async name => {
    const [here, there] = await answersTo(name, 'buyer');
    expect(here).not.toEqual(there);
  },
);

/** All that a seller can do that others hear of, short of revealing. */
async function keepBusy({ server, people: { seller }, ids, home }) {
  const socket = await openSocket(server, seller);
  const say = (id, content) => socket.sendMessage({ id }, content);
  const change = (id, changes) => changeSale(seller, { id }, changes);
  const steps = [
    () => postSale(seller, { ...home, id: ids.sale.replace('0', 'a') }),
    () =>
      postItem(seller, { saleId: ids.sale, id: ids.item.replace('0', 'a') }),
    () => change(ids.sale, { dates: [morningOf('2027-05-16')] }),
    () => change(ids.reblurredSale, { status: 'ended' }),
    () => say(ids.addressThread, { kind: 'address' }),
    () => say(ids.strangersThread, 'Come early'),
    () => say(ids.moderatorsThread, 'Come early'),
  ];
  for (const step of steps) {
    server.clock.advance(2 * HOUR_MS);
    await step();
  }
}

async function listenIn(world) {
  const sockets = [];
  for (const viewer of OUTSIDERS) {
    sockets.push(...(await walkFrames(world.walkers[viewer])));
  }
  const { sale, strangersSale: lastNews } = world.ids;
  for (const socket of sockets.filter(
    ({ raw }) => raw.readyState === raw.OPEN,
  )) {
    await socket.settle({ type: 'sales:watch', saleIds: [sale, lastNews] });
  }
  await keepBusy(world);
  await changeSale(world.people.stranger, { id: lastNews }, { title: 'Last' });

  const hasHeardAll = ({ received, raw }) =>
    raw.readyState !== raw.OPEN ||
    received.some(frame => frame.saleId === lastNews);
  await expect.poll(() => sockets.every(hasHeardAll)).toBe(true);
  // Frames that come from different events may overtake each other.
  return () =>
    sockets.map(({ received }) =>
      withoutChance(received, world)
        .map(frame => JSON.stringify(frame))
        .sort(),
    );
}

test('outsiders hear the same frames wherever the seller lives', async () => {
  const [here, there] = await Promise.all(worlds.map(listenIn));
  await vi.waitFor(() => expect(here()).toEqual(there()), { timeout: 20_000 });
  for (const type of ['message:ack', 'message:new', 'notification:new']) {
    await expect.poll(() => String(here())).toContain(type);
  }
});

test.each(CALL_NAMES)(
  '%s answers outsiders the same wherever the seller lives',
  async name => {
    const statuses = [];
    for (const viewer of OUTSIDERS) {
      const [here, there] = await answersTo(name, viewer);
      expect(here, `as a ${viewer}`).toEqual(there);
      statuses.push(...here.map(answer => answer.status));
    }
    expect(Math.min(...statuses) < 300, 'some input is accepted').toBe(
      !ALWAYS_REFUSED.includes(name),
    );
  },
);
