import { metresBetween } from '#domain/geo';
import { districtOf } from '#domain/postal-code';
import type { NumberRange } from '../../../region/records';
import type { Region } from '../../../region/region.store';
import { pointAlong } from '../../../region/shapes';
import { preferring, type Finding } from './finding';

/** Between houses further apart than this, a number could be anywhere. */
const WIDEST_GAP_M = 300;

/** Further apart than this, two places with one number are different houses. */
export const SAME_HOUSE_M = 400;

function placeInRange(range: NumberRange, number: number): Finding[] {
  const { first, last, step, line, postalCode } = range;
  const isWithin = (number - first) * (last - number) >= 0;
  if (!isWithin || (number - first) % step !== 0) {
    return [];
  }
  const share = first === last ? 0.5 : (number - first) / (last - first);
  // TIGER says "all" where it knows only one side, whose ends are both odd or even.
  const isFromOpposite = [first, last].every(end => (number - end) % 2 !== 0);
  return [
    {
      ...pointAlong(line, share),
      precision: 'interpolated',
      postalCode,
      isFromOpposite,
    },
  ];
}

/** From the nearest lower number to the nearest higher, on the same side. */
function gapAround(
  region: Region,
  streetId: number,
  number: number,
): NumberRange[] {
  const side = region
    .housesOn(streetId)
    .map(house => ({
      ...house,
      value: Number(house.number.replace(/\D+$/, '')),
    }))
    .filter(({ value }) => value > 0 && (value - number) % 2 === 0)
    .sort((a, b) => a.value - b.value);
  const lower = side.findLast(({ value }) => value <= number);
  const higher = side.find(({ value }) => value >= number);
  if (!lower || !higher || metresBetween(lower, higher) > WIDEST_GAP_M) {
    return [];
  }
  const postalCode =
    lower.postalCode === higher.postalCode ? lower.postalCode : null;
  return [
    {
      first: lower.value,
      last: higher.value,
      step: 2,
      line: [lower, higher],
      postalCode,
    },
  ];
}

function interpolate(
  region: Region,
  streetId: number,
  number: number,
): Finding[] {
  const place = (range: NumberRange) => placeInRange(range, number);
  return [
    ...gapAround(region, streetId, number).flatMap(place),
    ...region.rangesOn(streetId).flatMap(place),
  ];
}

/** Where on a street the first known one of `numbers` is, or would be. */
export function locateNumber(
  region: Region,
  streetId: number,
  numbers: string[],
  district: string,
): Finding[] {
  const isInDistrict = ({ postalCode }: Finding) =>
    districtOf(postalCode ?? district) === district;
  const houses = numbers
    .map(number => region.housesNumbered(streetId, number))
    .find(found => found.length > 0);
  const exact = (houses ?? []).map((house): Finding => ({
    ...house,
    precision: 'house',
  }));
  if (exact.some(isInDistrict) || numbers.length === 0) {
    return exact.filter(isInDistrict);
  }

  // A long road may start counting again in the next town.
  const estimates = interpolate(region, streetId, Number(numbers.at(-1)));
  const local = estimates.filter(isInDistrict);
  const credible = exact.filter(
    house =>
      local.length === 0 ||
      local.some(estimate => metresBetween(house, estimate) < SAME_HOUSE_M),
  );
  return credible.length > 0 ? credible : preferring(estimates, isInDistrict);
}
