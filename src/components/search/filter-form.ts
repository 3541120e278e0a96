import * as z from 'zod';
import { DATE_FILTERS } from '#domain/date-filter';
import { categorySchema } from '#domain/fields';
import { priceTextSchema } from '#domain/price';
import { CENTS_PER_UNIT } from '#domain/units';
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

function priceText(cents: number | null): string {
  return cents === null
    ? ''
    : (cents / CENTS_PER_UNIT).toFixed(cents % CENTS_PER_UNIT ? 2 : 0);
}

export function toFilterForm(
  filters: Filters,
): z.input<typeof filterFormSchema> {
  return {
    ...filters,
    minPriceCents: priceText(filters.minPriceCents),
    maxPriceCents: priceText(filters.maxPriceCents),
  };
}
