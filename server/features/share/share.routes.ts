import type { shareApi } from '#domain/api/share';
import { notFound } from '../../platform/errors';
import type { Routes } from '../route';
import { describeAndroidLinks, describeAppleLinks } from './app-links';
import { writeCalendar } from './calendar';
import { writeSalePage } from './sale-page';
import { findSharedSale } from './shared-sale';

export const shareRoutes: Routes<typeof shareApi> = {
  async getSalePage({ context, params, origin }) {
    const sale = await findSharedSale(context, params.id);
    return {
      status: sale ? 200 : 404,
      body: await writeSalePage(sale, origin),
    };
  },

  async getSaleCalendar({ context, params, origin }) {
    const sale = await findSharedSale(context, params.id);
    if (!sale) {
      throw notFound();
    }
    return {
      body: writeCalendar(sale, origin),
      // Inline, so that Safari offers to add the events instead of saving a file.
      headers: { 'Content-Disposition': 'inline; filename="yard-sale.ics"' },
    };
  },

  getAppleAppLinks: ({ context }) => ({
    body: JSON.stringify(describeAppleLinks(context.settings)),
  }),

  getAndroidAppLinks: ({ context }) => ({
    body: JSON.stringify(describeAndroidLinks(context.settings)),
  }),
};
