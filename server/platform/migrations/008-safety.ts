import type { Knex } from 'knex';
import { belongsTo, instant } from './columns';

export async function createSafetyTables(db: Knex) {
  await db.schema.createTable('blocks', table => {
    belongsTo(table, 'blockerId', 'users');
    belongsTo(table, 'blockedId', 'users').index();
    instant(table, 'createdAt').notNullable();
    table.primary(['blockerId', 'blockedId']);
  });

  // No references: deleting an account must not empty the moderators' queue.
  await db.schema.createTable('reports', table => {
    table.uuid('id').primary();
    table.uuid('reporterId').notNullable();
    table.uuid('ownerId').notNullable();
    table.text('targetType').notNullable();
    table.uuid('targetId').notNullable();
    table.text('reason').notNullable();
    table.text('note').notNullable();
    table.text('reportedText').notNullable();
    table.json('reportedPhotos').notNullable();
    table.text('status').notNullable();
    table.boolean('causedHold').notNullable();
    table.bigInteger('rank').notNullable();
    instant(table, 'createdAt').notNullable();
    table.index(['targetId', 'targetType', 'status']);
    table.index(['status', 'rank', 'id']);
  });
}
