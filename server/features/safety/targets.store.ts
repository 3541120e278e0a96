import type { PhotoDetails } from '#domain/photo';
import type { ReportTarget } from '#domain/report';
import { compact } from 'es-toolkit';
import type { Knex } from 'knex';
import type { UserRow } from '../../platform/tables/accounts';
import type { Moderation } from '../../platform/tables/safety';
import type { Member } from '../../policy/viewer';
import { visibleTo } from '../../policy/visibility';
import { getOwnThread } from '../messaging/threads.store';

const TABLES = {
  user: 'users',
  sale: 'sales',
  item: 'items',
  message: 'messages',
} as const;

/** What a reporter sees of a user, sale, item or message: never an address. */
export interface Content {
  ownerId: string;
  lines: string[];
  photos: string[];
  moderation: Moderation;
}

type Finder = (
  db: Knex,
  reporter: Member,
  id: string,
) => Promise<Content | undefined>;

function postFinder(table: 'sales' | 'items'): Finder {
  return async (db, reporter, id) => {
    const post = await db(table)
      .where({ id })
      .where(visibleTo(reporter, table))
      .first();
    return (
      post && {
        ownerId: post.sellerId,
        lines: [
          post.title,
          'pricingNotes' in post ? post.pricingNotes : post.pickupNotes,
        ],
        photos: post.photos.map((photo: PhotoDetails) => photo.url),
        moderation: post.moderation,
      }
    );
  };
}

// A block stops neither of these, since people block first and report next.

const findUser: Finder = async (db, _reporter, id) => {
  const user = await db('users').where({ id }).first();
  return (
    user && {
      ownerId: id,
      lines: [user.displayName],
      photos: compact([user.avatarUrl]),
      moderation: user.moderation,
    }
  );
};

const findReceivedMessage: Finder = async (db, reporter, id) => {
  const message = await db('messages').where({ id }).first();
  if (!message) {
    return undefined;
  }
  await getOwnThread(db, reporter.id, message.threadId);
  return {
    ownerId: message.senderId,
    lines: [message.body],
    photos: compact([message.photoUrl]),
    moderation: message.moderation,
  };
};

const FINDERS: Record<ReportTarget['targetType'], Finder> = {
  user: findUser,
  sale: postFinder('sales'),
  item: postFinder('items'),
  message: findReceivedMessage,
};

export const findContent = (db: Knex, reporter: Member, target: ReportTarget) =>
  FINDERS[target.targetType](db, reporter, target.targetId);

/** Leaves out the targets that have been deleted. */
export function findModerationOf(
  db: Knex,
  targets: ReportTarget[],
): Promise<(ReportTarget & { moderation: Moderation })[]> {
  const idsOf = (type: string) =>
    targets
      .filter(target => target.targetType === type)
      .map(target => target.targetId);
  return db.unionAll(
    Object.entries(TABLES).map(([targetType, table]) =>
      db(table)
        .select(db.raw('? as ??', [targetType, 'targetType']))
        .select({ targetId: 'id' }, 'moderation')
        .whereIn('id', idsOf(targetType)),
    ),
  );
}

export async function storeModeration(
  db: Knex,
  { targetType, targetId }: ReportTarget,
  moderation: Moderation,
) {
  await db(TABLES[targetType]).where({ id: targetId }).update({ moderation });
}

export async function storeUserStatus(
  db: Knex,
  id: string,
  status: UserRow['status'],
) {
  await db('users').where({ id }).update({ status });
}
