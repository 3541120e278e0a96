import { zipObject } from 'es-toolkit';
import { onPostgres } from './database';

/** All that a test server's database holds, by the name of each table. */
export async function readEveryTable({ context: { db } }) {
  const names = await (onPostgres
    ? db('pg_tables').where({ schemaname: 'public' }).pluck('tablename')
    : db('sqlite_schema').where({ type: 'table' }).pluck('name'));
  return zipObject(names, await Promise.all(names.map(name => db(name))));
}
