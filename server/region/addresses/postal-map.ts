import { boundsAround, boundsOf, contains } from '#domain/bounds';
import type { Point } from '#domain/geo';
import { districtOf } from '#domain/postal-code';
import { compact, once } from 'es-toolkit';
import { builtInCentre, builtInDistricts, nearest } from '../gazetteer';
import type { RegionWriter } from '../region-writer';
import { Grid } from './grid';
import { groupBy, median, middleOf, mostCommon } from './tally';

/** The first address seen of its postal code and town in a square of the grid. */
interface Sample extends Point {
  postalCode: string | null;
  town: string | null;
}

const SQUARE_DEGREES = 0.004;
const COUNTY_DEGREES = 0.25;
const NEAR_SQUARES = 2;
const FAR_SQUARES = 15;
const GUESS_REACH_M = 50_000;

/** One mistyped code in the data must not stretch its area across the state. */
const OUTLIER_SPREADS = 5;
const OUTLIER_MIN_DEGREES = 0.03;

function withoutOutliers(samples: Sample[]): Sample[] {
  const middle = middleOf(samples);
  const offset = ({ lat, lng }: Point) =>
    Math.hypot(lat - middle.lat, lng - middle.lng);
  const spread = median(samples.map(offset));
  const limit = Math.max(spread * OUTLIER_SPREADS, OUTLIER_MIN_DEGREES);
  return samples.filter(sample => offset(sample) <= limit);
}

/** Learns where postal codes and towns lie from the addresses that name them. */
export class PostalMap {
  private readonly samples = new Grid<Sample[]>(SQUARE_DEGREES);
  private readonly guesses = new Grid<Sample>(SQUARE_DEGREES);
  private readonly builtInNearby = new Grid<Sample[]>(COUNTY_DEGREES);

  private readonly builtInCentres = once(() =>
    Array.from(
      builtInDistricts(this.country),
      ([postalCode, { lat, lng }]) => ({ postalCode, lat, lng, town: null }),
    ),
  );

  constructor(private readonly country: string) {}

  note(
    { lat, lng }: Point,
    postalCode: string | null,
    town: string | null,
  ): void {
    const square = this.samples.at({ lat, lng }, () => []);
    if (
      !square.some(seen => seen.postalCode === postalCode && seen.town === town)
    ) {
      square.push({ lat, lng, postalCode, town });
    }
  }

  /** For a road or a house that names no postal code. */
  guessDistrict(point: Point): string | null {
    const guess = this.guesses.at(point, () => {
      const code = this.likeliestSource(point)?.postalCode;
      const postalCode = code ? districtOf(code) : null;
      return { lat: point.lat, lng: point.lng, postalCode, town: null };
    });
    return guess.postalCode;
  }

  private likeliestSource(point: Point): Sample | undefined {
    const nextDoor = this.nearestAddress(point, NEAR_SQUARES);
    if (nextDoor) {
      return nextDoor;
    }
    const further = [
      this.nearestAddress(point, FAR_SQUARES),
      this.nearestBuiltIn(point),
    ];
    return nearest(compact(further), point, GUESS_REACH_M);
  }

  private nearestAddress(point: Point, squares: number) {
    const around = this.samples.around(point, squares).flat();
    const coded = around.filter(sample => sample.postalCode);
    return nearest(coded, point, GUESS_REACH_M);
  }

  private nearestBuiltIn(point: Point) {
    const candidates = this.builtInNearby.at(point, () => {
      const around = boundsAround(point, 2 * GUESS_REACH_M);
      return this.builtInCentres().filter(centre => contains(around, centre));
    });
    return nearest(candidates, point, GUESS_REACH_M);
  }

  /** The middle of each town that addresses name, and how many squares it fills. */
  towns(): { name: string; middle: Point; squares: number }[] {
    const byTown = groupBy(this.samples.values().flat(), sample => sample.town);
    return Array.from(byTown, ([name, samples]) => ({
      name,
      middle: middleOf(samples),
      squares: samples.length,
    }));
  }

  writeTo(region: RegionWriter): void {
    const samples = [...this.samples.values().flat(), ...this.guesses.values()];
    for (const { town, lat, lng } of samples) {
      if (town) {
        region.addTown({ town, lat, lng });
      }
    }
    const areas = new Map([
      ...groupBy(samples, ({ postalCode }) => postalCode),
      ...groupBy(
        samples,
        ({ postalCode }) => postalCode && districtOf(postalCode),
      ),
    ]);
    for (const [code, members] of areas) {
      const typical = withoutOutliers(members);
      const town = mostCommon([
        ...typical.map(sample => sample.town),
        builtInCentre(code, this.country)?.town ?? null,
      ]);
      region.addPostalArea({
        code,
        town,
        ...middleOf(typical),
        ...boundsOf(typical),
      });
    }
  }
}
