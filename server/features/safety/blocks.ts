import type { Page, PageQuery } from '#domain/api/parameters';
import { DAY_MS } from '#domain/units';
import type { PublicUser } from '#domain/user';
import type { Knex } from 'knex';
import { inTransaction, type Context } from '../../platform/context';
import { takeTurn } from '../../platform/database/dialect';
import { invalid, notFound } from '../../platform/errors';
import { newestFirst } from '../../platform/paging';
import { spendQuota, type Quota } from '../../platform/quota';
import type { UserRow } from '../../platform/tables/accounts';
import { revokeGrantsTo } from '../../policy/address';
import type { Member } from '../../policy/viewer';
import { reviseMarks } from '../../policy/viewer-marks';
import { notBlocked } from '../../policy/visibility';
import { toPublicUser } from '../accounts/user.view';

/** Each change makes the other's app fetch again. Blocking is never refused. */
const UNBLOCKS: Quota = {
  name: 'unblocks',
  max: 100,
  windowMs: DAY_MS,
  message: 'You have unblocked many people today. Try again tomorrow.',
};

/** Held to block and to send, so that no address slips past a block under way. */
export const pairLockName = (...userIds: [string, string]) =>
  `pair:${userIds.toSorted()}`;

/** False across a block in either direction, and for a deleted account. */
export async function canReach(db: Knex, viewer: Member, userId: string) {
  const user = await db('users')
    .where({ id: userId })
    .where(notBlocked(viewer, 'id'))
    .first('id');
  return user !== undefined;
}

export const findIdsBlockedBy = (db: Knex, blockerId: string) =>
  db('blocks').where({ blockerId }).pluck('blockedId');

async function announceChange({ db, bus }: Context, userIds: string[]) {
  await reviseMarks(db, ...userIds);
  await bus.publish(db, { type: 'visibility:changed', userIds });
}

export function block(outer: Context, blockerId: string, blockedId: string) {
  return inTransaction(outer, async context => {
    const { db, clock } = context;
    if (blockedId === blockerId) {
      throw invalid({ blockedId: "You can't block yourself." });
    }
    if (!(await db('users').where({ id: blockedId }).first('id'))) {
      throw notFound();
    }
    await takeTurn(db, pairLockName(blockerId, blockedId));
    if (await db('blocks').where({ blockerId, blockedId }).first()) {
      return;
    }
    await db('blocks').insert({ blockerId, blockedId, createdAt: clock.now() });
    await revokeGrantsTo(db, blockedId, blockerId);
    await revokeGrantsTo(db, blockerId, blockedId);
    await announceChange(context, [blockerId, blockedId]);
  });
}

export function unblock(outer: Context, blockerId: string, blockedId: string) {
  return inTransaction(outer, async context => {
    if (await context.db('blocks').where({ blockerId, blockedId }).delete()) {
      await spendQuota(context, UNBLOCKS, blockerId);
      await announceChange(context, [blockerId, blockedId]);
    }
  });
}

export async function listBlockedUsers(
  db: Knex,
  blockerId: string,
  query: PageQuery,
): Promise<Page<PublicUser>> {
  const blocked = db('blocks')
    .join('users', 'users.id', 'blocks.blockedId')
    .select('users.*', { blockedAt: 'blocks.createdAt' })
    .where({ blockerId });
  const page = await newestFirst<UserRow & { blockedAt: number }>(
    blocked,
    query,
    {
      columns: ['blocks.createdAt', 'blocks.blockedId'],
      positionOf: user => [user.blockedAt, user.id],
    },
  );
  return { ...page, results: page.results.map(toPublicUser) };
}
