import type { Knex } from 'knex';

export async function createMessagingTables(_db: Knex) {}
