import type { itemsApi } from '#domain/api/items';
import type { Routes } from '../route';
import { toItem, toItemPage } from './item.view';
import { changeItem, createItem, deleteItem } from './items.service';
import { findItemsOf, getVisibleItem, newestItemsFirst } from './items.store';
import { searchItems } from './search/search.service';

export const itemsRoutes: Routes<typeof itemsApi> = {
  async listItems({ context, viewer, query }) {
    const page = await searchItems(context, viewer, query);
    return toItemPage(context, viewer, page);
  },

  async listMyItems({ context, viewer, query }) {
    const own = findItemsOf(context.db, viewer.id);
    return toItemPage(context, viewer, await newestItemsFirst(own, query));
  },

  async createItem({ context, viewer, body }) {
    return toItem(context, viewer, await createItem(context, viewer, body));
  },

  async getItem({ context, viewer, params }) {
    const item = await getVisibleItem(context.db, viewer, params.id);
    return toItem(context, viewer, item);
  },

  async changeItem({ context, viewer, params, body }) {
    const item = await changeItem(context, viewer, params.id, body);
    return toItem(context, viewer, item);
  },

  deleteItem: ({ context, viewer, params }) =>
    deleteItem(context, viewer, params.id),
};
