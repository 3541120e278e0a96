import type { Page } from '#domain/api/parameters';
import { toTimestamp } from '#domain/fields';
import { pointOfItem, type Item, type ItemCard } from '#domain/item';
import type { Context } from '../../platform/context';
import type { ItemRow } from '../../platform/tables/items';
import type { Viewer } from '../../policy/viewer';
import { geohashOf } from '../geo/geohash';
import { findSavedItemIds } from '../saved/saved.store';
import { getSeller } from '../sellers/seller.view';
import { findLinkedSale, type ItemCardRow } from './items.store';

function toItemCard(item: ItemCardRow, savedIds: Set<string>): ItemCard {
  return {
    id: item.id,
    sellerId: item.sellerId,
    title: item.title,
    cover: item.cover,
    priceCents: item.priceCents,
    currency: item.currency,
    category: item.category,
    condition: item.condition,
    blurLat: item.blurLat,
    blurLng: item.blurLng,
    status: item.moderation ? 'hidden' : item.status,
    favorite: savedIds.has(item.id),
  };
}

export async function toItemCards(
  { db }: Context,
  viewer: Viewer,
  items: ItemCardRow[],
): Promise<ItemCard[]> {
  const savedIds = await findSavedItemIds(db, viewer, items);
  return items.map(item => toItemCard(item, savedIds));
}

export async function toItemPage(
  context: Context,
  viewer: Viewer,
  { results, next }: Page<ItemCardRow>,
): Promise<Page<ItemCard>> {
  return { results: await toItemCards(context, viewer, results), next };
}

export async function toItem(
  { db }: Context,
  viewer: Viewer,
  item: ItemRow,
): Promise<Item> {
  const [savedIds, seller, sale] = await Promise.all([
    findSavedItemIds(db, viewer, [item]),
    getSeller(db, viewer, item.sellerId),
    item.saleId ? findLinkedSale(db, viewer, item.saleId) : undefined,
  ]);

  return {
    ...toItemCard(item, savedIds),
    photos: item.photos.map(photo => photo.url),
    photoDetails: item.photos,
    pickupNotes: item.pickupNotes,
    town: item.town,
    geohash: geohashOf(pointOfItem(item)),
    saleId: sale?.id ?? null,
    saleTitle: sale?.title ?? null,
    seller,
    createdAt: toTimestamp(item.createdAt),
  };
}
