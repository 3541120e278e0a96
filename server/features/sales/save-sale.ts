import { maskContacts } from '#domain/contact-masking';
import type { NewSale, SaleChanges } from '#domain/sale-input';
import { isEqual } from 'es-toolkit';
import type { Context } from '../../platform/context';
import { invalid } from '../../platform/errors';
import type { SaleRow } from '../../platform/tables/sales';
import { revokeGrantsOfSale } from '../../policy/address';
import { moveItemsWithSale } from '../items/sale-items';
import { attachPhotos } from '../media/photo-uses';
import { sendSaleNotices } from '../notifications/sale-notices';
import { announceSale } from './sale-events';
import { hasMoved, placeSale, type SalePlace } from './sale-place';
import { carryToZone, scheduleReveal, scheduleSale } from './sale-schedule';
import { storeSale } from './sales.store';

/** A sale as its seller wants it. Dates, blur and reveal stay if left out. */
export type WantedSale = Omit<NewSale, 'id' | 'status' | 'dates'> &
  Pick<SaleChanges, 'dates'> &
  Pick<SaleRow, 'id' | 'sellerId' | 'status'>;

/** The one path by which a seller's new or edited sale is stored. */
export async function saveSale(
  context: Context,
  wanted: WantedSale,
  stored: SaleRow | null,
): Promise<SaleRow> {
  const place = await placeSale(context, wanted.sellerId, wanted, stored);
  const before = stored && carryToZone(stored, place.timeZone);
  const sale = await buildSale(context, wanted, place, before);
  // A repeated request wakes no map and no calendar.
  if (stored && isEqual({ ...sale, updatedAt: stored.updatedAt }, stored)) {
    return stored;
  }

  await storeSale(context.db, sale);
  if (before) {
    await moveItemsWithSale(context, sale);
  }
  if (before && hasMoved(before, sale)) {
    await revokeGrantsOfSale(context.db, sale.id);
  }
  await sendSaleNotices(context, before, sale);
  await announceSale(context, sale, stored);
  return sale;
}

async function buildSale(
  context: Context,
  wanted: WantedSale,
  place: SalePlace,
  before: SaleRow | null,
): Promise<SaleRow> {
  const { id, sellerId, status, categories } = wanted;
  if (status === 'active' && categories.length === 0) {
    throw invalid({ categories: 'Choose at least one category.' });
  }
  const now = context.clock.now();
  const revision = { before, status, timeZone: place.timeZone, now };
  const schedule = scheduleSale(wanted.dates, revision);
  const holder = { holderType: 'sale', holderId: id } as const;

  return {
    id,
    sellerId,
    status,
    categories,
    title: maskContacts(wanted.title).text,
    pricingNotes: maskContacts(wanted.pricingNotes ?? '').text,
    photos: await attachPhotos(context, holder, sellerId, wanted.photos),
    ...place,
    ...schedule,
    ...scheduleReveal(wanted, schedule.dates, revision),
    moderation: before?.moderation ?? null,
    // The clock of the "new" marker starts at publication, and only then.
    createdAt: before?.status === 'active' ? before.createdAt : now,
    updatedAt: now,
  };
}
