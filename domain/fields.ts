import * as z from 'zod';
import { CATEGORIES } from './categories';

export const idSchema = z.guid('Expected a uuid.').toLowerCase();
export const timestampSchema = z.iso.datetime({ offset: true });
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const categorySchema = z.enum(CATEGORIES);

export const pointSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
});

export const toTimestamp = (time: number) => new Date(time).toISOString();
