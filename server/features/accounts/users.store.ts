import { RADIUS_KM } from '#domain/limits';
import type { Knex } from 'knex';
import { randomUUID } from 'node:crypto';
import type { UserRow } from '../../platform/tables/accounts';

export type NewUser = Pick<UserRow, 'email' | 'displayName'> &
  ({ passwordHash: string } | { googleSubject: string });

type UserKey = { id: string } | { email: string } | { googleSubject: string };

/** Undefined if the email or the Google account is taken. */
export async function insertUser(db: Knex, user: NewUser, createdAt: number) {
  const [inserted] = await db('users')
    .insert({
      ...user,
      id: randomUUID(),
      radiusKm: RADIUS_KM.default,
      createdAt,
    })
    .onConflict()
    .ignore()
    .returning('*');
  return inserted;
}

export function findUser(db: Knex, key: UserKey): Promise<UserRow | undefined> {
  return db('users').where(key).first();
}

export function findUsers(db: Knex, ids: string[]): Promise<UserRow[]> {
  return db('users').whereIn('id', ids);
}

/** Holds the row until the transaction ends. */
export function lockUser(db: Knex, id: string): Promise<UserRow | undefined> {
  return db('users').where({ id }).forUpdate().first();
}

export async function updateUser(
  db: Knex,
  id: string,
  changes: Partial<UserRow>,
) {
  if (Object.values(changes).some(value => value !== undefined)) {
    await db('users').where({ id }).update(changes);
  }
}

export async function removeUser(db: Knex, id: string) {
  await db('users').where({ id }).delete();
}
