import type { savedApi } from '#domain/api/saved';
import { toItemPage } from '../items/item.view';
import type { Routes } from '../route';
import { toSaleCards } from '../sales/sale.view';
import { planSavedRoute } from './route-plan.service';
import {
  addFavorite,
  markVisited,
  removeFavorite,
  unmarkVisited,
} from './saved.service';
import { latestSavedFirst } from './saved.store';

export const savedRoutes: Routes<typeof savedApi> = {
  async listFavorites({ context, viewer, query }) {
    if (query.targetType === 'item') {
      const items = await latestSavedFirst(context.db, viewer, 'item', query);
      return toItemPage(context, viewer, items);
    }
    const sales = await latestSavedFirst(context.db, viewer, 'sale', query);
    return {
      ...sales,
      results: await toSaleCards(context, viewer, sales.results),
    };
  },

  addFavorite: ({ context, viewer, body }) =>
    addFavorite(context, viewer, body),

  removeFavorite: ({ context, viewer, query }) =>
    removeFavorite(context, viewer, query),

  planRoute: ({ context, viewer, query }) =>
    planSavedRoute(context, viewer, query),

  markVisited: ({ context, viewer, body }) =>
    markVisited(context, viewer, body.saleId),

  unmarkVisited: ({ context, viewer, query }) =>
    unmarkVisited(context, viewer, query.saleId),
};
