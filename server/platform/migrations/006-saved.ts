import type { Knex } from 'knex';
import { belongsTo, instant } from './columns';

export async function createSavedTables(db: Knex) {
  await db.schema.createTable('favorites', table => {
    belongsTo(table, 'userId', 'users');
    table.text('targetType').notNullable();
    table.uuid('targetId').notNullable().index();
    instant(table, 'createdAt').notNullable();
    table.primary(['userId', 'targetType', 'targetId']);
    table.index(['userId', 'targetType', 'createdAt', 'targetId']);
  });

  await db.schema.createTable('visits', table => {
    belongsTo(table, 'userId', 'users');
    belongsTo(table, 'saleId', 'sales').index();
    instant(table, 'visitedAt').notNullable();
    table.primary(['userId', 'saleId']);
  });

  await db.schema.createTable('follows', table => {
    belongsTo(table, 'followerId', 'users');
    belongsTo(table, 'sellerId', 'users');
    instant(table, 'createdAt').notNullable();
    table.primary(['followerId', 'sellerId']);
    table.index(['sellerId', 'followerId']);
    table.index(['followerId', 'createdAt', 'sellerId']);
  });
}
