import { SESSION_LIFETIME_MS } from '#domain/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '#domain/units';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import { apiClient } from '../../testing/client';
import { startTestServer, TEST_PASSWORD } from '../../testing/server';
import { openSocket } from '../../testing/socket';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const newcomer = fields => ({
  body: {
    email: 'newcomer@example.com',
    password: TEST_PASSWORD,
    displayName: 'Sample shopper',
    ...fields,
  },
});

const credentials = (email, password = TEST_PASSWORD) => ({
  body: { email, password },
});

describe('registering', () => {
  test('gives an ordinary account with notifications on, whatever is asked for', async () => {
    const { token, user } = await server.guest.call(
      'register',
      newcomer({ email: 'first@example.com', role: 'admin' }),
    );
    expect(user).toMatchObject({
      role: 'user',
      status: 'active',
      radiusKm: 10,
      pushEnabled: true,
      notifyMessages: true,
      hasPassword: true,
      postsHidden: false,
    });
    expect(await apiClient(server.url, token).call('getMe')).toEqual(user);
  });

  test.each([
    ['email', 'not an email'],
    ['password', 'short'],
    ['password', 'Password123'],
    ['password', '00000000'],
    ['password', '123123123'],
    ['password', '987654321'],
    ['password', 'Abcdefgh'],
    ['password', 'Yardsale1'],
    ['password', 'x'.repeat(129)],
    ['displayName', ' A '],
  ])('names the field when the %s is %j', async (field, value) => {
    const refusal = await server.guest.refusal(
      'register',
      newcomer({ [field]: value }),
    );
    expect(refusal.status).toBe(400);
    expect(Object.keys(refusal.fields)).toEqual([field]);
  });

  test('twice at once with one email makes one account', async () => {
    const replies = await Promise.all(
      ['twice@example.com', ' Twice@Example.com'].map(email =>
        server.guest.request('register', newcomer({ email })),
      ),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
  });

  test('masks a phone number in the name', async () => {
    const { user } = await server.register('Call 410-555-0134');
    expect(user.displayName).toBe('Call •••••');
  });

  test('stores neither the password nor the token', async () => {
    const { id, token } = await server.register();
    const { db } = server.context;
    const user = await db('users').where({ id }).first();
    const sessions = await db('sessions').where({ userId: id });
    expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    expect(sessions).toHaveLength(1);
    expect(JSON.stringify(sessions)).not.toContain(token);
  });
});

describe('signing in', () => {
  test('takes the email in any case, and accents however they are composed', async () => {
    const password = 'crème brûlée for two';
    const { user } = await server.guest.call(
      'register',
      newcomer({ email: 'accents@example.com', password }),
    );
    const typed = credentials(
      ' ACCENTS@example.com ',
      password.normalize('NFD'),
    );
    expect((await server.guest.call('signIn', typed)).user).toEqual(user);
  });

  test('answers a wrong password and an unknown email alike', async () => {
    const { user } = await server.register();
    const wrong = await server.guest.refusal(
      'signIn',
      credentials(user.email, `${TEST_PASSWORD} `),
    );
    expect(wrong.status).toBe(401);
    expect(
      await server.guest.refusal('signIn', credentials('nobody@example.com')),
    ).toEqual(wrong);
  });
});

describe('a session', () => {
  test('ends with its socket at sign-out, and spares other devices', async () => {
    const phone = await server.register();
    const { token } = await server.guest.call(
      'signIn',
      credentials(phone.user.email),
    );
    const socket = await openSocket(server, phone);
    await phone.call('signOut');
    expect(await socket.closed).toBe(4401);
    expect((await phone.refusal('getMe')).status).toBe(401);
    expect((await apiClient(server.url, token).call('getMe')).id).toBe(
      phone.id,
    );
  });

  test('lasts while it is used, and lapses when it is not', async () => {
    const [regular, absent] = [
      await server.register(),
      await server.register(),
    ];
    server.clock.advance(SESSION_LIFETIME_MS - DAY_MS);
    await regular.call('getMe');
    server.clock.advance(2 * DAY_MS);
    expect((await absent.refusal('getMe')).status).toBe(401);
    await server.runJobs();
    expect(await server.context.db('sessions').pluck('userId')).toEqual([
      regular.id,
    ]);
    expect((await regular.call('getMe')).id).toBe(regular.id);
  });
});

describe('throttles', () => {
  async function startStrictServer(RATE_LIMIT_FACTOR = '1') {
    const strict = await startTestServer({
      env: { RATE_LIMIT_FACTOR, TRUST_PROXY: '1' },
    });
    onTestFinished(() => strict.stop());
    return strict;
  }

  async function tryFrom(address, { guest }, email, password = TEST_PASSWORD) {
    const headers = { 'x-forwarded-for': `192.0.2.${address}` };
    const reply = await guest.request('signIn', {
      ...credentials(email, password),
      headers,
    });
    return reply.status;
  }

  const countOf = async (status, count, attempt) =>
    (
      await Promise.all(Array.from({ length: count }, (_, n) => attempt(n)))
    ).filter(answered => answered === status).length;

  test('stop a guesser after ten tries, in every process, but not the owner', async () => {
    const strict = await startStrictServer();
    const sibling = await strict.startSibling();
    onTestFinished(() => sibling.stop());
    const { email } = (await strict.register()).user;

    expect(
      await countOf(401, 30, () => tryFrom(1, strict, email, 'guess')),
    ).toBe(10);
    expect(await tryFrom(1, sibling, email)).toBe(429);
    expect(await tryFrom(2, sibling, email)).toBe(200);
    strict.clock.advance(15 * MINUTE_MS);
    expect(await tryFrom(1, strict, email)).toBe(200);
  });

  test('limit guesses at one email from many addresses', async () => {
    const strict = await startStrictServer();
    expect(
      await countOf(429, 30, n => tryFrom(n, strict, 'nobody@example.com')),
    ).toBe(5);
  });

  test('do not count right passwords', async () => {
    const strict = await startStrictServer('0.1');
    const { email } = (await strict.register()).user;
    expect(await tryFrom(1, strict, email)).toBe(200);
    expect(await tryFrom(1, strict, email)).toBe(200);
  });

  test('limit new accounts from one address for an hour', async () => {
    const strict = await startStrictServer('0.005');
    await strict.register();
    expect((await strict.guest.refusal('register', newcomer({}))).status).toBe(
      429,
    );
    strict.clock.advance(HOUR_MS);
    expect((await strict.guest.request('register', newcomer({}))).status).toBe(
      200,
    );
  });
});
