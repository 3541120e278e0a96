import type { Knex } from 'knex';

interface Statement {
  sql: string;
  /** PostgreSQL keeps the plan of a statement that has one. */
  name?: string;
}

/** Runs finished SQL, without the cost of Knex's builder and runner. */
export async function runSelect<Row>(
  { client }: Knex,
  { sql, name }: Statement,
  bindings: Knex.Value[],
): Promise<Row[]> {
  const query = { sql, bindings, method: 'select', options: { name } };
  const connection = await client.acquireConnection();
  try {
    return client.processResponse(await client.query(connection, query));
  } finally {
    await client.releaseConnection(connection);
  }
}

/**
 * A select for a path that most requests take. Knex builds its SQL once and the
 * database plans it once. Each use of `slot` takes the next value of a call.
 */
export function hotQuery<Row>(
  name: string,
  build: (db: Knex, slot: Knex.Raw) => Knex.QueryBuilder,
) {
  const sqlByDialect: Record<string, string> = {};

  return (db: Knex, ...bindings: Knex.Value[]) => {
    const buildSql = () => build(db, db.raw('?')).toSQL().sql;
    const sql = (sqlByDialect[db.client.dialect] ??= buildSql());
    return runSelect<Row>(db, { sql, name }, bindings);
  };
}
