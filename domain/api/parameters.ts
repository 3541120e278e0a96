import * as z from 'zod';
import type { Category } from '../categories';
import {
  categorySchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from '../fields';
import { PAGE_SIZE, RADIUS_KM } from '../limits';

const MAX_CURSOR_LENGTH = 300;

// A query string holds only text, while the typed client passes real values.

export function queryNumber(schema: z.ZodNumber) {
  return z.preprocess((value: number | string) => {
    const isText = typeof value === 'string' && value.trim() !== '';
    return isText ? Number(value) : value;
  }, schema);
}

export const queryBoolean = z.preprocess(
  (value: boolean | string) => String(value),
  z.stringbool(),
);

export const queryCategories = z
  .preprocess(
    (value: readonly Category[] | string) =>
      String(value)
        .toLowerCase()
        .match(/[^\s,]+/g) ?? [],
    z.array(categorySchema),
  )
  .describe('Comma-separated; any of them');

export const radiusKmSchema = z.number().min(RADIUS_KM.min).max(RADIUS_KM.max);

export const idParams = z.object({ id: idSchema });

export const areaQuery = z.object({
  lat: queryNumber(latitudeSchema),
  lng: queryNumber(longitudeSchema),
  radius: queryNumber(radiusKmSchema).default(RADIUS_KM.default).describe('km'),
});

export const pageQuery = z.object({
  cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
  limit: queryNumber(z.number().int().min(1).max(PAGE_SIZE.max)).default(
    PAGE_SIZE.default,
  ),
});

export function pageOf<Result extends z.ZodType>(result: Result) {
  return z.object({ results: z.array(result), next: z.string().nullable() });
}

export interface Page<Result> {
  results: Result[];
  next: string | null;
}

export type Area = z.output<typeof areaQuery>;
export type PageQuery = z.output<typeof pageQuery>;
