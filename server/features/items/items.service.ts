import { maskContacts } from '#domain/contact-masking';
import type { ItemChanges, NewItem } from '#domain/item-input';
import { DAY_MS } from '#domain/units';
import { pick } from 'es-toolkit';
import type { Knex } from 'knex';
import { randomUUID } from 'node:crypto';
import { inTransaction, type Context } from '../../platform/context';
import { conflict, invalid, notFound } from '../../platform/errors';
import { spendQuota, type Quota } from '../../platform/quota';
import type { ItemRow } from '../../platform/tables/items';
import { claimPostId } from '../../policy/post-ids';
import { requireAccess, type Member } from '../../policy/viewer';
import { attachPhotos, releasePhotos } from '../media/photo-uses';
import { notifyFollowers } from '../notifications/broadcasts';
import { findWhereabouts, placeItem } from './item-place';
import { lockItems, removeItems, storeItem } from './items.store';

const NEW_ITEMS: Quota = {
  name: 'items',
  max: 200,
  windowMs: DAY_MS,
  message: 'You have listed many items today. Try again tomorrow.',
};

const ITEM_EDITS: Quota = {
  name: 'item-edits',
  max: 1000,
  windowMs: DAY_MS,
  message: 'You have made many edits today. Try again tomorrow.',
};

const holderOf = (holderId: string) =>
  ({ holderType: 'item', holderId }) as const;

export async function createItem(
  outer: Context,
  seller: Member,
  input: NewItem,
): Promise<ItemRow> {
  const { id = randomUUID() } = input;
  const whereabouts = await findWhereabouts(outer, input);
  if (!whereabouts) {
    throw invalid({ postalCode: 'Give a sale, a postal code or a location.' });
  }

  return inTransaction(outer, async context => {
    const key = { id, sellerId: seller.id };
    const earlier = await claimPostId(context.db, key, lockItem);
    if (earlier) {
      return earlier;
    }
    await spendQuota(context, NEW_ITEMS, seller.id);

    const item: ItemRow = {
      ...key,
      ...(await placeItem(context, seller.id, whereabouts)),
      ...(await describeItem(context, seller, id, input)),
      currency: context.settings.CURRENCY,
      moderation: null,
      createdAt: context.clock.now(),
    };
    await storeItem(context.db, item);
    if (item.status === 'active') {
      await notifyFollowers(context, 'item', item);
    }
    return item;
  });
}

export async function changeItem(
  outer: Context,
  seller: Member,
  id: string,
  changes: ItemChanges,
): Promise<ItemRow> {
  if (changes.status === 'sold' && Object.keys(changes).length === 1) {
    return markSold(outer, seller, id);
  }
  requireAccess(seller, 'active');
  const whereabouts = await findWhereabouts(outer, changes);

  return inTransaction(outer, async context => {
    await spendQuota(context, ITEM_EDITS, seller.id);
    const before = await lockOwnItem(context, seller, id);
    if (before.status === 'sold') {
      throw conflict('This item is sold, so it can no longer be changed.');
    }
    const photos = before.photos.map(photo => photo.url);
    const wanted = { ...before, photos, ...changes };

    const item: ItemRow = {
      ...before,
      saleId: wanted.saleId,
      ...(whereabouts && (await placeItem(context, seller.id, whereabouts))),
      ...(await describeItem(context, seller, id, wanted)),
    };
    await storeItem(context.db, item);
    return item;
  });
}

/** Safe to repeat, and open to a suspended seller: it only withdraws a post. */
function markSold(outer: Context, seller: Member, id: string) {
  return inTransaction(outer, async context => {
    const before = await lockOwnItem(context, seller, id);
    const item: ItemRow = { ...before, status: 'sold' };
    await storeItem(context.db, item);
    return item;
  });
}

export function deleteItem(outer: Context, seller: Member, id: string) {
  return inTransaction(outer, async context => {
    await lockOwnItem(context, seller, id);
    await removeItems(context.db, { id });
    await releasePhotos(context, holderOf(id));
  });
}

/** Part of the transaction that deletes an account, and all its photos too. */
export function deleteItemsOf({ db }: Context, sellerId: string) {
  return removeItems(db, { sellerId });
}

async function lockItem(db: Knex, id: string) {
  const [item] = await lockItems(db, { id });
  return item;
}

async function lockOwnItem({ db }: Context, seller: Member, id: string) {
  const item = await lockItem(db, id);
  if (item?.sellerId !== seller.id) {
    throw notFound();
  }
  return item;
}

/** The columns that a seller decides, but for the place. */
async function describeItem(
  context: Context,
  seller: Member,
  id: string,
  wanted: NewItem,
) {
  const holder = holderOf(id);
  const photos = await attachPhotos(context, holder, seller.id, wanted.photos);
  return {
    ...pick(wanted, ['priceCents', 'category', 'condition']),
    title: maskContacts(wanted.title).text,
    pickupNotes: maskContacts(wanted.pickupNotes ?? '').text,
    status: wanted.status ?? 'active',
    photos,
    cover: pick(photos[0], ['url', 'placeholder']),
  } satisfies Partial<ItemRow>;
}
