import type { sellersApi } from '#domain/api/sellers';
import { shownToPublic } from '../../policy/visibility';
import { toPublicUser } from '../accounts/user.view';
import { toItemPage } from '../items/item.view';
import { findItemsOf, newestItemsFirst } from '../items/items.store';
import type { Routes } from '../route';
import { toSaleCards } from '../sales/sale.view';
import { findSalesOf, newestSalesFirst } from '../sales/sales.store';
import { follow } from './follows';
import { getSeller } from './seller.view';
import {
  eraseFollow,
  latestFollowedFirst,
  requireVisibleSeller,
} from './sellers.store';

export const sellersRoutes: Routes<typeof sellersApi> = {
  async getSeller({ context, viewer, params }) {
    await requireVisibleSeller(context.db, viewer, params.id);
    return getSeller(context.db, viewer, params.id);
  },

  async listSellerSales({ context, viewer, params, query }) {
    await requireVisibleSeller(context.db, viewer, params.id);
    const unfinished = findSalesOf(context.db, params.id)
      .whereNot({ status: 'ended' })
      .where('endsAt', '>', context.clock.now())
      .where(shownToPublic('sales'));
    const page = await newestSalesFirst(unfinished, query);
    return {
      ...page,
      results: await toSaleCards(context, viewer, page.results),
    };
  },

  async listSellerItems({ context, viewer, params, query }) {
    await requireVisibleSeller(context.db, viewer, params.id);
    const unsold = findItemsOf(context.db, params.id)
      .where({ status: 'active' })
      .where(shownToPublic('items'));
    return toItemPage(context, viewer, await newestItemsFirst(unsold, query));
  },

  async listFollows({ context, viewer, query }) {
    const page = await latestFollowedFirst(context.db, viewer, query);
    const results = page.results.map(seller => ({
      ...toPublicUser(seller),
      following: true,
    }));
    return { ...page, results };
  },

  follow: ({ context, viewer, body }) => follow(context, viewer, body.sellerId),

  unfollow: ({ context, viewer, query }) =>
    eraseFollow(context.db, viewer.id, query.sellerId),
};
