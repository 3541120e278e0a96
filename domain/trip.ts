import { metresBetween, type Point } from './geo';
import type { SaleCard, SaleLocation } from './sale';
import { hoursAt, type Schedule } from './sale-hours';
import { exactPointOf, publicPointOf } from './sale-state';

/** A pin nudged along the same driveway is still the same place. */
const SAME_PLACE_METRES = 30;

export type TripWarning =
  'newPlace' | 'newDates' | 'closedNow' | 'closesBeforeArrival';

type TripSale = Schedule & SaleLocation;

/** "12 Example Lane, Pikesville, 21208", for a viewer who may see it. */
export function addressOf({ street, town, postalCode }: SaleLocation) {
  if (street === undefined) {
    return null;
  }
  // The street is kept as it was typed, which may be the whole address.
  const [, ...typedAfterStreet] = street.toLowerCase().split(',');
  const isMissing = (part = '') =>
    part !== '' && !typedAfterStreet.join().includes(part.toLowerCase());
  return [street, ...[town, postalCode].filter(isMissing)].join(', ');
}

/** The house if this viewer may see it, otherwise the blurred point. */
export const knownPointOf = (location: SaleLocation): Point =>
  exactPointOf(location) ?? publicPointOf(location);

/** An approximate pin may be a postal code's centre: nobody is sent there. */
export function destinationOf(location: SaleLocation): Point | string | null {
  return location.pinApproximate ? addressOf(location) : exactPointOf(location);
}

function hasNewPlace(seen: SaleLocation, latest: SaleLocation): boolean {
  const from = destinationOf(seen);
  const to = destinationOf(latest);
  if (from === null || to === null) {
    return false;
  }
  return typeof from === 'string' || typeof to === 'string'
    ? addressOf(seen) !== addressOf(latest)
    : metresBetween(from, to) > SAME_PLACE_METRES;
}

/** Longer hours or an added day spoil nobody's plan. */
function hasLostHours(
  seen: SaleCard['dates'],
  latest: Schedule,
  now: number,
): boolean {
  return seen
    .filter(({ end }) => now < Date.parse(end))
    .some(({ start, end }) => {
      const hours = hoursAt(latest, Math.max(now, Date.parse(start)));
      return (
        hours.phase !== 'open' || Date.parse(hours.block.end) < Date.parse(end)
      );
    });
}

/** What to tell a shopper who saw `seen` before they drive to `latest`. */
export function findTripWarnings(
  seen: TripSale,
  latest: TripSale,
  { now, arrival }: { now: number; arrival: number },
): TripWarning[] {
  const warnings: TripWarning[] = [];
  if (hasNewPlace(seen, latest)) {
    warnings.push('newPlace');
  }
  if (hasLostHours(seen.dates, latest, now)) {
    warnings.push('newDates');
  }
  if (hoursAt(latest, now).phase !== 'open') {
    warnings.push('closedNow');
  } else if (hoursAt(latest, arrival).phase !== 'open') {
    warnings.push('closesBeforeArrival');
  }
  return warnings;
}
