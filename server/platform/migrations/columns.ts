import type { Knex } from 'knex';

/** A reference to the row of `parent` that this row goes with. */
export function belongsTo(
  table: Knex.TableBuilder,
  column: string,
  parent: string,
) {
  const builder = table.uuid(column).notNullable();
  table.foreign(column).references('id').inTable(parent).onDelete('CASCADE');
  return builder;
}

/** Milliseconds since the epoch, which compare alike on both databases. */
export const instant = (table: Knex.TableBuilder, column: string) =>
  table.bigInteger(column);
