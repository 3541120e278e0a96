import { contract } from '#domain/api/contract';
import { MAX_BODY_BYTES } from '#domain/limits';
import { once } from 'node:events';
import { request } from 'node:http';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../testing/client';
import { HOME } from '../testing/sales';
import { startTestServer } from '../testing/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function errorOf(path, options) {
  const response = await fetch(server.url + path, options);
  return { status: response.status, ...(await response.json()).error };
}

test('OpenAPI describes every call of the contract', async () => {
  const { paths } = JSON.parse(await server.guest.call('getOpenApi'));
  const operations = Object.values(paths).flatMap(Object.values);

  expect(operations.map(call => call.operationId).sort()).toEqual(
    Object.keys(contract).sort(),
  );
  expect(paths['/sales'].get.parameters).toContainEqual(
    expect.objectContaining({
      name: 'lat',
      required: true,
      schema: expect.objectContaining({ type: 'number' }),
    }),
  );
});

test.each([
  ['broken JSON', '{"email":', 400],
  ['a list', '[]', 400],
  ['deep nesting', '['.repeat(50_000) + ']'.repeat(50_000), 400],
  [
    'too many bytes',
    JSON.stringify({ email: 'a'.repeat(MAX_BODY_BYTES) }),
    413,
  ],
])('a body of %s is refused', async (_, body, status) => {
  expect(
    await errorOf('/auth/register', { method: 'POST', body }),
  ).toMatchObject({ status });
});

test.each([
  ['lat', { lat: '' }],
  ['radius', { radius: 51 }],
  ['limit', { limit: 101 }],
  ['cursor', { cursor: 'forged' }],
  ['category.1', { category: 'tools,boats' }],
])('a bad %s is named', async (field, query) => {
  const { fields } = await server.guest.refusal('listSales', {
    query: { ...HOME, ...query },
  });
  expect(Object.keys(fields)).toEqual([field]);
});

test('a blank parameter counts as left out', async () => {
  const query = { ...HOME, radius: '', date: '', onlyNew: '', limit: '' };

  expect(await server.guest.call('listSales', { query })).toEqual({
    results: [],
    next: null,
  });
});

test('unknown and malformed paths get the usual error', async () => {
  expect(await errorOf('/nothing')).toMatchObject({
    status: 404,
    code: 'not_found',
  });
  expect(await errorOf('/sales/%E0%A4')).toMatchObject({
    status: 400,
    code: 'invalid',
  });
});

test.each([
  ['GET', '/sales/abc'],
  ['DELETE', '/sales/abc'],
  ['GET', '/sales/abc/calendar.ics'],
  ['GET', '/items/abc'],
  ['GET', '/sellers/abc'],
  ['GET', '/threads/abc/messages'],
])('%s %s, a link cut short, is no longer available', async (method, path) => {
  const { token } = await server.register();
  const headers = { authorization: `Bearer ${token}` };

  expect(await errorOf(path, { method, headers })).toEqual({
    status: 404,
    code: 'not_found',
    message: 'This is no longer available.',
  });
});

test('a dead token is refused even where guests are welcome', async () => {
  const refusal = await apiClient(server.url, 'revoked').refusal('listSales', {
    query: HOME,
  });
  expect(refusal.status).toBe(401);
});

test('a browser gets the app, allowed to reach no other host', async () => {
  const response = await fetch(`${server.url}/saved`, {
    headers: { accept: 'text/html' },
  });

  expect(await response.text()).toContain('id="root"');
  expect(response.headers.get('content-security-policy')).toContain(
    "default-src 'self';",
  );
  expect(response.headers.get('content-security-policy')).not.toContain('http');
});

test.each(['/map', '/item/1', '/seller/1'])(
  'a link to %s is alive to a client that is no browser',
  async path => {
    const response = await fetch(server.url + path);

    expect(response.status).toBe(200);
    expect(await response.text()).toContain('id="root"');
  },
);

test('a flood is refused, whatever address it claims to come from', async () => {
  const strict = await startTestServer({
    env: { RATE_LIMIT_FACTOR: '0.0002' },
  });
  onTestFinished(strict.stop);
  const responses = [];
  for (const last of [1, 2, 3, 4]) {
    const headers = { 'x-forwarded-for': `192.0.2.${last}` };
    responses.push(await strict.guest.request('checkHealth', { headers }));
  }

  expect(responses.map(response => response.status)).toEqual([
    204, 204, 204, 429,
  ]);
  expect(Number(responses[3].headers.get('retry-after'))).toBeGreaterThan(0);
});

test('a page of another site can link here, but not write', async () => {
  const headers = { 'sec-fetch-site': 'cross-site' };
  const read = await server.guest.request('checkHealth', { headers });
  const write = await errorOf('/auth/register', { method: 'POST', headers });
  expect([read.status, write.status]).toEqual([204, 403]);
});

test('uploads that stall hold only so much, and only until they are cut', async () => {
  const strict = await startTestServer({ env: { RATE_LIMIT_FACTOR: '0.05' } });
  onTestFinished(strict.stop);
  const { token } = await strict.register();
  const url = `${strict.url}/media`;
  const headers = { authorization: `Bearer ${token}` };
  async function statusOfAnother() {
    const body = 'not a photo';
    return (await fetch(url, { method: 'POST', headers, body })).status;
  }

  const stalled = request(url, {
    method: 'POST',
    headers: {
      ...headers,
      'content-type': 'multipart/form-data; boundary=x',
      expect: '100-continue',
    },
  }).on('error', () => {});
  await once(stalled, 'continue');
  expect(await statusOfAnother()).toBe(429);

  stalled.destroy();
  await expect.poll(statusOfAnother).toBe(400);
});
