import { HOUR_MS } from '#domain/units';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import { createLog } from '../../platform/log';
import { apiClient } from '../../testing/client';
import { openMailbox } from '../../testing/mailbox';
import { startTestServer, TEST_PASSWORD } from '../../testing/server';

const NEW_PASSWORD = 'three boxes of records';

let server, mailbox;
beforeAll(async () => {
  mailbox = await openMailbox();
  server = await startTestServer({ env: mailbox.env });
});
afterAll(async () => {
  await server.stop();
  await mailbox.close();
});

const signIn = ({ user }, password) =>
  server.guest.request('signIn', { body: { email: user.email, password } });

const askForLink = (email, { guest } = server) =>
  guest.request('requestPasswordReset', { body: { email } });

async function mailedToken({ user }) {
  await askForLink(user.email);
  return (await mailbox.next()).link.searchParams.get('token');
}

const reset = (token, password = NEW_PASSWORD) =>
  server.guest.request('resetPassword', { body: { token, password } });

const change = (currentPassword = TEST_PASSWORD) => ({
  body: { currentPassword, password: NEW_PASSWORD },
});

describe('changing a password', () => {
  test('needs the current one, and a slip signs nobody out', async () => {
    const owner = await server.register();
    expect(
      await owner.refusal('changePassword', change('a slip')),
    ).toMatchObject({
      status: 400,
      fields: { currentPassword: 'This is not your current password.' },
    });
    expect((await signIn(owner, TEST_PASSWORD)).status).toBe(200);
  });

  test('works once when two changes overlap', async () => {
    const owner = await server.register();
    const replies = await Promise.all([
      owner.request('changePassword', change()),
      owner.request('changePassword', change()),
    ]);
    expect(replies.map(reply => reply.status).sort()).toEqual([204, 400]);
  });

  test('ends the old password, other sessions and any reset link', async () => {
    const owner = await server.register();
    const other = await (await signIn(owner, TEST_PASSWORD)).json();
    const token = await mailedToken(owner);
    await owner.call('changePassword', change());

    expect((await owner.request('getMe')).status).toBe(200);
    expect(
      (await apiClient(server.url, other.token).request('getMe')).status,
    ).toBe(401);
    expect((await signIn(owner, TEST_PASSWORD)).status).toBe(401);
    expect((await signIn(owner, NEW_PASSWORD)).status).toBe(200);
    expect((await reset(token)).status).toBe(400);
  });
});

describe('a reset link', () => {
  test('comes from PUBLIC_URL, signs in and ends every earlier session', async () => {
    const owner = await server.register();
    await askForLink(owner.user.email.toUpperCase());
    const { from, to, link } = await mailbox.next();
    expect([from, to]).toEqual([
      'no-reply@sales.example.com',
      owner.user.email,
    ]);
    expect(link.origin + link.pathname).toBe(
      'https://sales.example.com/reset-password',
    );

    const { token } = await (
      await reset(link.searchParams.get('token'))
    ).json();
    expect((await apiClient(server.url, token).call('getMe')).id).toBe(
      owner.id,
    );
    expect((await owner.request('getMe')).status).toBe(401);
    expect((await signIn(owner, NEW_PASSWORD)).status).toBe(200);
  });

  test('works once, and is not spent on a refused password', async () => {
    const token = await mailedToken(await server.register());
    expect((await reset(token, 'password1')).status).toBe(400);
    const replies = await Promise.all([reset(token), reset(token)]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 400]);
  });

  test('dies when it is replaced, and after an hour', async () => {
    const owner = await server.register();
    const [first, second] = [
      await mailedToken(owner),
      await mailedToken(owner),
    ];
    expect((await reset(first)).status).toBe(400);
    server.clock.advance(HOUR_MS);
    expect((await reset(second)).status).toBe(400);
  });
});

describe('asking for a link', () => {
  test('gets the same answers, and the same limit, for an unknown email', async () => {
    const strict = await startTestServer({
      env: { ...mailbox.env, RATE_LIMIT_FACTOR: '0.2' },
    });
    const { user } = await strict.register();
    for (const email of [user.email, 'nobody@example.com']) {
      expect((await askForLink(email, strict)).status).toBe(204);
      expect((await askForLink(email, strict)).status).toBe(429);
    }
    await strict.stop();
    expect(mailbox.unread.splice(0).map(mail => mail.to)).toEqual([user.email]);
  });

  test('logs a mail server that refuses, without the email', async () => {
    const refusing = await openMailbox({
      onRcptTo: ({ address }, _session, refuse) => refuse(new Error(address)),
    });
    onTestFinished(() => refusing.close());
    const lines = [];
    const log = createLog('error', { write: line => lines.push(line) });
    const cutOff = await startTestServer({ env: refusing.env, log });
    const { user } = await cutOff.register();
    expect((await askForLink(user.email, cutOff)).status).toBe(204);
    await cutOff.stop();
    expect(lines).toEqual([expect.stringContaining('A mail was not sent')]);
    expect(lines[0]).not.toContain(user.email);
  });

  test('is refused by a server that sends no mail', async () => {
    const plain = await startTestServer();
    onTestFinished(() => plain.stop());
    expect((await askForLink('anyone@example.com', plain)).status).toBe(400);
  });
});
