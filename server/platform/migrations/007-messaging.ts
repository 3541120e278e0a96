import type { Knex } from 'knex';
import { belongsTo, instant } from './columns';

function addNewsColumns(table: Knex.TableBuilder) {
  table.uuid('id').primary();
  table.text('type').notNullable();
  belongsTo(table, 'actorId', 'users');
  table.text('refType').notNullable();
  table.uuid('refId').notNullable();
  instant(table, 'createdAt').notNullable().index();
}

export async function createMessagingTables(db: Knex) {
  // No references: a thread outlives its subject and either one of its people.
  await db.schema.createTable('threads', table => {
    table.uuid('id').primary();
    table.uuid('buyerId').notNullable();
    table.uuid('sellerId').notNullable().index();
    table.text('subjectType').notNullable();
    table.uuid('subjectId').notNullable();
    table.integer('buyerUnread').notNullable();
    table.integer('sellerUnread').notNullable();
    table.uuid('lastMessageId');
    instant(table, 'lastMessageAt').notNullable();
    table.unique(['buyerId', 'sellerId', 'subjectType', 'subjectId']);
  });

  await db.schema.createTable('messages', table => {
    table.uuid('id').primary();
    belongsTo(table, 'threadId', 'threads');
    table.uuid('senderId').notNullable();
    table.text('kind').notNullable();
    table.text('body').notNullable();
    table.text('photoUrl');
    table.uuid('saleId');
    table.boolean('masked').notNullable();
    table.text('moderation');
    instant(table, 'createdAt').notNullable();
    table.index(['threadId', 'createdAt', 'id']);
  });

  await db.schema.createTable('notifications', table => {
    addNewsColumns(table);
    belongsTo(table, 'userId', 'users');
    table.integer('count').notNullable();
    table.boolean('read').notNullable();
    table.index(['userId', 'createdAt', 'id']);
    table.index(['actorId', 'userId', 'createdAt']);
  });

  await db.schema.createTable('broadcasts', table => {
    addNewsColumns(table);
    table.uuid('lastUserId');
  });
}
