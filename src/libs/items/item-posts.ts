import { categorySchema } from '#domain/fields';
import { conditionSchema } from '#domain/item';
import type { ItemPlace, NewItem } from '#domain/item-input';
import { PHOTOS } from '#domain/limits';
import { priceTextSchema } from '#domain/price';
import { definePosts } from '../posting/posts';
import type { ItemValues } from './item-values';
import { changeOwnItem, createOwnItem } from './own-items';

function placeOf({ saleId, point, postalCode }: ItemValues): ItemPlace {
  if (saleId) {
    return { saleId };
  }
  const place = point ?? { postalCode: postalCode.trim() || undefined };
  return { saleId: null, ...place };
}

export const itemPosts = definePosts<ItemValues, NewItem>({
  kind: 'item',
  maxPhotos: PHOTOS.maxPerItem,
  toBody: (values, photos) => ({
    title: values.title,
    photos,
    priceCents: priceTextSchema.parse(values.price),
    category: categorySchema.parse(values.category),
    condition: conditionSchema.parse(values.condition),
    pickupNotes: values.pickupNotes,
    ...placeOf(values),
  }),
  create: (id, body) => createOwnItem({ ...body, id }),
  change: changeOwnItem,
});
