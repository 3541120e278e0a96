import type { Knex } from 'knex';
import { takeTurn } from '../../platform/database/dialect';
import type { BroadcastRow, News } from '../../platform/tables/messaging';
import { selectBlockedIds } from '../../policy/visibility';

/** Followers hear of a post; those who saved it or have its address, of changes. */
function selectAudience(db: Knex, { type, actorId, refId }: News) {
  if (type === 'new_post') {
    return db('follows')
      .select({ userId: 'followerId' })
      .where({ sellerId: actorId });
  }
  return db.union([
    db('favorites')
      .select('userId')
      .where({ targetType: 'sale', targetId: refId }),
    db('addressGrants').select('userId').where({ saleId: refId }),
  ]);
}

export function findNextInAudience(
  db: Knex,
  broadcast: BroadcastRow,
  limit: number,
): Promise<string[]> {
  const untold = db
    .from(selectAudience(db, broadcast).as('audience'))
    .whereNot('userId', broadcast.actorId)
    .whereNotIn('userId', ids => selectBlockedIds(ids, broadcast.actorId));
  if (broadcast.lastUserId) {
    untold.where('userId', '>', broadcast.lastUserId);
  }
  return untold.orderBy('userId').limit(limit).pluck('userId');
}

export async function queueBroadcast(db: Knex, broadcast: BroadcastRow) {
  await db('broadcasts').insert(broadcast);
}

/** It goes back in the queue if the transaction fails. */
export async function takeOldestBroadcast(transaction: Knex) {
  await takeTurn(transaction, 'broadcasts');
  const broadcast = await transaction('broadcasts')
    .orderBy('createdAt')
    .first();
  if (broadcast) {
    await transaction('broadcasts').where({ id: broadcast.id }).delete();
  }
  return broadcast;
}

/**
 * Records up to when timed reveals have been told, and gives the time before.
 * It never moves back, so processes whose clocks differ tell nothing twice.
 */
export async function moveRevealCheckpoint(transaction: Knex, time: number) {
  const name = 'reveals-told-until';
  await takeTurn(transaction, name);
  const checkpoint = await transaction('counters').where({ name }).first();
  const before = checkpoint?.value ?? 0;
  await transaction('counters')
    .insert({ name, value: Math.max(before, time) })
    .onConflict('name')
    .merge();
  return before;
}
