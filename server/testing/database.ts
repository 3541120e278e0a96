import { randomBytes } from 'node:crypto';
import pg from 'pg';

const serverUrl = process.env.TEST_POSTGRES_URL;

export const onPostgres = Boolean(serverUrl);

async function administer(sql) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(sql);
  await client.end();
}

/** An empty PostgreSQL database on that leg of the tests; no URL on SQLite's. */
export async function createTestDatabase() {
  if (!serverUrl) {
    return { url: undefined, drop: async () => {} };
  }
  const name = `test_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name} template template0`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
