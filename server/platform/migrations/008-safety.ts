import type { Knex } from 'knex';
import { belongsTo, instant } from './columns';

export async function createSafetyTables(db: Knex) {
  await db.schema.createTable('blocks', table => {
    belongsTo(table, 'blockerId', 'users');
    belongsTo(table, 'blockedId', 'users').index();
    instant(table, 'createdAt').notNullable();
    table.primary(['blockerId', 'blockedId']);
  });
}
