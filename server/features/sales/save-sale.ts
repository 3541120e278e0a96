import { maskContacts } from '#domain/contact-masking';
import type { NewSale } from '#domain/sale-input';
import type { Context } from '../../platform/context';
import { invalid } from '../../platform/errors';
import type { SaleRow } from '../../platform/tables/sales';
import { revokeGrantsOfSale } from '../../policy/address';
import { moveItemsWithSale } from '../items/sale-items';
import { attachPhotos } from '../media/photo-uses';
import { sendSaleNotices } from '../notifications/sale-notices';
import { announceSale } from './sale-events';
import { hasMoved, placeSale } from './sale-place';
import { scheduleReveal, scheduleSale } from './sale-schedule';
import { storeSale } from './sales.store';

/** The whole of a sale as its seller wants it. */
export type WantedSale = Omit<NewSale, 'id' | 'status'> &
  Pick<SaleRow, 'id' | 'sellerId' | 'status'>;

/** The one path by which a seller's new or edited sale is stored. */
export async function saveSale(
  context: Context,
  wanted: WantedSale,
  before: SaleRow | null,
): Promise<SaleRow> {
  const sale = await buildSale(context, wanted, before);
  await storeSale(context.db, sale);
  if (before) {
    await moveItemsWithSale(context, sale);
  }
  await sendSaleNotices(context, before, sale);
  if (before && hasMoved(before, sale)) {
    await revokeGrantsOfSale(context.db, sale.id);
  }
  await announceSale(context, sale, before);
  return sale;
}

async function buildSale(
  context: Context,
  wanted: WantedSale,
  before: SaleRow | null,
): Promise<SaleRow> {
  const { id, sellerId, status, categories } = wanted;
  if (status === 'active' && categories.length === 0) {
    throw invalid({ categories: 'Choose at least one category.' });
  }
  const now = context.clock.now();
  const place = await placeSale(context, sellerId, wanted);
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
