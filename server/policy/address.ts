import type { SaleLocation } from '#domain/sale';
import type { Knex } from 'knex';
import type { SaleRow } from '../platform/tables/sales';
import type { Identity } from './viewer';

/**
 * Who is asking. A `grantee` was sent the address. A `collector` is a grantee
 * reading that card in the thread of an item that is still for sale.
 */
export type Audience = 'public' | 'grantee' | 'collector' | 'seller';

export const isOver = (sale: SaleRow, now: number) =>
  sale.status === 'ended' || (sale.status === 'active' && sale.endsAt <= now);

function seesAddress(sale: SaleRow, audience: Audience, now: number): boolean {
  if (audience === 'seller' || audience === 'collector') {
    return true;
  }
  if (isOver(sale, now)) {
    return false;
  }
  const isRevealDue = sale.revealAt !== null && sale.revealAt <= now;
  return audience === 'grantee' || !sale.addressBlurred || isRevealDue;
}

/** The only way from a sale's row to a location that leaves the server. */
export function locationOf(
  sale: SaleRow,
  audience: Audience,
  now: number,
): SaleLocation {
  const { blurLat, blurLng, town, timeZone } = sale;
  const addressBlurred = !seesAddress(sale, 'public', now);
  const area = { addressBlurred, blurLat, blurLng, town, timeZone };
  if (!seesAddress(sale, audience, now)) {
    return area;
  }
  const { street, postalCode, exactLat, exactLng, pinApproximate } = sale;
  return { ...area, street, postalCode, exactLat, exactLng, pinApproximate };
}

export async function audienceOf(
  db: Knex,
  viewer: Identity,
  sale: SaleRow,
): Promise<Audience> {
  if (viewer.kind === 'guest') {
    return 'public';
  }
  if (viewer.id === sale.sellerId) {
    return 'seller';
  }
  const grant = await db('addressGrants')
    .where({ saleId: sale.id, userId: viewer.id })
    .first();
  return grant ? 'grantee' : 'public';
}

export async function grantAddress(db: Knex, saleId: string, userId: string) {
  await db('addressGrants').insert({ saleId, userId }).onConflict().ignore();
}

export async function revokeGrantsOfSale(db: Knex, saleId: string) {
  await db('addressGrants').where({ saleId }).delete();
}

/** Takes back every address that the seller sent to the user. */
export async function revokeGrantsTo(
  db: Knex,
  userId: string,
  sellerId: string,
) {
  await db('addressGrants')
    .where({ userId })
    .whereIn('saleId', db('sales').select('id').where({ sellerId }))
    .delete();
}
