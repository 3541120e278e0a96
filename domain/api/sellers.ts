import * as z from 'zod';
import { idSchema } from '../fields';
import { itemCardSchema } from '../item';
import { saleCardSchema } from '../sale';
import { sellerSchema } from '../user';
import type { Api } from './endpoint';
import { idParams, pageOf, pageQuery } from './parameters';

const followSchema = z.object({ sellerId: idSchema });

export const sellersApi = {
  getSeller: {
    method: 'get',
    path: '/sellers/:id',
    summary: "Read a seller's public profile",
    access: 'anyone',
    params: idParams,
    response: sellerSchema,
  },
  listSellerSales: {
    method: 'get',
    path: '/sellers/:id/sales',
    summary: "List a seller's unfinished sales, newest first",
    access: 'anyone',
    params: idParams,
    query: pageQuery,
    response: pageOf(saleCardSchema),
  },
  listSellerItems: {
    method: 'get',
    path: '/sellers/:id/items',
    summary: "List a seller's unsold items, newest first",
    access: 'anyone',
    params: idParams,
    query: pageQuery,
    response: pageOf(itemCardSchema),
  },
  listFollows: {
    method: 'get',
    path: '/follows',
    summary: 'List the sellers that you follow, latest first',
    access: 'account',
    query: pageQuery,
    response: pageOf(sellerSchema),
  },
  follow: {
    method: 'put',
    path: '/follows',
    summary: 'Follow a seller, to hear when they post',
    access: 'active',
    body: followSchema,
  },
  unfollow: {
    method: 'delete',
    path: '/follows',
    summary: 'Stop following a seller',
    access: 'active',
    query: followSchema,
  },
} as const satisfies Api;
