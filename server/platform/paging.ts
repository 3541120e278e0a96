import type { Page, PageQuery } from '#domain/api/parameters';
import { idSchema } from '#domain/fields';
import type { Knex } from 'knex';
import * as z from 'zod';
import { invalid } from './errors';

/** Where a page stopped: the whole number that it sorts by, then the id. */
export type Position = [key: number, id: string];

const positionSchema = z.tuple([z.coerce.number().int(), idSchema]);

export function decodeCursor(cursor: string): Position {
  const parts = Buffer.from(cursor, 'base64url').toString().split(' ');
  const position = positionSchema.safeParse(parts);
  if (!position.success) {
    throw invalid({ cursor: 'Expected the `next` of an earlier page.' });
  }
  return position.data;
}

const encodeCursor = (position: Position) =>
  Buffer.from(position.join(' ')).toString('base64url');

/** Cuts a page from rows that run past `limit` if there are more. */
export function cutPage<Row>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => Position,
): Page<Row> {
  const results = rows.slice(0, limit);
  const last = results.at(-1);
  const hasMore = last !== undefined && rows.length > limit;
  return { results, next: hasMore ? encodeCursor(positionOf(last)) : null };
}

interface Order<Row> {
  columns: [key: string, id: string];
  positionOf: (row: Row) => Position;
}

/** One page of a query, highest key first. An index should end in `columns`. */
export async function newestFirst<Row>(
  query: Knex.QueryBuilder,
  { cursor, limit }: PageQuery,
  { columns, positionOf }: Order<Row>,
): Promise<Page<Row>> {
  if (cursor) {
    query.whereRaw('(??, ??) < (cast(? as bigint), ?)', [
      ...columns,
      ...decodeCursor(cursor),
    ]);
  }
  const order = columns.map(column => ({ column, order: 'desc' as const }));
  const rows: Row[] = await query.orderBy(order).limit(limit + 1);
  return cutPage(rows, limit, positionOf);
}
