import type { Knex } from 'knex';

export async function createItemTables(_db: Knex) {}
