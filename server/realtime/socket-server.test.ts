import { MAX_BODY_BYTES } from '#domain/limits';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  afterAll,
  afterEach,
  beforeAll,
  describe,
  expect,
  test,
  vi,
} from 'vitest';
import { registerOnline } from '../testing/chat';
import { HOME, postSale } from '../testing/sales';
import { startTestServer, TEST_PASSWORD } from '../testing/server';
import { openSocket } from '../testing/socket';
import {
  FRAMES_PER_HEARTBEAT,
  HEARTBEAT_MS,
  SOCKETS_PER_ADDRESS,
} from './socket-limits';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

describe('signing in', () => {
  test.each(['not-a-token', '', 7, undefined])(
    'closes on the token %j',
    async token => {
      const socket = await openSocket(server);
      socket.send({ type: 'auth', token });
      expect(await socket.closed).toBe(4401);
    },
  );

  test('a guest can watch, but not write', async () => {
    const socket = await openSocket(server);
    await socket.settle({ type: 'area:watch', ...HOME });
    expect(await socket.sendMessage({ id: randomUUID() }, 'Hi')).toMatchObject({
      type: 'error',
      code: 'unauthenticated',
    });
  });

  test('signing out closes the sockets of that session alone', async () => {
    const user = await registerOnline(server);
    const body = { email: user.user.email, password: TEST_PASSWORD };
    const tablet = await openSocket(
      server,
      await server.guest.call('signIn', { body }),
    );

    await user.call('signOut');

    expect(await user.socket.closed).toBe(4401);
    await tablet.next('account:changed');
  });

  test("a socket that signs in as someone else stops hearing the first's news", async () => {
    const first = await registerOnline(server);
    const second = await server.register();
    const [one, other] = [await postSale(first), await postSale(first)];
    await first.socket.settle({ type: 'auth', token: second.token });

    await first.call('markOpened', { body: { saleIds: [one.id] } });
    await second.call('markOpened', { body: { saleIds: [other.id] } });

    expect(await first.socket.next('opened:changed')).toEqual({
      type: 'opened:changed',
      saleIds: [other.id],
      opened: true,
    });
  });
});

describe('bad frames', () => {
  test('an error names the field and repeats the id', async () => {
    const socket = await openSocket(server);
    socket.send({ type: 'area:watch', id: 'a1', ...HOME, radius: 51 });
    expect(await socket.next('error')).toMatchObject({
      id: 'a1',
      code: 'invalid',
      message: expect.stringMatching(/^radius: /),
    });
  });

  test('anything malformed is answered, and the socket stays open', async () => {
    const { socket } = await registerOnline(server);
    const value = fc.oneof(fc.jsonValue(), fc.uuid(), fc.constant('\0\ud800'));
    const typedFrame = fc.record({
      type: fc.constantFrom('area:watch', 'message:send', 'thread:read'),
      kind: fc.constant('text'),
      id: value,
      threadId: value,
      body: value,
      lat: value,
    });
    const frame = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.uint8Array(),
      fc.json(),
      fc.constant('['.repeat(50_000) + ']'.repeat(50_000)),
      typedFrame.map(fields => JSON.stringify(fields)),
    );

    await fc.assert(
      fc.asyncProperty(frame, async data => {
        socket.raw.send(data);
        expect([400, 404]).toContain((await socket.next('error')).status);
      }),
    );
  });

  test('an oversized frame closes the socket', async () => {
    const socket = await openSocket(server);
    socket.raw.send(' '.repeat(MAX_BODY_BYTES + 1));
    expect(await socket.closed).toBe(1009);
  });
});

describe('idle sockets', () => {
  afterEach(() => vi.useRealTimers());

  test('one that never speaks or stops answering is dropped, a quiet watcher is not', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const silent = await openSocket(server);
    const dead = await openSocket(server, undefined, { autoPong: false });
    const quiet = await openSocket(server);
    await Promise.all([dead.settle(), quiet.settle()]);

    for (const dropped of [silent, dead]) {
      const pinged = once(quiet.raw, 'ping');
      vi.advanceTimersByTime(HEARTBEAT_MS);
      await Promise.all([dropped.closed, pinged]);
      await quiet.settle();
    }
    expect(quiet.raw.readyState).toBe(quiet.raw.OPEN);
  });
});

describe('limits', () => {
  const FACTOR = 0.01;
  let strict;
  beforeAll(async () => {
    const env = { RATE_LIMIT_FACTOR: `${FACTOR}`, TRUST_PROXY: '1' };
    strict = await startTestServer({ env });
  });
  afterAll(() => strict.stop());

  const openFrom = address =>
    openSocket(strict, undefined, { headers: { 'x-forwarded-for': address } });

  test('too many frames close the socket', async () => {
    const socket = await openSocket(strict);
    for (let sent = 0; sent < FRAMES_PER_HEARTBEAT * FACTOR; sent++) {
      await socket.settle();
    }
    socket.send({ type: 'ping' });
    expect(await socket.closed).toBe(4429);
  });

  test('one address can hold only so many sockets at a time', async () => {
    const length = SOCKETS_PER_ADDRESS * FACTOR;
    const [first] = await Promise.all(
      Array.from({ length }, () => openFrom('192.0.2.1')),
    );

    await expect(openFrom('192.0.2.1')).rejects.toThrow('429');
    await openFrom('192.0.2.2');
    first.raw.close();
    await vi.waitFor(() => openFrom('192.0.2.1'), { timeout: 30_000 });
  });
});
