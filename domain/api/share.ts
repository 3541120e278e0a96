import * as z from 'zod';
import type { Api } from './endpoint';
import { idParams } from './parameters';

export const salePagePath = (saleId: string) => `/sale/${saleId}`;

/** Not under /sale/, which a phone would open in the app. */
export const saleCalendarPath = (saleId: string) =>
  `/sales/${saleId}/calendar.ics`;

export const shareApi = {
  getSalePage: {
    method: 'get',
    path: salePagePath(':id'),
    summary: 'Open a sale in the browser, with Open Graph tags for previews',
    access: 'anyone',
    // A mangled link still gets the app, which says that there is no such sale.
    params: z.object({ id: z.string().meta({ format: 'uuid' }) }),
    produces: 'text/html',
  },
  getSaleCalendar: {
    method: 'get',
    path: saleCalendarPath(':id'),
    summary: 'Read a sale as an iCalendar file, with an event for each block',
    access: 'anyone',
    params: idParams,
    produces: 'text/calendar',
  },
  getAppleAppLinks: {
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    summary: 'Read which links iOS opens in the app',
    access: 'anyone',
    produces: 'application/json',
  },
  getAndroidAppLinks: {
    method: 'get',
    path: '/.well-known/assetlinks.json',
    summary: 'Read which apps Android may open links in',
    access: 'anyone',
    produces: 'application/json',
  },
} as const satisfies Api;
