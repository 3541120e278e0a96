import type { Knex } from 'knex';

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
