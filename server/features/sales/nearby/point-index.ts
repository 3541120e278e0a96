import {
  EARTH_RADIUS_M,
  metresBetween,
  toDegrees,
  toRadians,
  type Point,
} from '#domain/geo';

/** A band is about two kilometres from south to north. */
const BANDS_PER_DEGREE = 50;

const bandOf = (lat: number) => Math.floor(lat * BANDS_PER_DEGREE);

/** The position of the first entry at `lng` or east of it. */
function positionOf(band: readonly Point[], lng: number): number {
  let low = 0;
  let high = band.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((band[middle]?.lng ?? lng) < lng) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** The longitudes that a circle spans: two ranges if it crosses the date line. */
function longitudeRanges(
  { lat, lng }: Point,
  arc: number,
): [west: number, east: number][] {
  const sineOfReach = Math.sin(arc) / Math.cos(toRadians(lat));
  const holdsPole = sineOfReach >= 1;
  if (holdsPole) {
    return [[-180, 180]];
  }
  const reach = toDegrees(Math.asin(sineOfReach));
  const centres =
    Math.abs(lng) + reach >= 180 ? [lng, lng - Math.sign(lng) * 360] : [lng];
  return centres.map(centre => [centre - reach, centre + reach]);
}

/** Points in bands of latitude, each kept in order of longitude. */
export class PointIndex<Entry extends Point & { id: string }> {
  private readonly bands = new Map<number, Entry[]>();
  private readonly byId = new Map<string, Entry>();

  put(entry: Entry) {
    this.remove(entry.id);
    const band = this.bandAt(entry.lat);
    band.splice(positionOf(band, entry.lng), 0, entry);
    this.byId.set(entry.id, entry);
  }

  remove(id: string) {
    const entry = this.byId.get(id);
    if (entry) {
      const band = this.bandAt(entry.lat);
      band.splice(band.indexOf(entry, positionOf(band, entry.lng)), 1);
      this.byId.delete(id);
    }
  }

  forEachWithin(
    centre: Point,
    radiusM: number,
    visit: (entry: Entry, metres: number) => void,
  ) {
    const arc = radiusM / EARTH_RADIUS_M;
    const ranges = longitudeRanges(centre, arc);
    const south = bandOf(centre.lat - toDegrees(arc));
    const north = bandOf(centre.lat + toDegrees(arc));

    const scan = (band: Entry[], west: number, east: number) => {
      for (let position = positionOf(band, west); ; position++) {
        const entry = band[position];
        if (!entry || entry.lng > east) {
          return;
        }
        const metres = metresBetween(centre, entry);
        if (metres <= radiusM) {
          visit(entry, metres);
        }
      }
    };

    for (let number = south; number <= north; number++) {
      const band = this.bands.get(number) ?? [];
      ranges.forEach(([west, east]) => scan(band, west, east));
    }
  }

  private bandAt(lat: number): Entry[] {
    const band = this.bands.get(bandOf(lat)) ?? [];
    this.bands.set(bandOf(lat), band);
    return band;
  }
}
