import DataLoader from 'dataloader';
import { once, range } from 'es-toolkit';
import type { Knex } from 'knex';

const KEYS_PER_LOOKUP = 16;

/**
 * A select for a path that most requests take. Knex builds its SQL once and the
 * database plans it once. Each use of `slot` takes the next value of a call.
 */
export function hotQuery<Row>(
  name: string,
  build: (db: Knex, slot: Knex.Raw) => Knex.QueryBuilder,
) {
  const sqlByDialect: Record<string, string> = {};

  return async (db: Knex, ...bindings: Knex.Value[]): Promise<Row[]> => {
    const { client } = db;
    sqlByDialect[client.dialect] ??= build(db, db.raw('?')).toSQL().sql;
    const sql = sqlByDialect[client.dialect];
    const query = { sql, bindings, method: 'select', options: { name } };

    const connection = await client.acquireConnection();
    try {
      return client.processResponse(await client.query(connection, query));
    } finally {
      await client.releaseConnection(connection);
    }
  };
}

/** A hot query from an ordinary one that varies only in some ids. */
export function hotQueryByIds<Row>(
  name: string,
  build: (db: Knex, ...ids: string[]) => Knex.QueryBuilder,
) {
  const standIns = range(build.length - 1).map(position => `id ${position}`);
  const select = hotQuery<Row>(name, db => build(db, ...standIns));
  const bindingsOn = once(
    (db: Knex) => build(db, ...standIns).toSQL().bindings,
  );

  return (db: Knex, ...ids: string[]) => {
    const fillIn = (value: Knex.Value) =>
      ids[standIns.indexOf(String(value))] ?? value;
    return select(db, ...bindingsOn(db).map(fillIn));
  };
}

/**
 * A hot query for one row by its key. Callers that arrive together share a query
 * that starts after they all asked, and nothing is kept, so no answer is stale.
 */
export function hotLookup<Row>(
  name: string,
  keyColumn: keyof Row & string,
  build: (db: Knex) => Knex.QueryBuilder,
) {
  const positions = range(KEYS_PER_LOOKUP);
  const select = hotQuery<Row>(name, (db, slot) =>
    build(db).whereIn(
      keyColumn,
      positions.map(() => slot),
    ),
  );
  const loaders = new WeakMap<Knex, DataLoader<string, Row | undefined>>();

  async function lookUp(db: Knex, keys: readonly string[]) {
    const rows = await select(db, ...positions.map(at => keys[at] ?? null));
    return keys.map(key => rows.find(row => row[keyColumn] === key));
  }

  function addLoader(db: Knex) {
    const loader = new DataLoader(
      (keys: readonly string[]) => lookUp(db, keys),
      {
        cache: false,
        maxBatchSize: KEYS_PER_LOOKUP,
        batchScheduleFn: setImmediate,
      },
    );
    loaders.set(db, loader);
    return loader;
  }

  return (db: Knex, key: string) =>
    (loaders.get(db) ?? addLoader(db)).load(key);
}
