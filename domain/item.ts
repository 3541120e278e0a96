import * as z from 'zod';
import {
  categorySchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from './fields';
import { coverSchema } from './photo';

export const itemCardSchema = z.object({
  id: idSchema,
  sellerId: idSchema,
  title: z.string(),
  cover: coverSchema,
  priceCents: z.int(),
  currency: z.string(),
  category: categorySchema,
  condition: z.enum(['new', 'like_new', 'good', 'fair']),
  blurLat: latitudeSchema,
  blurLng: longitudeSchema,
  status: z.enum(['active', 'sold', 'hidden']),
  favorite: z.boolean(),
});

export type ItemCard = z.infer<typeof itemCardSchema>;
