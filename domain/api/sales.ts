import * as z from 'zod';
import { DATE_FILTERS } from '../date-filter';
import { idSchema } from '../fields';
import { MAX_SALES_OPENED_AT_ONCE } from '../limits';
import { saleCardSchema, salePinSchema, saleSchema } from '../sale';
import { newSaleSchema, saleChangesSchema } from '../sale-input';
import type { Api } from './endpoint';
import {
  areaQuery,
  idParams,
  pageOf,
  pageQuery,
  queryBoolean,
  queryCategories,
} from './parameters';

const saleSearchQuery = areaQuery.extend({
  category: queryCategories.optional(),
  date: z.enum(DATE_FILTERS).default('any'),
  onlyNew: queryBoolean.default(false),
});

export type SaleSearch = z.output<typeof saleSearchQuery>;

const saleIdsSchema = z.array(idSchema).max(MAX_SALES_OPENED_AT_ONCE);

const commaSeparatedSaleIds = z.preprocess(
  (value: readonly string[] | string) => String(value).split(','),
  saleIdsSchema,
);

export const salesApi = {
  listSales: {
    method: 'get',
    path: '/sales',
    summary: 'List the unfinished sales in an area, nearest first',
    access: 'anyone',
    query: saleSearchQuery.extend(pageQuery.shape),
    response: pageOf(saleCardSchema),
  },
  listSalePins: {
    method: 'get',
    path: '/sale-pins',
    summary: 'List a map pin for every sale that the same search finds',
    access: 'anyone',
    query: saleSearchQuery,
    response: z.object({ results: z.array(salePinSchema) }),
  },
  listMySales: {
    method: 'get',
    path: '/me/sales',
    summary: 'List your own sales of every status, newest first',
    access: 'account',
    query: pageQuery,
    response: pageOf(saleCardSchema),
  },
  createSale: {
    method: 'post',
    path: '/sales',
    summary: 'Post a sale',
    access: 'active',
    body: newSaleSchema,
    response: saleSchema,
  },
  getSale: {
    method: 'get',
    path: '/sales/:id',
    summary: 'Read a sale, without marking it opened',
    access: 'anyone',
    params: idParams,
    response: saleSchema,
  },
  changeSale: {
    method: 'patch',
    path: '/sales/:id',
    summary: 'Edit, publish, reveal, blur or end your sale',
    access: 'account',
    params: idParams,
    body: saleChangesSchema,
    response: saleSchema,
  },
  deleteSale: {
    method: 'delete',
    path: '/sales/:id',
    summary: 'Delete your sale',
    access: 'account',
    params: idParams,
  },
  markOpened: {
    method: 'put',
    path: '/opened',
    summary: 'Mark sales as opened, so that they are no longer new to you',
    access: 'account',
    body: z.object({ saleIds: saleIdsSchema }),
  },
  unmarkOpened: {
    method: 'delete',
    path: '/opened',
    summary: 'Undo that, for the sales named in the query or the body',
    access: 'account',
    query: z.object({ saleIds: commaSeparatedSaleIds.default([]) }),
    body: z.object({ saleIds: saleIdsSchema.default([]) }),
  },
} as const satisfies Api;
