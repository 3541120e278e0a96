import type { NewSale, SaleChanges } from '#domain/sale-input';
import { DAY_MS } from '#domain/units';
import { omit } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { inTransaction, type Context } from '../../platform/context';
import { conflict, invalid, notFound } from '../../platform/errors';
import { spendQuota, type Quota } from '../../platform/quota';
import type { SaleRow } from '../../platform/tables/sales';
import { isOver } from '../../policy/address';
import { claimPostId } from '../../policy/post-ids';
import { requireAccess, type Member } from '../../policy/viewer';
import { releasePhotos } from '../media/photo-uses';
import { announceSale } from './sale-events';
import {
  clearRevealsAfter,
  findSalesOf,
  lockSale,
  removeSale,
} from './sales.store';
import { saveSale, type WantedSale } from './save-sale';

const NEW_SALES: Quota = {
  name: 'sales',
  max: 30,
  windowMs: DAY_MS,
  message: 'You have posted many sales today. Try again tomorrow.',
};

const SALE_EDITS: Quota = {
  name: 'sale-edits',
  max: 500,
  windowMs: DAY_MS,
  message: 'You have made many edits today. Try again tomorrow.',
};

export function createSale(
  outer: Context,
  seller: Member,
  input: NewSale,
): Promise<SaleRow> {
  const { id = randomUUID(), status = 'active' } = input;
  const key = { id, sellerId: seller.id };
  return inTransaction(outer, async context => {
    const earlier = await claimPostId(context.db, key, lockSale);
    if (earlier) {
      return earlier;
    }
    await spendQuota(context, NEW_SALES, seller.id);
    return saveSale(context, { ...input, ...key, status }, null);
  });
}

export function changeSale(
  outer: Context,
  seller: Member,
  id: string,
  changes: SaleChanges,
): Promise<SaleRow> {
  return inTransaction(outer, async context => {
    if (!onlyWithdraws(changes)) {
      requireAccess(seller, 'active');
      await spendQuota(context, SALE_EDITS, seller.id);
    }
    const before = await lockOwnSale(context, seller, id);
    if (isOver(before, context.clock.now())) {
      if (onlyWithdraws(changes)) {
        return before;
      }
      throw conflict('This sale has ended. Post it again to make changes.');
    }
    checkStatusChange(before.status, changes.status);
    return saveSale(context, { ...asWanted(before), ...changes }, before);
  });
}

export function deleteSale(outer: Context, seller: Member, id: string) {
  return inTransaction(outer, async context => {
    await erase(context, await lockOwnSale(context, seller, id));
  });
}

/** Part of the transaction that deletes an account. */
export async function deleteSalesOf(context: Context, sellerId: string) {
  for (const sale of await findSalesOf(context.db, sellerId)) {
    await erase(context, sale);
  }
}

/** Part of the transaction that suspends an account. */
export async function cancelTimedReveals(context: Context, sellerId: string) {
  const { db, clock } = context;
  for (const sale of await clearRevealsAfter(db, sellerId, clock.now())) {
    await announceSale(context, sale);
  }
}

async function erase(context: Context, sale: SaleRow) {
  await removeSale(context.db, sale.id);
  await releasePhotos(context, { holderType: 'sale', holderId: sale.id });
  await announceSale(context, sale);
}

async function lockOwnSale({ db }: Context, seller: Member, id: string) {
  const sale = await lockSale(db, id);
  if (sale?.sellerId !== seller.id) {
    throw notFound();
  }
  return sale;
}

/** Blurring and ending protect the seller, so nothing may stand in their way. */
function onlyWithdraws(changes: SaleChanges): boolean {
  const {
    status = 'ended',
    addressBlurred = true,
    revealAt,
    ...edits
  } = changes;
  return (
    status === 'ended' &&
    addressBlurred &&
    !revealAt &&
    Object.keys(edits).length === 0
  );
}

function checkStatusChange(from: SaleRow['status'], to = from) {
  if (from === 'active' && to === 'draft') {
    throw invalid({ status: 'A published sale cannot go back to draft.' });
  }
  if (from === 'draft' && to === 'ended') {
    throw invalid({ status: 'A draft cannot be ended. Delete it instead.' });
  }
}

function asWanted(sale: SaleRow): WantedSale {
  return {
    ...omit(sale, ['dates', 'addressBlurred', 'revealAt']),
    photos: sale.photos.map(photo => photo.url),
  };
}
