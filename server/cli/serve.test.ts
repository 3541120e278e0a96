import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { findFreePort } from '../../scripts/postgres.js';
import { openDatabase } from '../platform/database/open';
import { version } from '../platform/package-files';
import { parseSettings } from '../platform/settings';
import {
  emptyDeployment,
  runCommand,
  serveCommand,
  temporaryFolder,
} from '../testing/command';
import { HOME } from '../testing/sales';
import { TEST_PASSWORD } from '../testing/server';

async function expectOneLine(env, line) {
  const { status, output } = await runCommand(['serve'], env);
  expect(status).toBe(1);
  expect(output.trimEnd().split('\n')).toEqual([expect.stringMatching(line)]);
}

test('--version and --help need no database', async () => {
  expect(await runCommand(['--version'])).toEqual({
    status: 0,
    output: `${version}\n`,
  });
  expect((await runCommand(['--help'])).output).toMatch(
    /serve.*demo.*region.*admin.*backup.*restore/s,
  );
});

test('a new server is empty, reads .env and says how to make a moderator', async () => {
  const cwd = temporaryFolder();
  writeFileSync(join(cwd, '.env'), '\uFEFFCURRENCY = "cad"\r\n');
  const server = await serveCommand(['serve'], await emptyDeployment(), {
    cwd,
  });

  expect((await server.guest.call('getConfig')).currency).toBe('CAD');
  expect(
    (await server.guest.call('listSales', { query: HOME })).results,
  ).toEqual([]);
  expect((await server.stop()).output).toContain('yard-sale admin grant EMAIL');
});

test('processes that start together migrate once', async () => {
  const env = await emptyDeployment();
  const servers = await Promise.all(
    [1, 2, 3].map(() => serveCommand(['serve'], env)),
  );

  for (const server of servers) {
    expect((await server.register()).user.role).toBe('user');
  }
});

test('on SIGTERM a request in flight is answered, then the process ends', async () => {
  const server = await serveCommand(['serve'], await emptyDeployment());
  const registering = request(`${server.url}/auth/register`, {
    method: 'POST',
    headers: { expect: '100-continue' },
  });
  await once(registering, 'continue');

  const stopping = server.stop();
  await expect
    .poll(() => fetch(server.url).catch(() => 'refused'))
    .toBe('refused');
  registering.end(
    JSON.stringify({
      email: 'late@example.com',
      password: TEST_PASSWORD,
      displayName: 'Late',
    }),
  );

  const [response] = await once(registering, 'response');
  expect(response.resume().statusCode).toBe(200);
  expect((await stopping).status).toBe(0);
});

test('a taken port gets one line', async () => {
  const env = await emptyDeployment();
  const { port } = new URL((await serveCommand(['serve'], env)).url);

  await expectOneLine({ ...env, PORT: port }, /^Port \d+ is already in use/);
});

test.each([
  ['a bad setting', { PORT: 'eighty' }, /^Bad setting PORT/],
  [
    'an unwritable data folder',
    { DATA_DIR: join(import.meta.filename, 'data') },
    /^Cannot write to DATA_DIR/,
  ],
])('%s gets one line', (_, env, line) => expectOneLine(env, line));

test('an unreachable database gets one line, without its password', async () => {
  const port = await findFreePort();
  const env = {
    DATABASE_URL: `postgres://user:secret@127.0.0.1:${port}/sales`,
  };

  await expectOneLine(
    env,
    /^Cannot open the database at DATABASE_URL: connect ECONNREFUSED [\d.:]+$/,
  );
});

test('a database from a newer release gets one line', async () => {
  const env = await emptyDeployment();
  const db = await openDatabase(parseSettings(env));
  await db('migrations').insert({ name: '999-future' });
  await db.destroy();

  await expectOneLine(env, /from a newer release/);
});
