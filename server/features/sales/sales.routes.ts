import type { salesApi } from '#domain/api/sales';
import type { Routes } from '../route';
import { listNearbySales, listSalePins } from './nearby/nearby.service';
import { setOpened } from './opened';
import { toSale, toSaleCards } from './sale.view';
import { changeSale, createSale, deleteSale } from './sales.service';
import { findSalesOf, getVisibleSale, newestSalesFirst } from './sales.store';

export const salesRoutes: Routes<typeof salesApi> = {
  listSales: ({ context, viewer, query }) =>
    listNearbySales(context, viewer, query),

  listSalePins: async ({ context, viewer, query }) => ({
    results: await listSalePins(context, viewer, query),
  }),

  async listMySales({ context, viewer, query }) {
    const page = await newestSalesFirst(
      findSalesOf(context.db, viewer.id),
      query,
    );
    return {
      ...page,
      results: await toSaleCards(context, viewer, page.results),
    };
  },

  async createSale({ context, viewer, body }) {
    return toSale(context, viewer, await createSale(context, viewer, body));
  },

  async getSale({ context, viewer, params }) {
    const sale = await getVisibleSale(context.db, viewer, params.id);
    return toSale(context, viewer, sale);
  },

  async changeSale({ context, viewer, params, body }) {
    const sale = await changeSale(context, viewer, params.id, body);
    return toSale(context, viewer, sale);
  },

  deleteSale: ({ context, viewer, params }) =>
    deleteSale(context, viewer, params.id),

  markOpened: ({ context, viewer, body }) =>
    setOpened(context, viewer, body.saleIds, true),

  unmarkOpened: ({ context, viewer, query, body }) =>
    setOpened(context, viewer, [...query.saleIds, ...body.saleIds], false),
};
