import { metresBetween, type Point } from '#domain/geo';
import { parsePostalCode } from '#domain/postal-code';
import type { NewSale } from '#domain/sale-input';
import { mentionsAddress } from '#domain/street';
import type { Context } from '../../platform/context';
import { invalid } from '../../platform/errors';
import type { SaleRow } from '../../platform/tables/sales';
import { blurredPointFor } from '../../policy/blurred-point';
import { timeZoneAt, townAt } from '../geo/places.service';

/** A pin that moves less than this has been nudged, from porch to garage. */
const NUDGE_METRES = 75;

type Address = Pick<
  NewSale,
  'street' | 'postalCode' | 'exactLat' | 'exactLng' | 'pinApproximate'
>;

export type SalePlace = Awaited<ReturnType<typeof placeSale>>;

const pinOf = (address: Address): Point => ({
  lat: address.exactLat,
  lng: address.exactLng,
});

export async function placeSale(
  context: Context,
  sellerId: string,
  address: Address,
  before: SaleRow | null,
) {
  const postalCode = parsePostalCode(
    address.postalCode,
    context.settings.COUNTRY,
  );
  if (!postalCode) {
    throw invalid({ postalCode: 'This does not look like a postal code.' });
  }
  const pin = pinOf(address);
  const current = before && { lat: before.blurLat, lng: before.blurLng };
  const blurred = await blurredPointFor(
    context.db,
    sellerId,
    pin,
    'sale',
    current,
  );

  return {
    street: address.street,
    postalCode,
    exactLat: pin.lat,
    exactLng: pin.lng,
    pinApproximate: address.pinApproximate ?? false,
    timeZone: timeZoneAt(pin),
    blurLat: blurred.lat,
    blurLng: blurred.lng,
    town: await townAt(context, blurred),
  } satisfies Partial<SaleRow>;
}

export function hasMoved(before: Address, after: Address): boolean {
  const isSameHouse =
    before.street === after.street ||
    mentionsAddress(after.street, before.street);
  return (
    !isSameHouse || metresBetween(pinOf(before), pinOf(after)) > NUDGE_METRES
  );
}
