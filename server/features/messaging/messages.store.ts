import type { Page, PageQuery } from '#domain/api/parameters';
import type { Knex } from 'knex';
import { newestFirst } from '../../platform/paging';
import type { MessageRow } from '../../platform/tables/messaging';
import { selectAbandonedThreadIds } from './threads.store';

export const findMessage = (db: Knex, id: string) =>
  db('messages').where({ id }).first();

export const findMessages = (db: Knex, ids: string[]) =>
  db('messages').whereIn('id', ids);

export async function storeMessage(db: Knex, message: MessageRow) {
  await db('messages').insert(message);
}

export function listMessagesOf(
  db: Knex,
  threadId: string,
  page: PageQuery,
): Promise<Page<MessageRow>> {
  return newestFirst<MessageRow>(db('messages').where({ threadId }), page, {
    columns: ['createdAt', 'id'],
    positionOf: message => [message.createdAt, message.id],
  });
}

export function findAbandonedPhotoMessageIds(db: Knex, userId: string) {
  return db('messages')
    .whereIn('threadId', selectAbandonedThreadIds(db, userId))
    .where({ kind: 'photo' })
    .pluck('id');
}
