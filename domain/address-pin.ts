import type { Place, Precision, TypedAddress } from './api/geo';
import { metresBetween, type Point } from './geo';
import { cleanLine } from './text';

/** A fix that is vaguer than this could mark a neighbour's house. */
export const MAX_PIN_ACCURACY_M = 75;

/** How far from a geocoder's answer the house can plausibly be. */
const REACH_METRES: Record<Precision, number> = {
  house: 100,
  interpolated: 300,
  street: 3000,
  postal: 25_000,
};

/** Where a seller's form takes their house to be. */
export interface Pin extends Point {
  /** The `addressKey` of the address that it marks. */
  address: string;
  placedBy: 'geocoder' | 'hand' | 'gps';
  isConfirmed: boolean;
  /** It marks only the street or the area, so directions must not lead to it. */
  isApproximate?: boolean;
  locality?: Pick<Place, 'town' | 'timeZone'>;
}

/** Equal for addresses that differ only in case, spacing or punctuation. */
export const addressKey = ({ postalCode, street }: TypedAddress) =>
  [postalCode, street]
    .map(part => cleanLine(part.replace(/[.,]/g, ' ')).toLowerCase())
    .join('|');

export const marksAddress = (pin: Pin | null, address: TypedAddress) =>
  pin?.address === addressKey(address);

/**
 * The pin once the geocoder has answered. One that the seller placed for this
 * address stays as it is; one that they placed for another stays if it is still
 * plausible, but must be confirmed again.
 */
export function pinAfterLookup(
  pin: Pin | null,
  typed: TypedAddress,
  place: Place,
): Pin {
  const { lat, lng, precision, town, timeZone } = place;
  const answer = { address: addressKey(typed), locality: { town, timeZone } };

  if (pin && pin.placedBy !== 'geocoder') {
    if (marksAddress(pin, typed)) {
      return { ...pin, ...answer };
    }
    const isPlausible = metresBetween(pin, place) <= REACH_METRES[precision];
    if (isPlausible && !pin.isApproximate) {
      return { ...pin, ...answer, isConfirmed: false };
    }
  }
  const isAtHouse = precision === 'house' || precision === 'interpolated';
  return {
    lat,
    lng,
    ...answer,
    placedBy: 'geocoder',
    isConfirmed: isAtHouse,
    isApproximate: !isAtHouse,
  };
}
