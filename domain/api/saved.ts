import * as z from 'zod';
import { idSchema } from '../fields';
import { itemCardSchema } from '../item';
import { saleCardSchema } from '../sale';
import type { Api } from './endpoint';
import { pageOf, pageQuery } from './parameters';

const targetTypeSchema = z.enum(['sale', 'item']);
const targetSchema = z.object({
  targetType: targetTypeSchema,
  targetId: idSchema,
});
const visitSchema = z.object({ saleId: idSchema });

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
