import type { Knex } from 'knex';
import { belongsTo, instant } from './columns';

export async function createSaleTables(db: Knex) {
  // Every id that a sale or an item has ever had.
  await db.schema.createTable('postIds', table => {
    table.uuid('id').primary();
  });

  await db.schema.createTable('sales', table => {
    table.uuid('id').primary();
    belongsTo(table, 'sellerId', 'users');
    table.text('title').notNullable();
    table.json('photos').notNullable();
    table.json('categories').notNullable();
    table.text('pricingNotes').notNullable();
    table.json('dates').notNullable();
    table.json('dateChange');
    table.integer('mostBlocks').notNullable();
    instant(table, 'endsAt').notNullable();
    table.text('timeZone').notNullable();
    table.text('street').notNullable();
    table.text('postalCode').notNullable();
    table.double('exactLat').notNullable();
    table.double('exactLng').notNullable();
    table.boolean('pinApproximate').notNullable();
    table.double('blurLat').notNullable();
    table.double('blurLng').notNullable();
    table.text('town').notNullable();
    table.boolean('addressBlurred').notNullable();
    instant(table, 'revealAt').index();
    table.text('status').notNullable();
    table.text('moderation');
    instant(table, 'createdAt').notNullable();
    instant(table, 'updatedAt').notNullable();
    table.index(['sellerId', 'createdAt', 'id']);
    table.index(['status', 'endsAt', 'id']);
  });

  // No reference: the row of a deleted sale is how other processes hear of it.
  await db.schema.createTable('saleRevisions', table => {
    table.uuid('saleId').primary();
    table.bigInteger('revision').notNullable().index();
  });

  await db.schema.createTable('blurredPoints', table => {
    belongsTo(table, 'sellerId', 'users');
    table.integer('position').notNullable();
    table.double('lat').notNullable();
    table.double('lng').notNullable();
    table.primary(['sellerId', 'position']);
  });

  await db.schema.createTable('addressGrants', table => {
    belongsTo(table, 'saleId', 'sales');
    belongsTo(table, 'userId', 'users').index();
    table.primary(['saleId', 'userId']);
  });

  await db.schema.createTable('openedSales', table => {
    belongsTo(table, 'userId', 'users');
    belongsTo(table, 'saleId', 'sales').index();
    instant(table, 'publishedAt').notNullable().index();
    table.primary(['userId', 'saleId']);
  });
}
