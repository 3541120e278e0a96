import { onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';
import { salesApi } from '#domain/api/sales';
import { HOUR_MS } from '#domain/units';
import { callApi } from '../../services/api.service';
import { removeStored, storedKeys } from '../../services/storage.service';
import { serverNow } from '../clock/server-clock';
import { flushOutbox } from '../outbox/outbox';
import { keyOfCall } from '../queries/api-queries';
import { saveCache } from '../queries/kept-cache';
import { queryClient } from '../queries/query-client';
import { signOut } from '../session/account';
import { beginSession, currentUser } from '../session/session';
import { restoreData } from '../start-up';
import {
  hearOpenedElsewhere,
  markOpened,
  markSeen,
  openedNotes,
  undoSeen,
} from './opened';
import { newAmong } from './useNewCount';

jest.mock('../../services/api.service');
jest.mock('../../services/socket.service');
jest.mock('../clock/server-clock');

const PINS = keyOfCall(salesApi.listSalePins);
const onScreen = () => queryClient.getQueryData(PINS) ?? [];
const idsOf = sales => sales.map(sale => sale.id);
/** Storage and the stand-in server answer within one turn of the event loop. */
const settle = () => new Promise(resolve => setTimeout(resolve));

let world;
/** The rule, kept as simply as it can be: who has opened what. */
let model;

async function startAfresh() {
  world = {
    now: Date.parse('2027-05-13T12:00:00Z'),
    sales: [],
    opened: { ann: new Set(), ben: new Set() },
  };
  model = {
    who: 'guest',
    guest: new Set(),
    ann: new Set(),
    ben: new Set(),
    undoable: [],
  };
  serverNow.mockImplementation(() => world.now);
  callApi.mockImplementation(async (endpoint, { body }) => {
    const change = endpoint === salesApi.markOpened ? 'add' : 'delete';
    body?.saleIds.forEach(id => world.opened[currentUser().id][change](id));
  });
  onlineManager.setOnline(true);
  await signOut();
  await Promise.all(['guest', 'account'].flatMap(storedKeys).map(removeStored));
  await restoreData();
}

function publish() {
  const sale = {
    id: `sale-${world.sales.length}`,
    createdAt: new Date(world.now).toISOString(),
  };
  world.sales.push(sale);
  return sale;
}

function refresh() {
  if (onlineManager.isOnline()) {
    const opened = world.opened[model.who] ?? new Set();
    queryClient.setQueryData(
      PINS,
      world.sales.map(sale => ({ ...sale, opened: opened.has(sale.id) })),
    );
  }
}

const STEPS = {
  publish() {
    publish();
    refresh();
  },
  refresh,
  /** A reply from before the server heard what was opened on this device. */
  staleRefresh() {
    const notes = openedNotes.get();
    queryClient.setQueryData(
      PINS,
      onScreen().map(sale =>
        sale.id in notes ? { ...sale, opened: false } : sale,
      ),
    );
  },
  async open(pick) {
    const sale = onScreen()[pick % onScreen().length];
    if (sale) {
      await markOpened(sale);
      model[model.who].add(sale.id);
      model.undoable = model.undoable.filter(id => id !== sale.id);
    }
  },
  openElsewhere(pick) {
    const sale = world.sales[pick % world.sales.length];
    if (sale && model.who !== 'guest' && onlineManager.isOnline()) {
      world.opened[model.who].add(sale.id);
      model[model.who].add(sale.id);
      hearOpenedElsewhere({ saleIds: [sale.id], opened: true });
    }
  },
  async markAllSeen() {
    world.lastSeen = newAmong(onScreen(), world.now);
    await markSeen(world.lastSeen);
    model.undoable = idsOf(world.lastSeen);
    model.undoable.forEach(id => model[model.who].add(id));
  },
  async undo() {
    await undoSeen(world.lastSeen ?? []);
    model.undoable.splice(0).forEach(id => model[model.who].delete(id));
  },
  goOffline: () => onlineManager.setOnline(false),
  goOnline: () => onlineManager.setOnline(true),
  async signIn(pick) {
    if (model.who === 'guest' && onlineManager.isOnline()) {
      model.who = pick % 2 ? 'ann' : 'ben';
      await beginSession({ token: model.who, user: { id: model.who } });
      model.guest.forEach(id => model[model.who].add(id));
      model.guest.clear();
      refresh();
    }
  },
  async signOut() {
    if (model.who !== 'guest') {
      // Signing out offline erases what the device could not pass on.
      if (!onlineManager.isOnline()) {
        model[model.who] = new Set(world.opened[model.who]);
      }
      await signOut();
      Object.assign(model, { who: 'guest', undoable: [] });
      refresh();
    }
  },
  async restart() {
    await saveCache();
    await restoreData();
  },
  wait(hours) {
    world.now += hours * HOUR_MS;
  },
};

const anyStep = fc.tuple(
  fc.constantFrom('publish', 'open', 'signIn', ...Object.keys(STEPS)),
  fc.oneof(fc.nat(30), fc.constantFrom(24, 47, 48)),
);

/** Left to chance, an Undo would seldom have anything to undo. */
const undoAround = anyStep.map(step => [
  ['publish'],
  ['markAllSeen'],
  step,
  ['undo'],
]);

const anyHistory = fc
  .array(fc.oneof({ arbitrary: fc.tuple(anyStep), weight: 5 }, undoAround), {
    minLength: 10,
    maxLength: 24,
  })
  .map(runs => runs.flat());

beforeEach(startAfresh);

test('a sale is new until it is opened or 48 hours old, whatever happens between', () =>
  fc.assert(
    fc.asyncProperty(anyHistory, async steps => {
      await startAfresh();
      for (const [name, amount] of steps) {
        await STEPS[name](amount);
        flushOutbox();
        await settle();

        const expected = onScreen().filter(
          ({ id, createdAt }) =>
            world.now - Date.parse(createdAt) < 48 * HOUR_MS &&
            !model[model.who].has(id),
        );
        expect(idsOf(newAmong(onScreen(), world.now))).toEqual(idsOf(expected));
      }
    }),
    { seed: 48, numRuns: 100 },
  ));

test('the note on a sale goes once the sale is too old to be new', async () => {
  await markOpened(publish());
  STEPS.wait(48);
  const later = publish();
  await markOpened(later);
  expect(Object.keys(openedNotes.get())).toEqual([later.id]);
});

test('an opening reaches the account after more than a day offline', async () => {
  await STEPS.signIn(1);
  STEPS.goOffline();
  await markOpened(publish());
  STEPS.wait(30);
  STEPS.goOnline();
  flushOutbox();
  await settle();
  expect([...world.opened.ann]).toEqual(['sale-0']);
});

test('marking thousands seen keeps within the size of a call', async () => {
  await STEPS.signIn(1);
  callApi.mockClear();
  await markSeen(Array.from({ length: 2500 }, publish));
  await settle();
  expect(callApi.mock.calls.map(([, { body }]) => body.saleIds.length)).toEqual(
    [1000, 1000, 500],
  );
});
