import type { Knex } from 'knex';
import { instant } from './columns';

export async function createMediaTables(db: Knex) {
  await db.schema.createTable('photos', table => {
    table.text('id').primary();
    // No cascade: the row must outlive its owner until the files are removed.
    table.uuid('ownerId').notNullable().index();
    table.integer('width').notNullable();
    table.integer('height').notNullable();
    table.text('placeholder').notNullable();
    table.boolean('wasUsed').notNullable().defaultTo(false);
    instant(table, 'sweepAt').index();
    instant(table, 'createdAt').notNullable();
  });

  await db.schema.createTable('photoUses', table => {
    table.text('holderType').notNullable();
    table.uuid('holderId').notNullable();
    table.text('photoId').notNullable().index();
    table.foreign('photoId').references('photos.id').onDelete('CASCADE');
    table.primary(['holderType', 'holderId', 'photoId']);
  });
}
