import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { OUTBOX_LIFETIME_MS } from '#domain/limits';
import '#domain/testing/seed';
import { MINUTE_MS } from '#domain/units';
import fc from 'fast-check';
import { ApiError, offlineError } from '../../services/api-error';
import { loadStorage } from '../../services/storage.service';
import { sampleSession } from '../../testing/sessions';
import { beginSession, endSession, restoreSession } from '../session/session';
import { defineWrite, flushOutbox } from './outbox';

const refusal = () => new ApiError(403, { code: 'blocked', message: 'No.' });
const fault = () => new ApiError(500, { code: 'internal', message: 'Oops.' });
const never = () => new Promise(() => {});
const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

let kinds = 0;
const define = definition =>
  defineWrite({ kind: `kind-${++kinds}`, ...definition });

function setOnline(online) {
  onlineManager.setOnline(online);
  flushOutbox();
  return settle();
}

beforeEach(async () => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  await loadStorage();
  await restoreSession();
  await beginSession(sampleSession('first'));
});
afterEach(() => jest.useRealTimers());

test('a write is on the disk before it is sent', async () => {
  let keys;
  const writes = define({
    send: async () => (keys = await AsyncStorage.getAllKeys()),
  });
  expect(await writes.submit('hello', 'its-id')).toBe('sent');
  expect(keys).toContainEqual(expect.stringContaining('its-id'));
  expect(writes.get()).toEqual([]);
});

test('a write that cannot be stored is rejected, and never sent', async () => {
  const send = jest.fn();
  const writes = define({ send });
  jest
    .spyOn(AsyncStorage, 'setItem')
    .mockRejectedValueOnce(new Error('Disk full'));
  await expect(writes.enqueue('hello')).rejects.toThrow('Disk full');
  await setOnline(true);
  expect(send).not.toHaveBeenCalled();
});

test('the last tap wins', async () => {
  const send = jest.fn();
  const hearts = define({ send, subjectOf: ([sale]) => sale });
  await setOnline(false);
  for (const tap of [
    ['a', true],
    ['b', true],
    ['a', false],
  ]) {
    await hearts.enqueue(tap);
  }
  expect(hearts.pendingFor('a')).toEqual(['a', false]);
  await setOnline(true);
  expect(send.mock.calls.map(([tap]) => tap)).toEqual([
    ['b', true],
    ['a', false],
  ]);
});

test('a refused write keeps its content, holds up no other, and can be retried', async () => {
  const writes = define({ send: jest.fn().mockRejectedValueOnce(refusal()) });
  expect(await writes.submit('first', 'its-id')).toBe('failed');
  expect(await writes.submit('second')).toBe('sent');
  expect(writes.get()).toMatchObject([
    { payload: 'first', failure: { code: 'blocked' } },
  ]);
  await writes.enqueue('first', 'its-id');
  await settle();
  expect(writes.get()).toEqual([]);
});

test('after 24 hours a write is handed back, even while offline', async () => {
  const [send, onFailed] = [jest.fn(), jest.fn()];
  const writes = define({ send, onFailed });
  await setOnline(false);
  expect(await writes.submit('hello', 'its-id')).toBe('waiting');

  jest.setSystemTime(Date.now() + OUTBOX_LIFETIME_MS - MINUTE_MS);
  await setOnline(false);
  expect(onFailed).not.toHaveBeenCalled();

  jest.setSystemTime(Date.now() + MINUTE_MS);
  await setOnline(false);
  expect(onFailed.mock.calls).toMatchObject([
    ['hello', { code: 'expired' }, 'its-id'],
  ]);
  await setOnline(true);
  expect(send).not.toHaveBeenCalled();
});

test('a later try starts from the progress that was saved', async () => {
  const seen = [];
  const posts = define({
    async send(step, { saveProgress }) {
      seen.push(step);
      if (step === 'to upload') {
        await saveProgress('to publish');
        throw fault();
      }
    },
  });
  await posts.enqueue('to upload');
  await settle(MINUTE_MS);
  expect(seen).toEqual(['to upload', 'to publish']);
});

test('after a 401, a write waits for its own account', async () => {
  const send = jest.fn();
  const writes = define({ send });
  await setOnline(false);
  await writes.enqueue('hello');
  await endSession();

  await beginSession(sampleSession('second'));
  await setOnline(true);
  expect([writes.get(), send.mock.calls]).toEqual([[], []]);

  await beginSession(sampleSession('first'));
  await setOnline(true);
  expect(send).toHaveBeenCalledTimes(1);
});

describe('under any order of failures and restarts', () => {
  const steps = fc.array(
    fc.constantFrom('write', 'write', 'offline', 'online', 'wait', 'restart'),
    { maxLength: 25, size: 'max' },
  );
  const attempts = fc.array(
    fc.record({
      arrives: fc.boolean(),
      ending: fc.constantFrom('no reply', 'fault', 'hang', 'slow'),
    }),
  );

  async function play(script, mishaps) {
    const kind = `kind-${++kinds}`;
    const arrivals = [];
    let written = 0;
    let app;

    async function send(payload, { id }) {
      const { arrives = true, ending } = mishaps.shift() ?? {};
      if (ending === 'slow') {
        await new Promise(resolve => setTimeout(resolve, 5000));
      }
      if (arrives || ending === 'slow') {
        arrivals.push({ id, payload });
      }
      if (ending === 'hang') {
        await never();
      } else if (ending === 'no reply' || ending === 'fault') {
        throw ending === 'fault' ? fault() : offlineError();
      }
    }

    // A killed app never gets any further, and leaves only what is on the disk.
    async function restart() {
      app = undefined;
      await settle(5000);
      await loadStorage();
      const launched = defineWrite({
        kind,
        async send(...args) {
          const stopIfKilled = () => app === launched || never();
          await stopIfKilled();
          await send(...args).finally(stopIfKilled);
        },
      });
      app = launched;
      flushOutbox();
    }

    const actions = {
      write: () => app.enqueue(written++),
      offline: () => setOnline(false),
      online: () => setOnline(true),
      wait: () => settle(MINUTE_MS),
      restart,
    };
    for (const step of ['restart', ...script]) {
      await actions[step]();
    }
    mishaps.length = 0;
    await restart();
    await setOnline(true);
    return { arrivals, written, left: app.get() };
  }

  test('each write arrives in order, and only ever under one id', () =>
    fc.assert(
      fc.asyncProperty(steps, attempts, async (script, mishaps) => {
        const { arrivals, written, left } = await play(script, [...mishaps]);
        const order = arrivals.map(({ payload }) => payload);
        const applied = new Map(
          arrivals.map(({ id, payload }) => [id, payload]),
        );
        expect(order).toEqual([...order].sort((a, b) => a - b));
        expect([...applied.values()]).toEqual([...Array(written).keys()]);
        expect(left).toEqual([]);
      }),
    ));
});
