import * as z from 'zod';
import { itemCardSchema, itemSchema } from '../item';
import { itemChangesSchema, newItemSchema } from '../item-input';
import { TEXT_LENGTH } from '../limits';
import { priceTextSchema } from '../price';
import { lineSchema } from '../text';
import type { Api } from './endpoint';
import {
  areaQuery,
  idParams,
  pageOf,
  pageQuery,
  queryCategories,
} from './parameters';

/** Read into cents. */
const queryPrice = z
  .preprocess(
    (value: number | string) => String(value).trim() || undefined,
    priceTextSchema.optional(),
  )
  .optional()
  .describe('Inclusive, in whole currency units: 10 means $10');

const itemSearchQuery = areaQuery
  .extend({
    category: queryCategories.optional(),
    q: lineSchema(TEXT_LENGTH.search).optional(),
    minPrice: queryPrice,
    maxPrice: queryPrice,
    ...pageQuery.shape,
  })
  .refine(({ minPrice = 0, maxPrice = Infinity }) => minPrice <= maxPrice, {
    path: ['minPrice'],
    message: 'The minimum must not be above the maximum.',
  });

export type ItemSearch = z.output<typeof itemSearchQuery>;

export const itemsApi = {
  listItems: {
    method: 'get',
    path: '/items',
    summary: 'Search the unsold items in an area, nearest first',
    access: 'anyone',
    query: itemSearchQuery,
    response: pageOf(itemCardSchema),
  },
  listMyItems: {
    method: 'get',
    path: '/me/items',
    summary: 'List your own items of every status, newest first',
    access: 'account',
    query: pageQuery,
    response: pageOf(itemCardSchema),
  },
  createItem: {
    method: 'post',
    path: '/items',
    summary: 'List an item at one of your sales, a point or a postal code',
    access: 'active',
    body: newItemSchema,
    response: itemSchema,
  },
  getItem: {
    method: 'get',
    path: '/items/:id',
    summary: 'Read an item',
    access: 'anyone',
    params: idParams,
    response: itemSchema,
  },
  changeItem: {
    method: 'patch',
    path: '/items/:id',
    summary: 'Edit your item, or mark it sold',
    access: 'account',
    params: idParams,
    body: itemChangesSchema,
    response: itemSchema,
  },
  deleteItem: {
    method: 'delete',
    path: '/items/:id',
    summary: 'Delete your item',
    access: 'account',
    params: idParams,
  },
} as const satisfies Api;
