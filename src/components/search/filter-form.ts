import * as z from 'zod';
import { DATE_FILTERS } from '#domain/date-filter';
import { categorySchema } from '#domain/fields';
import { priceTextSchema, toPriceText } from '#domain/price';
import { t } from '../../libs/i18n/i18n';
import type { Filters } from '../../libs/search/filters';

const priceBound = z
  .string()
  .transform(text => text.trim() || null)
  .pipe(priceTextSchema.nullable());

export const filterFormSchema = z
  .object({
    categories: z.array(categorySchema),
    minPriceCents: priceBound,
    maxPriceCents: priceBound,
    date: z.enum(DATE_FILTERS),
    radiusKm: z.number(),
  })
  .refine(
    ({ minPriceCents, maxPriceCents }) =>
      (minPriceCents ?? 0) <= (maxPriceCents ?? Infinity),
    {
      path: ['maxPriceCents'],
      error: () => t('map.filters.minOverMax'),
    },
  );

const priceText = (cents: number | null) =>
  cents === null ? '' : toPriceText(cents);

export function toFilterForm(
  filters: Filters,
): z.input<typeof filterFormSchema> {
  return {
    ...filters,
    minPriceCents: priceText(filters.minPriceCents),
    maxPriceCents: priceText(filters.maxPriceCents),
  };
}
