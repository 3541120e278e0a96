import { OAuth2Client } from 'google-auth-library';
import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { openMailbox } from '../../testing/mailbox';
import { startTestServer } from '../../testing/server';

const makeKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });
const googleKeys = makeKeys();
const nowS = Math.floor(Date.now() / 1000);

// Only the download of the keys is replaced. The checks are the library's own.
const downloadKeys = vi
  .spyOn(OAuth2Client.prototype, 'getFederatedSignonCertsAsync')
  .mockResolvedValue({
    certs: {
      local: googleKeys.publicKey.export({ type: 'spki', format: 'pem' }),
    },
  });

function idToken(claims = {}, { privateKey } = googleKeys) {
  const payload = {
    iss: 'https://accounts.google.com',
    aud: 'phone-client',
    iat: nowS,
    exp: nowS + 3600,
    sub: randomUUID(),
    email: `${randomUUID()}@example.com`,
    email_verified: true,
    given_name: 'Sample',
    ...claims,
  };
  const signed = [{ alg: 'RS256', kid: 'local' }, payload]
    .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = sign('sha256', Buffer.from(signed), privateKey);
  return { body: { idToken: `${signed}.${signature.toString('base64url')}` } };
}

let server, mailbox;
beforeAll(async () => {
  mailbox = await openMailbox();
  server = await startTestServer({
    env: { ...mailbox.env, GOOGLE_CLIENT_IDS: 'web-client, phone-client' },
  });
});
afterAll(async () => {
  await server.stop();
  await mailbox.close();
});

const signIn = claims => server.guest.call('signInWithGoogle', idToken(claims));

test('the account follows the subject, even when the email changes', async () => {
  const first = await signIn({ sub: '1001' });
  expect(first.user).toMatchObject({
    displayName: 'Sample',
    hasPassword: false,
  });
  const later = await signIn({ sub: '1001', email: 'moved@example.com' });
  expect(later.user.id).toBe(first.user.id);
});

test('a missing name is filled in', async () => {
  const { user } = await signIn({ given_name: undefined });
  expect(user.displayName).toBe('Neighbor');
});

test.each([
  ['signed with another key', idToken({}, makeKeys())],
  ['from another issuer', idToken({ iss: 'https://example.com' })],
  ['for another app', idToken({ aud: 'another-client' })],
  ['that has expired', idToken({ iat: nowS - 7200, exp: nowS - 3600 })],
  ['with an unverified email', idToken({ email_verified: false })],
  ['that is no token', { body: { idToken: 'not.a.token' } }],
])('a token %s is refused, and not quoted', async (_, input) => {
  expect(await server.guest.refusal('signInWithGoogle', input)).toEqual({
    status: 401,
    code: 'wrong_credentials',
    message: 'Google did not confirm who you are. Try again.',
  });
});

test("when Google's keys cannot be fetched it says so, and a retry works", async () => {
  const token = idToken();
  downloadKeys.mockRejectedValueOnce(new Error('Timed out'));

  expect(await server.guest.refusal('signInWithGoogle', token)).toEqual({
    status: 503,
    code: 'unavailable',
    message: 'Google could not be reached. Try again in a moment.',
  });
  expect(await server.guest.call('signInWithGoogle', token)).toHaveProperty(
    'token',
  );
});

test('it never opens a password account with the same email', async () => {
  const { email } = (await server.register()).user;
  const refusal = await server.guest.refusal(
    'signInWithGoogle',
    idToken({ email }),
  );
  expect(refusal.status).toBe(409);
});

test('a Google account is mailed advice in place of a reset link', async () => {
  const { email } = (await signIn({})).user;
  await server.guest.call('requestPasswordReset', { body: { email } });
  const mail = await mailbox.next();
  expect(mail.text).toContain('Continue with Google');
  expect(mail.link).toBeUndefined();
});

test('with no client id, even a good token is refused', async () => {
  const plain = await startTestServer();
  onTestFinished(() => plain.stop());
  const refusal = await plain.guest.refusal('signInWithGoogle', idToken());
  expect(refusal.code).toBe('unavailable');
});
