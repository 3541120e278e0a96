import type { Knex } from 'knex';
import type { TokenRow } from '../../platform/tables/accounts';

export async function saveReset(db: Knex, reset: TokenRow) {
  await db('passwordResets').insert(reset).onConflict('userId').merge();
}

export function findReset(db: Knex, tokenHash: string, now: number) {
  return db('passwordResets')
    .where({ tokenHash })
    .where('expiresAt', '>', now)
    .first();
}

/** Gives how many there were. */
export function removeResets(
  db: Knex,
  key: { userId: string } | { tokenHash: string },
): Promise<number> {
  return db('passwordResets').where(key).delete();
}
