import { toTimestamp } from '#domain/fields';
import type { Sale, SaleCard, SaleMarks, SaleStatus } from '#domain/sale';
import type { Span } from '#domain/sale-dates';
import { publicPointOf } from '#domain/sale-state';
import { formatWithOffset } from '#domain/wall-clock';
import type { Context } from '../../platform/context';
import type { SaleRow } from '../../platform/tables/sales';
import { audienceOf, isOver, locationOf } from '../../policy/address';
import type { Viewer } from '../../policy/viewer';
import { marksOf, marksOnSale } from '../../policy/viewer-marks';
import { geohashOf } from '../geo/geohash';
import { listItemsOfSale } from '../items/sale-items';
import { getSeller } from '../sellers/seller.view';

function saleStatusOf(sale: SaleRow, now: number): SaleStatus {
  if (sale.moderation) {
    return 'hidden';
  }
  return isOver(sale, now) ? 'ended' : sale.status;
}

/** The part of a card that is the same for every viewer. */
export function toPublicCard(
  sale: SaleRow,
  now: number,
): Omit<SaleCard, keyof SaleMarks> {
  const { dateChange, revealAt, timeZone } = sale;
  const [{ url, placeholder }] = sale.photos;
  const toBlock = ({ start, end }: Span) => ({
    start: formatWithOffset(start, timeZone),
    end: formatWithOffset(end, timeZone),
  });

  return {
    id: sale.id,
    sellerId: sale.sellerId,
    title: sale.title,
    status: saleStatusOf(sale, now),
    createdAt: toTimestamp(sale.createdAt),
    cover: { url, placeholder },
    photoCount: sale.photos.length,
    categories: sale.categories,
    pricingNotes: sale.pricingNotes,
    dates: sale.dates.map(toBlock),
    dateChange: dateChange && {
      ...dateChange,
      was: dateChange.was.map(toBlock),
    },
    revealAt: revealAt === null ? null : formatWithOffset(revealAt, timeZone),
    ...locationOf(sale, 'public', now),
  };
}

export async function toSaleCards(
  context: Context,
  viewer: Viewer,
  sales: SaleRow[],
): Promise<SaleCard[]> {
  const marks = await marksOf(context, viewer);
  const now = context.clock.now();
  return sales.map(sale => ({
    ...toPublicCard(sale, now),
    ...marksOnSale(marks, sale.id),
  }));
}

export async function toSale(
  context: Context,
  viewer: Viewer,
  sale: SaleRow,
): Promise<Sale> {
  const [audience, marks, seller, items] = await Promise.all([
    audienceOf(context.db, viewer, sale),
    marksOf(context, viewer),
    getSeller(context.db, viewer, sale.sellerId),
    listItemsOfSale(context, viewer, sale.id),
  ]);
  const now = context.clock.now();
  const card = toPublicCard(sale, now);

  return {
    ...card,
    ...locationOf(sale, audience, now),
    ...marksOnSale(marks, sale.id),
    photos: sale.photos.map(photo => photo.url),
    photoDetails: sale.photos,
    geohash: geohashOf(publicPointOf(card)),
    updatedAt: toTimestamp(sale.updatedAt),
    seller,
    items,
  };
}
