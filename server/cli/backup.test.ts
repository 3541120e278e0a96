import { photoUrlAt, PHOTO_SIZES } from '#domain/photo';
import {
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { openDatabase } from '../platform/database/open';
import { parseSettings } from '../platform/settings';
import { apiClient } from '../testing/client';
import {
  emptyDeployment,
  runCommand,
  serveCommand,
  temporaryFolder,
} from '../testing/command';
import { liveThroughMarketDay } from '../testing/market-day';
import { nearbySaleIds, postSale } from '../testing/sales';

const embedded = () => ({ PORT: '0', DATA_DIR: temporaryFolder() });

async function readRows(env, tables = undefined) {
  const db = await openDatabase(parseSettings(env));
  tables ??= await db('sqlite_schema')
    .where({ type: 'table' })
    .whereRaw("name not like 'migrations%' and name not like 'sqlite%'")
    .pluck('name');
  const rows = {};
  for (const table of tables) {
    rows[table] = (await db(table)).map(row => JSON.stringify(row)).sort();
  }
  await db.destroy();
  return rows;
}

function readEverySize(server, url) {
  const readSize = async size => {
    const response = await fetch(server.url + photoUrlAt(url, size));
    expect(response.status).toBe(200);
    return Buffer.from(await response.arrayBuffer());
  };
  return Promise.all(Object.keys(PHOTO_SIZES).map(readSize));
}

// On the PostgreSQL leg this is the move from one database to the other.
test('a backup made while serving restores every row and photo', async () => {
  const [source, target] = [embedded(), await emptyDeployment()];
  const file = join(temporaryFolder(), 'sales.backup');
  const original = await serveCommand(['serve'], source);
  const { seller, sale } = await liveThroughMarketDay(original);
  await expect
    .poll(async () => (await readRows(source)).broadcasts)
    .toEqual([]);

  expect(await runCommand(['backup', file], source)).toMatchObject({
    status: 0,
  });
  expect(await runCommand(['restore', file], target)).toMatchObject({
    status: 0,
  });

  // The running server's jobs move its counters on by themselves.
  const { counters, ...rows } = await readRows(source);
  expect(await readRows(target, Object.keys(rows))).toEqual(rows);
  expect((await readRows(target, ['counters'])).counters).toHaveLength(
    counters.length,
  );
  expect(statSync(file).mode.toString(8)).toMatch(/600$/);

  const restored = await serveCommand(['serve'], target);
  const [photo] = sale.photos;
  expect(await readEverySize(restored, photo)).toEqual(
    await readEverySize(original, photo),
  );
  expect(await nearbySaleIds(restored.guest)).toEqual([sale.id]);
  await postSale(apiClient(restored.url, seller.token));
  expect(await nearbySaleIds(restored.guest)).toHaveLength(2);

  expect(await runCommand(['restore', file], target)).toEqual({
    status: 1,
    output: expect.stringContaining('already holds data'),
  });
});

test('backup overwrites no file, and restore takes no damaged one', async () => {
  const source = embedded();
  const file = join(temporaryFolder(), 'sales.backup');
  const outputOf = async (command, env) =>
    (await runCommand([command, file], env)).output;

  expect(await outputOf('backup', source)).toMatch(/^There is no database/);
  await readRows(source);
  await outputOf('backup', source);
  const written = readFileSync(file);
  expect(await outputOf('backup', source)).toMatch(/already exists/);
  expect(readFileSync(file).equals(written)).toBe(true);

  truncateSync(file, written.length / 2);
  expect(await outputOf('restore', embedded())).toMatch(
    /^Cannot read .* as a backup/,
  );
  writeFileSync(file, 'A shopping list');
  expect(await outputOf('restore', embedded())).toMatch(/not a database/);
});

test('backup does not migrate the database of an older release', async () => {
  const source = embedded();
  const file = join(temporaryFolder(), 'sales.backup');
  const db = await openDatabase(parseSettings(source));
  await db('migrations').where({ name: '008-safety' }).delete();
  await db.schema.dropTable('reports').dropTable('blocks');

  const { status } = await runCommand(['backup', file], source);
  const isMigrated = await db.schema.hasTable('reports');
  await db.destroy();

  expect({ status, isMigrated }).toEqual({ status: 0, isMigrated: false });
});

test('a failing photo store is never passed over in silence', async () => {
  const [source, target] = [embedded(), await emptyDeployment()];
  const file = join(temporaryFolder(), 'sales.backup');
  const server = await serveCommand(['serve'], source);
  await postSale(await server.register());
  await runCommand(['backup', file], source);

  const obstacle = join(target.DATA_DIR, 'photos');
  writeFileSync(obstacle, '');
  expect((await runCommand(['restore', file], target)).output).toMatch(
    /^Cannot store the photos, so nothing was restored: .*\n$/,
  );
  rmSync(obstacle);
  expect((await runCommand(['restore', file], target)).status).toBe(0);

  rmSync(join(source.DATA_DIR, 'photos'), { recursive: true });
  expect(await runCommand(['backup', `${file}.2`], source)).toEqual({
    status: 1,
    output: expect.stringContaining('It lacks 1 of the photos in use'),
  });
});
