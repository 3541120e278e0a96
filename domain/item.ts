import * as z from 'zod';
import {
  categorySchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from './fields';
import type { Point } from './geo';
import { coverSchema, photoSchema, photoUrlSchema } from './photo';
import { sellerSchema } from './user';

export const CONDITIONS = ['new', 'like_new', 'good', 'fair'] as const;
export const conditionSchema = z.enum(CONDITIONS);

export const itemCardSchema = z.object({
  id: idSchema,
  sellerId: idSchema,
  title: z.string(),
  cover: coverSchema,
  priceCents: z.int(),
  currency: z.string(),
  category: categorySchema,
  condition: conditionSchema,
  blurLat: latitudeSchema,
  blurLng: longitudeSchema,
  status: z.enum(['active', 'sold', 'hidden']),
  favorite: z.boolean(),
});

export const itemSchema = itemCardSchema.extend({
  photos: z.array(photoUrlSchema),
  photoDetails: z.array(photoSchema),
  pickupNotes: z.string(),
  town: z.string(),
  geohash: z.string(),
  saleId: idSchema.nullable(),
  saleTitle: z.string().nullable(),
  seller: sellerSchema,
  createdAt: timestampSchema,
});

export type Condition = (typeof CONDITIONS)[number];
export type ItemCard = z.infer<typeof itemCardSchema>;
export type Item = z.infer<typeof itemSchema>;

export const pointOfItem = (
  item: Pick<ItemCard, 'blurLat' | 'blurLng'>,
): Point => ({ lat: item.blurLat, lng: item.blurLng });
