import { omit } from 'es-toolkit';
import type { Point } from './geo';
import { NEW_SALE_WINDOW_MS } from './limits';
import type { Sale, SaleCard, SaleLocation, SalePin } from './sale';

/** The moment at which a sale stops being new, even unopened. */
export const newUntil = (publishedAt: number) =>
  publishedAt + NEW_SALE_WINDOW_MS;

export function isNewSale(
  sale: Pick<SaleCard, 'createdAt' | 'opened'>,
  now: number,
): boolean {
  return !sale.opened && now < newUntil(Date.parse(sale.createdAt));
}

/** Also true of a cached sale whose last block has ended since. */
export function hasEnded(
  sale: Pick<SaleCard, 'status' | 'dates'>,
  now: number,
): boolean {
  return (
    sale.status === 'ended' ||
    sale.dates.every(block => Date.parse(block.end) <= now)
  );
}

/** The house, for a viewer who may see it. */
export function exactPointOf(location: SaleLocation): Point | null {
  const { exactLat, exactLng } = location;
  if (exactLat === undefined || exactLng === undefined) {
    return null;
  }
  return { lat: exactLat, lng: exactLng };
}

/** The point that lists and the Map use, the same for every viewer. */
export function publicPointOf(location: SaleLocation): Point {
  const revealedPoint = location.addressBlurred ? null : exactPointOf(location);
  return revealedPoint ?? { lat: location.blurLat, lng: location.blurLng };
}

export function pinOf(card: SaleCard): SalePin {
  const { id, addressBlurred, createdAt, opened, visited } = card;
  return {
    id,
    ...publicPointOf(card),
    addressBlurred,
    category: card.categories[0] ?? 'other',
    createdAt,
    endsAt: card.dates.at(-1)?.end ?? createdAt,
    opened,
    visited,
  };
}

/** A cached sale, for a viewer who has since lost the right to its address. */
export function withoutAddress(sale: SaleCard & Partial<Sale>) {
  const rest = omit(sale, [
    'street',
    'postalCode',
    'exactLat',
    'exactLng',
    'pinApproximate',
  ]);
  return { ...rest, addressBlurred: true };
}

/**
 * A list may have brought news since the whole sale was fetched. No card holds
 * an address that was shared in private, so that stays unless the sale moved.
 */
export function withLaterCard(sale: Sale, card: SaleCard) {
  const isSamePlace =
    sale.blurLat === card.blurLat && sale.blurLng === card.blurLng;
  const lasting =
    sale.addressBlurred && isSamePlace ? sale : withoutAddress(sale);
  return { ...lasting, ...card };
}
