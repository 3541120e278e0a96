import * as z from 'zod';
import {
  categorySchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from './fields';
import { conditionSchema } from './item';
import { PHOTOS, TEXT_LENGTH } from './limits';
import { photoUrlSchema } from './photo';
import { priceCentsSchema } from './price';
import { lineSchema, paragraphsSchema } from './text';

/** The first of these that is given decides. Only a blurred point is kept. */
const itemPlaceSchema = z
  .object({
    saleId: idSchema.nullable().describe('One of your sales; null unlinks it'),
    lat: latitudeSchema,
    lng: longitudeSchema,
    postalCode: lineSchema(TEXT_LENGTH.postalCode),
  })
  .partial();

export const itemFieldsSchema = itemPlaceSchema.extend({
  title: lineSchema(TEXT_LENGTH.title),
  photos: z
    .array(photoUrlSchema)
    .min(1, 'Add at least one photo.')
    .max(PHOTOS.maxPerItem, `Use at most ${PHOTOS.maxPerItem} photos.`),
  priceCents: priceCentsSchema,
  category: categorySchema,
  condition: conditionSchema,
  pickupNotes: paragraphsSchema(TEXT_LENGTH.pickupNotes).optional(),
  status: z.enum(['active', 'sold']).optional(),
});

export const newItemSchema = itemFieldsSchema.extend({
  id: idSchema.optional().describe('Repeating it returns the first result'),
});

export const itemChangesSchema = itemFieldsSchema.partial();

export type ItemPlace = z.infer<typeof itemPlaceSchema>;
export type NewItem = z.infer<typeof newItemSchema>;
export type ItemChanges = z.infer<typeof itemChangesSchema>;
