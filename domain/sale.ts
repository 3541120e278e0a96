import * as z from 'zod';
import {
  categorySchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from './fields';
import { itemCardSchema } from './item';
import { coverSchema, photoSchema, photoUrlSchema } from './photo';
import { sellerSchema } from './user';

const datesSchema = z
  .array(z.object({ start: timestampSchema, end: timestampSchema }))
  .describe("In order, with the sale's own offset");

export const saleLocationSchema = z.object({
  addressBlurred: z.boolean().describe('Whether the public sees only a circle'),
  blurLat: latitudeSchema,
  blurLng: longitudeSchema,
  town: z.string(),
  timeZone: z.string(),
  street: z.string().optional(),
  postalCode: z.string().optional(),
  exactLat: latitudeSchema.optional(),
  exactLng: longitudeSchema.optional(),
  pinApproximate: z
    .boolean()
    .optional()
    .describe('No street map confirmed the pin: navigate to the address'),
});

const dateChangeSchema = z.object({
  kind: z.enum(['moved', 'cancelled']),
  was: datesSchema.describe('The blocks that no longer hold'),
});

const saleMarksSchema = z.object({
  opened: z.boolean(),
  favorite: z.boolean(),
  visited: z.boolean(),
});

/** Enough to paint the detail. Has exact fields only when they are public. */
export const saleCardSchema = z.object({
  id: idSchema,
  sellerId: idSchema,
  title: z.string(),
  status: z.enum(['draft', 'active', 'ended', 'hidden']),
  createdAt: timestampSchema,
  cover: coverSchema,
  photoCount: z.int(),
  categories: z.array(categorySchema),
  pricingNotes: z.string(),
  dates: datesSchema,
  dateChange: dateChangeSchema.nullable(),
  revealAt: timestampSchema.nullable(),
  ...saleLocationSchema.shape,
  ...saleMarksSchema.shape,
});

export const saleSchema = saleCardSchema.extend({
  photos: z.array(photoUrlSchema),
  photoDetails: z.array(photoSchema),
  geohash: z.string(),
  updatedAt: timestampSchema,
  seller: sellerSchema,
  items: z.array(itemCardSchema),
});

/** Just what a map marker and the count of new sales need. */
export const salePinSchema = z.object({
  id: idSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  addressBlurred: z.boolean(),
  category: categorySchema,
  createdAt: timestampSchema,
  endsAt: timestampSchema,
  opened: z.boolean(),
  visited: z.boolean(),
});

export type Sale = z.infer<typeof saleSchema>;
export type SaleCard = z.infer<typeof saleCardSchema>;
export type SalePin = z.infer<typeof salePinSchema>;
export type SaleLocation = z.infer<typeof saleLocationSchema>;
export type SaleMarks = z.infer<typeof saleMarksSchema>;
export type SaleStatus = SaleCard['status'];
export type DateChangeKind = z.infer<typeof dateChangeSchema>['kind'];
