import type { Knex } from 'knex';
import { instant } from './columns';

export async function createPlatformTables(db: Knex) {
  await db.schema.createTable('counters', table => {
    table.text('name').primary();
    table.bigInteger('value').notNullable();
  });

  await db.schema.createTable('quotas', table => {
    table.text('key').primary();
    table.integer('used').notNullable();
    instant(table, 'resetsAt').notNullable().index();
  });
}
