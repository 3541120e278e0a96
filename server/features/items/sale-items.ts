import type { ItemCard } from '#domain/item';
import type { Context } from '../../platform/context';
import type { SaleRow } from '../../platform/tables/sales';
import type { Viewer } from '../../policy/viewer';

export async function listItemsOfSale(
  _context: Context,
  _viewer: Viewer,
  _saleId: string,
): Promise<ItemCard[]> {
  return [];
}

/** Linked items take the sale's place. */
export async function moveItemsWithSale(_context: Context, _sale: SaleRow) {}
