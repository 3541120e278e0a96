import type { Knex } from 'knex';
import { belongsTo, instant } from './columns';

export async function createItemTables(db: Knex) {
  await db.schema.createTable('items', table => {
    table.uuid('id').primary();
    belongsTo(table, 'sellerId', 'users');
    table.uuid('saleId').references('sales.id').onDelete('SET NULL');
    table.text('title').notNullable();
    table.json('cover').notNullable();
    table.integer('priceCents').notNullable();
    table.text('currency').notNullable();
    table.text('category').notNullable();
    table.text('condition').notNullable();
    table.double('blurLat').notNullable();
    table.double('blurLng').notNullable();
    table.text('status').notNullable();
    table.text('moderation');
    table.text('town').notNullable();
    table.text('pickupNotes').notNullable();
    table.json('photos').notNullable();
    instant(table, 'createdAt').notNullable();
    table.index(['sellerId', 'createdAt', 'id']);
    table.index(['saleId']);
  });

  await db.schema.createTable('itemTerms', table => {
    table.text('term').notNullable();
    table.integer('cell').notNullable();
    table.double('lng').notNullable();
    table.integer('x').notNullable();
    table.integer('y').notNullable();
    table.integer('z').notNullable();
    table.integer('priceCents').notNullable();
    table.text('category').notNullable();
    table.text('keywords').notNullable();
    belongsTo(table, 'itemId', 'items').index();

    // Holds every column, so that a search filters and sorts in the index alone.
    const sought = ['term', 'cell', 'lng'];
    const read = ['x', 'y', 'z', 'priceCents', 'category', 'keywords'];
    table.index([...sought, ...read, 'itemId'], 'itemterms_search');
  });
}
