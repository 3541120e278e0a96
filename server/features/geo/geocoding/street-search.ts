import { metresBetween } from '#domain/geo';
import { districtOf } from '#domain/postal-code';
import { readStreet, type Ending, type StreetReading } from '#domain/street';
import { likeness, type Likeness } from '#domain/street-name';
import { buildingNumbers } from '#domain/street-number';
import { wordsOf } from '#domain/street-words';
import type { Region, SpelledStretch } from '../../../region/region.store';
import { mostPrecise, preferring, type Finding } from './finding';
import { locateNumber, SAME_HOUSE_M } from './house-numbers';
import { districtsAround } from './postal-areas';

export interface AddressQuery {
  street: string;
  postalCode: string;
  country: string;
}

interface Match {
  region: Region;
  stretch: SpelledStretch;
  reading: StreetReading;
  doubt: number;
}

/**
 * Only the least doubtful streets are searched for the number. If the typed
 * street exists but lacks it, a similar street that has it is still not meant.
 * Nor is one that takes both a typo and a wrong postal code to reach.
 */
const DOUBT: Record<'inDistrict' | 'nextDoor', Record<Likeness, number>> = {
  inDistrict: { same: 0, partial: 10, typo: 30, partialTypo: 40 },
  nextDoor: { same: 20, partial: 50, typo: Infinity, partialTypo: Infinity },
};
const DOUBT_OF_ENDING: Record<Ending, number> = {
  whole: 0,
  likely: 100,
  guessed: 200,
};

/** In "12 W Lake Avenue", W is no flat of a house on East Lake Avenue. */
const ENDS_IN_DIRECTION = /\d[nsewo]$/;

const isFarFetched = ({ number, ending }: StreetReading) =>
  ending === 'guessed' || ENDS_IN_DIRECTION.test(number ?? '');

function doubtOf(
  reading: StreetReading,
  stretch: SpelledStretch,
  district: string,
) {
  const fit = likeness(reading.name, stretch.spelling);
  if (!fit || (fit !== 'same' && isFarFetched(reading))) {
    return Infinity;
  }
  const place = stretch.district === district ? 'inDistrict' : 'nextDoor';
  return DOUBT[place][fit];
}

function bestMatches(regions: Region[], query: AddressQuery): Match[] {
  const district = districtOf(query.postalCode);
  const nearby = districtsAround(regions, district, query.country);
  const readings = readStreet(
    query.street,
    nearby.map(({ area }) => area.town),
  );

  const matches: Match[] = [];
  for (const [order, reading] of readings.entries()) {
    const ownDoubt = DOUBT_OF_ENDING[reading.ending] + order / readings.length;
    if (matches.some(({ doubt }) => doubt < ownDoubt)) {
      continue;
    }
    for (const { region, area } of nearby) {
      for (const stretch of region.stretchesIn(area.code)) {
        const doubt = ownDoubt + doubtOf(reading, stretch, district);
        if (doubt < Infinity) {
          matches.push({ region, stretch, reading, doubt });
        }
      }
    }
  }
  const least = Math.min(...matches.map(({ doubt }) => doubt));
  return matches.filter(({ doubt }) => doubt === least);
}

function locate(
  { region, stretch, reading }: Match,
  query: AddressQuery,
): Finding[] {
  const { number } = reading;
  const spellings = number ? buildingNumbers(number, query.country) : [];
  const numbers = ENDS_IN_DIRECTION.test(number ?? '')
    ? spellings.slice(0, 1)
    : spellings;
  const found = locateNumber(
    region,
    stretch.streetId,
    numbers,
    districtOf(query.postalCode),
  );
  return [
    ...found,
    { lat: stretch.lat, lng: stretch.lng, precision: 'street' },
  ];
}

const spaced = (text: string) => ` ${wordsOf(text).join(' ')} `;

/** Undefined when no street fits, or several fit and nothing tells them apart. */
export function searchRegions(
  regions: Region[],
  query: AddressQuery,
): Finding | undefined {
  const findings = bestMatches(regions, query).flatMap(match =>
    locate(match, query).map(finding => ({
      ...finding,
      stretch: match.stretch,
    })),
  );
  const inBlock = preferring(
    mostPrecise(findings),
    ({ postalCode }) => postalCode === query.postalCode,
  );
  const onSide = preferring(inBlock, ({ isFromOpposite }) => !isFromOpposite);
  const [best, ...rivals] = preferring(onSide, ({ town }) =>
    spaced(query.street).includes(spaced(town ?? '')),
  );
  if (!best) {
    return undefined;
  }
  const distant = rivals.filter(
    rival => metresBetween(best, rival) > SAME_HOUSE_M,
  );
  if (distant.length === 0) {
    return best;
  }
  const { lat, lng, spelling } = best.stretch;
  const isOneName = distant.every(
    ({ stretch }) => stretch.spelling.key === spelling.key,
  );
  return isOneName ? { lat, lng, precision: 'street' } : undefined;
}
