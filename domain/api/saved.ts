import * as z from 'zod';
import { idSchema, timestampSchema } from '../fields';
import { itemCardSchema } from '../item';
import { saleCardSchema } from '../sale';
import type { Api } from './endpoint';
import { areaQuery, pageOf, pageQuery } from './parameters';

const targetTypeSchema = z.enum(['sale', 'item']);
const targetSchema = z.object({
  targetType: targetTypeSchema,
  targetId: idSchema,
});
const visitSchema = z.object({ saleId: idSchema });

const routeQuery = areaQuery.omit({ radius: true }).extend({
  day: z.iso.date().optional().describe('Otherwise the first of `days`'),
});

const routeStopSchema = z.object({
  sale: saleCardSchema,
  leg: z
    .object({
      distanceM: z.number(),
      durationS: z.number(),
      isStraightLine: z.boolean().describe('No road data covers it'),
    })
    .describe('From the stop before, between public points'),
  arrivesAt: timestampSchema.describe("With the sale's own offset"),
  isClosed: z.boolean().describe('It will have closed by then'),
});

const routePlanSchema = z.object({
  days: z.array(z.iso.date()).describe('Those with a saved sale to visit'),
  day: z.iso.date().nullable(),
  stops: z.array(routeStopSchema),
  leftOut: z.int().describe("How many of the day's furthest sales did not fit"),
});

export type RouteQuery = z.output<typeof routeQuery>;
export type RouteStop = z.infer<typeof routeStopSchema>;
export type RoutePlan = z.infer<typeof routePlanSchema>;
export type FavoriteTarget = z.infer<typeof targetSchema>;
export type FavoriteType = FavoriteTarget['targetType'];

export const savedApi = {
  listFavorites: {
    method: 'get',
    path: '/favorites',
    summary: 'List the sales or the items that you saved, latest first',
    access: 'account',
    query: pageQuery.extend({ targetType: targetTypeSchema }),
    response: pageOf(z.union([saleCardSchema, itemCardSchema])),
  },
  addFavorite: {
    method: 'put',
    path: '/favorites',
    summary: 'Save a sale or an item',
    access: 'active',
    body: targetSchema,
  },
  removeFavorite: {
    method: 'delete',
    path: '/favorites',
    summary: 'Take a sale or an item out of Saved',
    access: 'active',
    query: targetSchema,
  },
  planRoute: {
    method: 'get',
    path: '/favorites/route',
    summary: "Put a day's unvisited saved sales in driving order from a point",
    access: 'account',
    query: routeQuery,
    response: routePlanSchema,
  },
  markVisited: {
    method: 'put',
    path: '/visits',
    summary: 'Mark a sale as visited',
    access: 'active',
    body: visitSchema,
  },
  unmarkVisited: {
    method: 'delete',
    path: '/visits',
    summary: 'Mark a sale as not visited',
    access: 'active',
    query: visitSchema,
  },
} as const satisfies Api;
