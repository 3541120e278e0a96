import type { ItemCard } from '#domain/item';
import type { Context } from '../../platform/context';
import type { SaleRow } from '../../platform/tables/sales';
import type { Viewer } from '../../policy/viewer';
import { placeAtSale } from './item-place';
import { toItemCards } from './item.view';
import { findVisibleItems, lockItems, storeItem } from './items.store';

/** What is still for sale comes first, in the order that it was listed. */
export async function listItemsOfSale(
  context: Context,
  viewer: Viewer,
  saleId: string,
): Promise<ItemCard[]> {
  const items = await findVisibleItems(context.db, viewer)
    .where({ saleId })
    .orderBy(['status', 'createdAt', 'id']);
  return toItemCards(context, viewer, items);
}

/** Linked items take the sale's place. */
export async function moveItemsWithSale({ db }: Context, sale: SaleRow) {
  for (const item of await lockItems(db, { saleId: sale.id })) {
    if (item.blurLat !== sale.blurLat || item.blurLng !== sale.blurLng) {
      await storeItem(db, { ...item, ...placeAtSale(sale) });
    }
  }
}
