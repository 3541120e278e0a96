import { pick } from 'es-toolkit';
import type { Category } from '#domain/categories';
import type { Point } from '#domain/geo';
import type { Condition, Item } from '#domain/item';
import { toPriceText } from '#domain/price';

/** The Item form as it is typed. What is not chosen yet is empty. */
export interface ItemValues {
  title: string;
  price: string;
  category: Category | '';
  condition: Condition | '';
  pickupNotes: string;
  saleId: string;
  point: Point | null;
  postalCode: string;
}

export const BLANK_ITEM: ItemValues = {
  title: '',
  price: '',
  category: '',
  condition: '',
  pickupNotes: '',
  saleId: '',
  point: null,
  postalCode: '',
};

/** The server keeps no postal code or fix, so an edit starts without one. */
export function valuesOfItem(item: Item): ItemValues {
  return {
    ...BLANK_ITEM,
    ...pick(item, ['title', 'category', 'condition', 'pickupNotes']),
    price: toPriceText(item.priceCents),
    saleId: item.saleId ?? '',
  };
}
