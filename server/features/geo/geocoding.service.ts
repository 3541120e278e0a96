import type { Place, TypedAddress } from '#domain/api/geo';
import { roundPoint, type Point } from '#domain/geo';
import { districtOf, parsePostalCode } from '#domain/postal-code';
import type { Context } from '../../platform/context';
import { invalid, Refusal } from '../../platform/errors';
import { mostPrecise, type Finding } from './geocoding/finding';
import {
  findPostalCodeInNominatim,
  findStreetInNominatim,
} from './geocoding/nominatim';
import { centreOfPostalCode } from './geocoding/postal-areas';
import { searchRegions, type AddressQuery } from './geocoding/street-search';
import { completeStreet } from './geocoding/suggestions';
import { timeZoneAt, townAt } from './places.service';
import { currentRegions } from './regions';

const PIN_DECIMALS = 6;
const UNKNOWN_CODE = 'We could not find that postal code.';

async function findPostalCentre(context: Context, query: AddressQuery) {
  const { NOMINATIM_URL } = context.settings;
  const known = centreOfPostalCode(
    currentRegions(context),
    query.postalCode,
    query.country,
  );
  if (known || !NOMINATIM_URL) {
    return known;
  }
  return findPostalCodeInNominatim(NOMINATIM_URL, query).catch(error => {
    context.log.warn({ err: error }, 'Nominatim failed');
    throw new Refusal(
      503,
      'unavailable',
      'Addresses cannot be looked up right now.',
    );
  });
}

/** The imported regions answer first, since they forgive typos. */
async function findStreet(
  context: Context,
  query: AddressQuery,
  centre: Point,
) {
  const { NOMINATIM_URL } = context.settings;
  const local = searchRegions(currentRegions(context), query);
  if (!NOMINATIM_URL || (local && local.precision !== 'street')) {
    return local;
  }
  const remote = await findStreetInNominatim(
    NOMINATIM_URL,
    query,
    centre,
  ).catch(error => {
    context.log.warn({ err: error }, 'Nominatim failed');
    return undefined;
  });
  return mostPrecise([local, remote].filter(found => found !== undefined))[0];
}

export async function geocode(
  context: Context,
  typed: TypedAddress,
): Promise<Place> {
  const country = context.settings.COUNTRY;
  const postalCode = parsePostalCode(typed.postalCode, country);
  if (!postalCode) {
    throw invalid({ postalCode: 'That does not look like a postal code.' });
  }
  const query = { street: typed.street, postalCode, country };
  const centre = await findPostalCentre(context, query);
  if (!centre) {
    throw new Refusal(404, 'not_found', UNKNOWN_CODE, {
      postalCode: UNKNOWN_CODE,
    });
  }

  const onStreet = query.street
    ? await findStreet(context, query, centre)
    : undefined;
  const found: Finding = onStreet ?? { ...centre, precision: 'postal' };
  return {
    ...roundPoint(found, PIN_DECIMALS),
    precision: found.precision,
    postalCode: found.postalCode ?? postalCode,
    town: found.town || (await townAt(context, found)),
    timeZone: timeZoneAt(found),
  };
}

export function suggestStreets(
  context: Context,
  typed: TypedAddress,
): string[] {
  const postalCode = parsePostalCode(
    typed.postalCode,
    context.settings.COUNTRY,
  );
  if (!postalCode) {
    return [];
  }
  const stretches = currentRegions(context).flatMap(region =>
    region.stretchesIn(districtOf(postalCode)),
  );
  return completeStreet(typed.street, stretches);
}
