import { boundsOf } from '#domain/bounds';
import type { Point } from '#domain/geo';
import { districtOf } from '#domain/postal-code';
import { parseStreetName } from '#domain/street-name';
import type { Database } from 'better-sqlite3';
import type { House, NumberRange } from '../records';
import type { RegionWriter } from '../region-writer';
import { lengthOf, pointAlong, type Line } from '../shapes';
import { Spool } from '../spool';
import { Grid } from './grid';
import { PostalMap } from './postal-map';
import { groupBy, middleOf, mostCommon } from './tally';

/** Evidence that a street of some name passes through some points. */
interface Sighting {
  name: string;
  points: Point[];
  postalCode: string | null;
  house?: House;
  range?: NumberRange;
}

/** Sightings in touching squares are one street; further apart, namesakes. */
const STREET_SQUARE_DEGREES = 0.004;
const SAMPLE_SPACING_M = 150;

function samplesAlong(line: Line): Point[] {
  const count = Math.ceil(lengthOf(line) / SAMPLE_SPACING_M) || 1;
  return Array.from({ length: count }, (_, n) =>
    pointAlong(line, (n + 0.5) / count),
  );
}

/** Tells each town's Main Street from the next town's. */
function splitNamesakes(sightings: Sighting[]): Sighting[][] {
  const grid = new Grid<Sighting[]>(STREET_SQUARE_DEGREES);
  for (const sighting of sightings) {
    sighting.points.forEach(point => grid.at(point, () => []).push(sighting));
  }
  const unclaimed = new Set(sightings);
  const streets: Sighting[][] = [];
  for (const seed of unclaimed) {
    const street = new Set([seed]);
    for (const member of street) {
      unclaimed.delete(member);
      const squares = member.points.flatMap(point => grid.around(point, 1));
      squares
        .flatMap(square => square.splice(0))
        .forEach(found => street.add(found));
    }
    streets.push([...street]);
  }
  return streets;
}

/** Collects roads, houses and number ranges, then files them by street. */
export class AddressBuilder {
  readonly postalMap: PostalMap;
  readonly counts = { streets: 0, houses: 0, ranges: 0 };
  bounds = boundsOf([]);
  private readonly spool: Spool<Sighting>;

  constructor(scratch: Database, country: string) {
    this.spool = new Spool(scratch, 'sightings');
    this.postalMap = new PostalMap(country);
  }

  addRoad(name: string, line: Line, postalCode: string | null): void {
    this.add({ name, postalCode, points: samplesAlong(line) });
  }

  addHouse(name: string, house: House): void {
    const { lat, lng, postalCode } = house;
    this.add({ name, postalCode, points: [{ lat, lng }], house });
  }

  addRange(name: string, range: NumberRange): void {
    const { line, postalCode } = range;
    this.add({ name, postalCode, points: samplesAlong(line), range });
  }

  private add(sighting: Sighting): void {
    const { name, points, postalCode, house } = sighting;
    this.spool.add([parseStreetName(name).key], sighting);
    this.bounds = boundsOf(points, this.bounds);
    for (const point of points) {
      this.postalMap.note(point, postalCode, house?.town ?? null);
    }
  }

  writeTo(region: RegionWriter, onProgress: (share: number) => void): void {
    for (const { values, share } of this.spool.groups()) {
      splitNamesakes(values).forEach(street =>
        this.writeStreet(region, street),
      );
      onProgress(share);
    }
    this.postalMap.writeTo(region);
  }

  private writeStreet(region: RegionWriter, sightings: Sighting[]): void {
    this.counts.streets += 1;
    const streetId = this.counts.streets;
    const name = mostCommon(sightings.map(sighting => sighting.name));
    const spots = sightings.flatMap(({ points, postalCode }) =>
      points.map(point => ({
        ...point,
        district: postalCode
          ? districtOf(postalCode)
          : this.postalMap.guessDistrict(point),
      })),
    );
    for (const [district, points] of groupBy(spots, spot => spot.district)) {
      region.addStretch({ streetId, name, district, ...middleOf(points) });
    }
    for (const { house, range } of sightings) {
      if (house) {
        region.addHouse({ streetId, ...house });
        this.counts.houses += 1;
      } else if (range) {
        region.addRange(streetId, range);
        this.counts.ranges += 1;
      }
    }
  }
}
