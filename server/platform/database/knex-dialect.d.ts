/** The part of Knex's SQLite dialect that ours extends. */
declare module 'knex/lib/dialects/better-sqlite3/index.js' {
  import knex from 'knex';

  export default class BetterSqliteClient extends knex.Client {
    _formatBindings(bindings?: unknown[]): unknown[];
  }
}
