import { metresBetween, type Point } from '#domain/geo';
import { districtOf, parsePostalCode } from '#domain/postal-code';
import { plainStreet, readStreet } from '#domain/street';
import { likeness, spellingsOf } from '#domain/street-name';
import { buildingNumbers, parseHouseNumber } from '#domain/street-number';
import * as z from 'zod';
import { askEngine } from '../engine-client';
import { mostPrecise, preferring, type Finding } from './finding';
import type { AddressQuery } from './street-search';

/** Nominatim may ignore the postal code, and answer from a distant town. */
const NEIGHBOURING_M = 10_000;

const degreesSchema = z.string().transform(Number).pipe(z.number());

const resultSchema = z.object({
  lat: degreesSchema,
  lon: degreesSchema,
  osm_type: z.string().nullish(),
  category: z.string().optional(),
  address: z.record(z.string(), z.string()).default({}),
});

type Result = z.infer<typeof resultSchema>;

async function search(
  baseUrl: string,
  { street, postalCode, country }: AddressQuery,
) {
  const parameters = new URLSearchParams({
    ...(street && { street }),
    postalcode: postalCode,
    countrycodes: country.toLowerCase(),
    format: 'jsonv2',
    addressdetails: '1',
  });
  return z
    .array(resultSchema)
    .parse(await askEngine(`${baseUrl}/search?${parameters}`));
}

function describe({ lat, lon, address }: Result, country: string) {
  return {
    lat,
    lng: lon,
    postalCode: parsePostalCode(address.postcode ?? '', country),
    town: address.city ?? address.town ?? address.village ?? '',
  };
}

/** An unknown number is answered with its street, and an unknown street loosely. */
function precisionOf(result: Result, query: AddressQuery) {
  const { road = '', house_number: written = '' } = result.address;
  const readings = readStreet(query.street).filter(({ name }) =>
    spellingsOf(road).some(spelling => likeness(name, spelling)),
  );
  if (readings.length === 0) {
    return undefined;
  }
  const numbers = readings.flatMap(({ number }) =>
    number ? buildingNumbers(number, query.country) : [],
  );
  if (!numbers.includes(parseHouseNumber(written))) {
    return 'street';
  }
  // A number from TIGER or an interpolation line is a bare place, but no node.
  const isEstimate = result.category === 'place' && result.osm_type !== 'node';
  return isEstimate ? 'interpolated' : 'house';
}

export async function findPostalCodeInNominatim(
  baseUrl: string,
  query: AddressQuery,
) {
  const results = await search(baseUrl, { ...query, street: '' });
  return results
    .map(result => describe(result, query.country))
    .find(({ postalCode }) => postalCode === query.postalCode);
}

export async function findStreetInNominatim(
  baseUrl: string,
  query: AddressQuery,
  postalCentre: Point,
): Promise<Finding | undefined> {
  const results = await search(baseUrl, {
    ...query,
    street: plainStreet(query.street),
  });
  const findings = results.flatMap((result): Finding[] => {
    const place = describe(result, query.country);
    const precision = precisionOf(result, query);
    const isNearby =
      districtOf(place.postalCode ?? '') === districtOf(query.postalCode) ||
      metresBetween(place, postalCentre) < NEIGHBOURING_M;
    return precision && isNearby ? [{ ...place, precision }] : [];
  });
  return mostPrecise(
    preferring(findings, ({ postalCode }) => postalCode === query.postalCode),
  )[0];
}
