import type { Knex } from 'knex';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 5000;
/** The system's own two hours would leave a silently cut connection deaf. */
const KEEP_ALIVE_AFTER_MS = 10_000;

// Times and counts are bigints, and far below what a number holds exactly.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function postgresConnection(connectionString: string) {
  return {
    connectionString,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_AFTER_MS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  };
}

export function postgresConfig(url: string): Knex.Config {
  return {
    client: 'pg',
    connection: postgresConnection(url),
    pool: { min: 0, max: 10 },
  };
}
