import * as z from 'zod';
import {
  categorySchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from './fields';
import { PHOTOS, SALE_DATES, TEXT_LENGTH } from './limits';
import { photoUrlSchema } from './photo';
import { lineSchema, paragraphsSchema } from './text';

const TIME_HINT = 'Expected a time like 2027-05-15T08:00.';

/** ISO 8601 also allows `08:00-04:00` and `08:00:00-0400`, which zod does not. */
const spellOut = (time: string) =>
  time
    .replace(/(T\d\d:\d\d)([Z+-])/, '$1:00$2')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');

const saleTimeSchema = z
  .string(TIME_HINT)
  .overwrite(spellOut)
  .check(z.iso.datetime({ offset: true, local: true, error: TIME_HINT }))
  .startsWith('2', TIME_HINT)
  .describe('With an offset, or on the wall clock at the sale');

const withoutRepeats = <Value>(values: Value[]) => [...new Set(values)];

export const saleFieldsSchema = z.object({
  title: lineSchema(TEXT_LENGTH.title),
  photos: z
    .array(photoUrlSchema)
    .min(1, 'Add at least one photo.')
    .max(PHOTOS.maxPerSale, `Use at most ${PHOTOS.maxPerSale} photos.`),
  dates: z
    .array(z.object({ start: saleTimeSchema, end: saleTimeSchema }))
    .min(1, 'Add at least one date.')
    .max(SALE_DATES.maxBlocks, `Use at most ${SALE_DATES.maxBlocks} dates.`),
  categories: z.array(categorySchema).overwrite(withoutRepeats),
  pricingNotes: paragraphsSchema(TEXT_LENGTH.pricingNotes).optional(),
  street: lineSchema(TEXT_LENGTH.street),
  postalCode: lineSchema(TEXT_LENGTH.postalCode),
  exactLat: latitudeSchema,
  exactLng: longitudeSchema,
  pinApproximate: z.boolean().optional(),
  addressBlurred: z.boolean().optional().describe('True for a new sale'),
  revealAt: saleTimeSchema
    .nullable()
    .optional()
    .describe('Left out of a change of dates, it moves with the first day'),
});

export const newSaleSchema = saleFieldsSchema.extend({
  id: idSchema.optional().describe('Repeating it returns the first result'),
  status: z.enum(['draft', 'active']).optional(),
});

export const saleChangesSchema = saleFieldsSchema.partial().extend({
  status: z.enum(['draft', 'active', 'ended']).optional(),
});

export type NewSale = z.infer<typeof newSaleSchema>;
export type SaleChanges = z.infer<typeof saleChangesSchema>;
