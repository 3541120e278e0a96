import type { PageQuery } from '#domain/api/parameters';
import type { SaleSearch } from '#domain/api/sales';
import { remainingWindow } from '#domain/date-filter';
import { toTimestamp } from '#domain/fields';
import { MAX_SALE_PINS } from '#domain/limits';
import type { SalePin } from '#domain/sale';
import { overlaps } from '#domain/sale-dates';
import { newUntil } from '#domain/sale-state';
import { METRES_PER_KM } from '#domain/units';
import type { Context } from '../../../platform/context';
import { cutPage, decodeCursor, type Position } from '../../../platform/paging';
import type { Viewer } from '../../../policy/viewer';
import {
  marksOf,
  marksOnSale,
  type ViewerMarks,
} from '../../../policy/viewer-marks';
import { timeZoneAt } from '../../geo/places.service';
import { encodeCardPage } from './encoded-cards';
import type { LiveSale } from './live-sale';
import { currentLiveSales } from './live-sales';

/** In a city a page lies close by, so the search starts small and widens. */
const FIRST_STEP_M = 1250;
const WIDENING = { margin: 1.15, max: 3 };
const BEFORE_ALL: Position = [-1, ''];

interface Found {
  sale: LiveSale;
  metres: number;
}

const nearestFirst = (a: Found, b: Found) =>
  a.metres - b.metres || (a.sale.id < b.sale.id ? -1 : 1);

/** Far enough to find the rest, if they lie as close together as those found. */
function widen(step: number, shareFound: number): number {
  const factor = WIDENING.margin / Math.sqrt(shareFound);
  return Math.ceil(step * Math.min(factor, WIDENING.max));
}

function matcherFor(search: SaleSearch, marks: ViewerMarks, now: number) {
  const { category = [], date, onlyNew } = search;
  const days =
    date === 'any' ? null : remainingWindow(date, now, timeZoneAt(search));
  const isNew = (sale: LiveSale) =>
    now < newUntil(sale.createdAt) && !marks.opened.has(sale.id);

  return (sale: LiveSale) =>
    sale.schedule.endsAt > now &&
    !marks.blockedUsers.has(sale.sellerId) &&
    (!onlyNew || isNew(sale)) &&
    (!days || sale.schedule.dates.some(span => overlaps(span, days))) &&
    (category.length === 0 ||
      category.some(wanted => sale.categories.includes(wanted)));
}

/** The nearest matches beyond a position: at least `count`, if so many exist. */
async function findNearest(
  context: Context,
  search: SaleSearch,
  marks: ViewerMarks,
  count: number,
  [afterMetres, afterId]: Position = BEFORE_ALL,
): Promise<Found[]> {
  const liveSales = await currentLiveSales(context);
  const matches = matcherFor(search, marks, context.clock.now());
  const radiusM = search.radius * METRES_PER_KM;

  let step = FIRST_STEP_M;
  for (;;) {
    const reach = Math.min(Math.max(afterMetres, 0) + step, radiusM);
    const found: Found[] = [];
    liveSales.forEachWithin(search, reach, (sale, distance) => {
      const metres = Math.ceil(distance);
      const isBeyond =
        metres === afterMetres ? sale.id > afterId : metres > afterMetres;
      if (isBeyond && matches(sale)) {
        found.push({ sale, metres });
      }
    });
    if (found.length >= count || reach === radiusM) {
      return found.sort(nearestFirst);
    }
    step = widen(step, found.length / count);
  }
}

export async function listNearbySales(
  context: Context,
  viewer: Viewer,
  query: SaleSearch & PageQuery,
): Promise<Buffer> {
  const after = query.cursor ? decodeCursor(query.cursor) : undefined;
  const marks = await marksOf(context, viewer);
  const found = await findNearest(
    context,
    query,
    marks,
    query.limit + 1,
    after,
  );
  const page = cutPage(found, query.limit, ({ metres, sale }) => [
    metres,
    sale.id,
  ]);
  const results = page.results.map(({ sale }) => ({
    fields: [sale.cardFields, sale.schedule.cardFields],
    marks: marksOnSale(marks, sale.id),
  }));
  return encodeCardPage({ results, next: page.next });
}

export async function listSalePins(
  context: Context,
  viewer: Viewer,
  search: SaleSearch,
): Promise<SalePin[]> {
  const marks = await marksOf(context, viewer);
  const found = await findNearest(context, search, marks, MAX_SALE_PINS);
  return found.slice(0, MAX_SALE_PINS).map(({ sale }) => ({
    id: sale.id,
    lat: sale.lat,
    lng: sale.lng,
    addressBlurred: sale.addressBlurred,
    category: sale.categories[0] ?? 'other',
    createdAt: toTimestamp(sale.createdAt),
    endsAt: toTimestamp(sale.schedule.endsAt),
    opened: marks.opened.has(sale.id),
    visited: marks.visited.has(sale.id),
  }));
}
