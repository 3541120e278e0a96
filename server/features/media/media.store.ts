import type { Knex } from 'knex';
import { hotQuery } from '../../platform/database/hot-query';
import type { PhotoHolder, PhotoRow } from '../../platform/tables/media';
import type { Moderation } from '../../platform/tables/safety';

/** The owner of a photo whose files are being removed. Nothing can use it. */
const NOBODY = '00000000-0000-0000-0000-000000000000';

/** One for each use of a photo, or a single one with no holder. */
export interface PhotoStanding {
  wasUsed: boolean;
  ownerModeration: Moderation;
  holderId: string | null;
  moderation: Moderation;
  saleStatus: string | null;
}

/** Clients choose ids, so a message may have the id of someone else's post. */
const isHolder = (db: Knex, type: 'sale' | 'item' | 'message') =>
  db.raw(`${type}s.id = "holderId" and "holderType" = '${type}'`);

export const findStandings = hotQuery<PhotoStanding>(
  'photo-standings',
  (db, slot) =>
    db('photos')
      .join('users', 'users.id', 'photos.ownerId')
      .leftJoin('photoUses', 'photoUses.photoId', 'photos.id')
      .leftJoin('sales', isHolder(db, 'sale'))
      .leftJoin('items', isHolder(db, 'item'))
      .leftJoin('messages', isHolder(db, 'message'))
      .where('photos.id', slot)
      .select('wasUsed', 'holderId', {
        ownerModeration: 'users.moderation',
        saleStatus: 'sales.status',
        moderation: db.raw(
          'coalesce(sales.moderation, items.moderation, messages.moderation)',
        ),
      }),
);

export async function insertPhoto(db: Knex, photo: PhotoRow) {
  await db('photos').insert(photo);
}

/** Locks the rows too, so that the sweep cannot take them meanwhile. */
export function claimPhotos(db: Knex, ownerId: string, ids: string[]) {
  return db('photos')
    .where({ ownerId })
    .whereIn('id', ids)
    .update({ wasUsed: true, sweepAt: null })
    .returning(['id', 'width', 'height', 'placeholder']);
}

export async function addUses(db: Knex, holder: PhotoHolder, ids: string[]) {
  await db('photoUses').insert(ids.map(photoId => ({ ...holder, photoId })));
}

export async function removeUses(
  db: Knex,
  holder: PhotoHolder,
  sweepAt: number,
) {
  await db('photos')
    .whereIn('id', db('photoUses').where(holder).select('photoId'))
    .update({ sweepAt });
  await db('photoUses').where(holder).delete();
}

export async function removeUsesByOwner(
  db: Knex,
  ownerId: string,
  sweepAt: number,
) {
  await db('photos').where({ ownerId }).update({ wasUsed: true, sweepAt });
  await db('photoUses')
    .whereIn('photoId', db('photos').where({ ownerId }).select('id'))
    .delete();
}

/** Takes the photos that are due and unused from their owners. */
export async function condemnUnused(db: Knex, now: number) {
  const due = () => db('photos').where('sweepAt', '<=', now);
  const uses = db('photoUses').where('photoId', db.ref('photos.id'));
  await due().whereExists(uses).update({ sweepAt: null });
  await due().whereNotExists(uses).update({ ownerId: NOBODY, sweepAt: null });
}

export async function condemnPhoto(db: Knex, id: string) {
  await db('photos').where({ id }).update({ ownerId: NOBODY, sweepAt: null });
}

export function findCondemnedIds(db: Knex, limit: number): Promise<string[]> {
  return db('photos').where({ ownerId: NOBODY }).limit(limit).pluck('id');
}

export async function deletePhotos(db: Knex, ids: string[]) {
  await db('photos').whereIn('id', ids).delete();
}
