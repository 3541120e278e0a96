import type { Knex } from 'knex';
import { belongsTo, instant } from './columns';

export async function createAccountTables(db: Knex) {
  await db.schema.createTable('users', table => {
    table.uuid('id').primary();
    table.text('email').notNullable().unique();
    table.text('passwordHash');
    table.text('googleSubject').unique();
    table.text('displayName').notNullable();
    table.text('avatarUrl');
    table.double('homeLat');
    table.double('homeLng');
    table.double('radiusKm').notNullable();
    table.boolean('pushEnabled').notNullable().defaultTo(true);
    table.boolean('notifyNewPosts').notNullable().defaultTo(true);
    table.boolean('notifyMessages').notNullable().defaultTo(true);
    table.boolean('notifySaleChanges').notNullable().defaultTo(true);
    table.text('role').notNullable().defaultTo('user');
    table.text('status').notNullable().defaultTo('active');
    table.text('moderation');
    table.bigInteger('marksRevision').notNullable().defaultTo(0);
    instant(table, 'createdAt').notNullable();
    // Every list leaves out the posts of these few.
    table.index(['id'], 'users_moderated', {
      predicate: db.whereNotNull('moderation'),
    });
  });

  await db.schema.createTable('sessions', table => {
    table.text('tokenHash').primary();
    belongsTo(table, 'userId', 'users').index();
    instant(table, 'expiresAt').notNullable().index();
  });

  await db.schema.createTable('passwordResets', table => {
    belongsTo(table, 'userId', 'users').primary();
    table.text('tokenHash').notNullable().unique();
    instant(table, 'expiresAt').notNullable();
  });
}
