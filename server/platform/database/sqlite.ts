import type { Database, Statement } from 'better-sqlite3';
import type { Knex } from 'knex';
import BetterSqliteClient from 'knex/lib/dialects/better-sqlite3/index.js';
import { LRUCache } from 'lru-cache';

const MAX_CACHED_STATEMENTS = 500;

type Row = Record<string, unknown>;

interface Prepared {
  statement: Statement<unknown[], Row>;
  decode: (row: Row) => Row;
}

interface Connection extends Database {
  statements: LRUCache<string, Prepared>;
}

interface Query {
  sql: string;
  bindings?: unknown[];
}

/** Gives boolean and JSON columns the types that they have on PostgreSQL. */
function decoderFor(statement: Statement): Prepared['decode'] {
  const columns = statement.reader ? statement.columns() : [];
  const encoded = columns.filter(
    ({ type }) => type === 'boolean' || type === 'json',
  );
  return row => {
    for (const { name, type } of encoded) {
      const value = row[name];
      if (value !== null) {
        row[name] = type === 'json' ? JSON.parse(String(value)) : value === 1;
      }
    }
    return row;
  };
}

function prepare(connection: Database, sql: string): Prepared {
  // A deferred transaction fails, in place of waiting, when a command such as
  // `admin grant` writes between its first read and its first write.
  const text = sql === 'BEGIN;' ? 'BEGIN IMMEDIATE;' : sql;
  const statement = connection.prepare<unknown[], Row>(text);
  return { statement, decode: decoderFor(statement) };
}

class CachingSqliteClient extends BetterSqliteClient {
  async _query(connection: Connection, query: Query) {
    const { statement, decode } = connection.statements.memo(query.sql);
    const bindings = this._formatBindings(query.bindings);
    if (statement.reader) {
      return { ...query, response: statement.all(bindings).map(decode) };
    }
    const response = statement.run(bindings);
    const { changes, lastInsertRowid: lastID } = response;
    return { ...query, response, context: { changes, lastID } };
  }
}

function setUp(connection: Connection, done: () => void) {
  connection.pragma('busy_timeout = 15000');
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.statements = new LRUCache({
    max: MAX_CACHED_STATEMENTS,
    memoMethod: sql => prepare(connection, sql),
  });
  done();
}

export function sqliteConfig(filename: string): Knex.Config {
  return {
    client: CachingSqliteClient,
    connection: { filename },
    useNullAsDefault: true,
    pool: { min: 1, max: 1, afterCreate: setUp },
  };
}
