import { afterAll, beforeAll, expect, test } from 'vitest';
import { postSale, readSale, uploadPhoto } from '../../testing/sales';
import { startTestServer } from '../../testing/server';
import { updateUser } from './users.store';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('a change leaves the other fields alone', async () => {
  const owner = await server.register();
  const body = {
    homeLat: 39.4,
    homeLng: -76.7,
    radiusKm: 25,
    notifyMessages: false,
  };
  await owner.call('changeMe', { body });
  await owner.call('changeMe', {
    body: { displayName: ' Ask  sample@example.com' },
  });
  expect(await owner.call('getMe')).toEqual({
    ...owner.user,
    ...body,
    displayName: 'Ask •••••',
  });
});

test('role, status, email and the date of joining cannot be set', async () => {
  const owner = await server.register();
  const body = {
    role: 'admin',
    status: 'suspended',
    email: 'other@example.com',
    createdAt: 0,
  };
  expect(await owner.call('changeMe', { body })).toEqual(owner.user);
});

test.each([
  ['homeLng', { homeLat: 39.4 }],
  ['homeLng', { homeLat: 39.4, homeLng: null }],
  ['radiusKm', { radiusKm: 51 }],
  ['avatarUrl', { avatarUrl: 'https://example.com/face.jpg' }],
])('%s is named when given %j', async (field, body) => {
  const owner = await server.register();
  const { fields } = await owner.refusal('changeMe', { body });
  expect(Object.keys(fields)).toEqual([field]);
});

test('an avatar must be your own upload, and is not served once removed', async () => {
  const [owner, other] = [await server.register(), await server.register()];
  const body = { avatarUrl: await uploadPhoto(owner) };
  expect((await other.refusal('changeMe', { body })).fields).toHaveProperty(
    'avatarUrl',
  );

  expect(await owner.call('changeMe', { body })).toMatchObject(body);
  expect((await fetch(server.url + body.avatarUrl)).status).toBe(200);
  await owner.call('changeMe', { body: { avatarUrl: null } });
  expect((await fetch(server.url + body.avatarUrl)).status).toBe(404);
});

test('others see neither the email nor the home point', async () => {
  const seller = await server.register();
  await seller.call('changeMe', {
    body: { homeLat: 12.3456, homeLng: 65.4321 },
  });
  const seen = JSON.stringify(
    await readSale(server.guest, await postSale(seller)),
  );
  expect(seen).not.toMatch(/example\.com|12\.3456|65\.4321/);
});

test('a suspended account cannot be changed, but can be deleted', async () => {
  const owner = await server.register();
  await updateUser(server.context.db, owner.id, { status: 'suspended' });
  const body = { displayName: 'Another name' };
  expect((await owner.request('changeMe', { body })).status).toBe(403);
  expect((await owner.request('deleteMe')).status).toBe(204);
});
