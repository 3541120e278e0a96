import type { Point } from '#domain/geo';
import { parsePostalCode } from '#domain/postal-code';
import { numbersInSpan, parseHouseNumber } from '#domain/street-number';
import type { Database } from 'better-sqlite3';
import type { OsmElement, OsmRelation, Tags } from '../osm/elements';
import { RANGE_STEPS } from '../records';
import type { Line } from '../shapes';
import type { AddressBuilder } from './address-builder';

interface Numbered {
  tags: Tags;
  point: Point;
}

const ROAD_NAME_TAGS = [
  'name',
  'alt_name',
  'official_name',
  'name:en',
  'name:fr',
];
const POSTAL_CODE_TAGS = ['addr:postcode', 'postal_code', 'tiger:zip_left'];

const streetOf = (tags: Tags) => tags['addr:street'] ?? tags['addr:place'];

function numberedElements(scratch: Database) {
  scratch.exec(
    'create table numbered (type, id, json, primary key (type, id))',
  );
  const insert = scratch.prepare('insert into numbered values (?, ?, ?)');
  const select = scratch
    .prepare<[string, number], string>(
      'select json from numbered where type = ? and id = ?',
    )
    .pluck();
  return {
    keep(type: string, id: number, element: Numbered): void {
      insert.run(type, id, JSON.stringify(element));
    },
    find(type: string, id: number): Numbered | undefined {
      const json = select.get(type, id);
      return json && JSON.parse(json);
    },
  };
}

/** Reads the several ways in which OpenStreetMap records an address. */
export class OsmAddresses {
  private readonly numbered: ReturnType<typeof numberedElements>;

  constructor(
    private readonly addresses: AddressBuilder,
    scratch: Database,
    private readonly country: string,
  ) {
    this.numbered = numberedElements(scratch);
  }

  private postalCodeOf(tags: Tags): string | null {
    const written = POSTAL_CODE_TAGS.map(key => tags[key]).find(Boolean) ?? '';
    return parsePostalCode(written.replace(/[;:,].*/, ''), this.country);
  }

  addRoad(tags: Tags, line: Line): void {
    const names = ROAD_NAME_TAGS.flatMap(key => tags[key]?.split(';') ?? []);
    for (const name of new Set(names)) {
      this.addresses.addRoad(name.trim(), line, this.postalCodeOf(tags));
    }
  }

  addNumbered({ type, id, tags = {} }: OsmElement, point: Point): void {
    const street = streetOf(tags);
    if (street) {
      this.addHouses(street, { tags, point });
    }
    // A later way may interpolate from it, or a later relation name its street.
    if (type === 'node' || !street) {
      this.numbered.keep(type, id, { tags, point });
    }
  }

  private addHouses(street: string, { tags, point }: Numbered): void {
    const postalCode = this.postalCodeOf(tags);
    const town = tags['addr:city'] ?? null;
    const listed = (tags['addr:housenumber'] ?? '')
      .split(/[;,]/)
      .map(parseHouseNumber);
    for (const number of [...listed, ...listed.flatMap(numbersInSpan)]) {
      this.addresses.addHouse(street, { ...point, number, postalCode, town });
    }
  }

  /** A line between numbered nodes, which is how most of Canada is mapped. */
  addInterpolation(tags: Tags, nodeIds: number[], line: Line): void {
    const step = RANGE_STEPS.get(tags['addr:interpolation']);
    const ends = nodeIds.flatMap((id, index) => {
      const own = this.numbered.find('node', id)?.tags;
      const number = Number(own?.['addr:housenumber']);
      return Number.isInteger(number)
        ? [{ index, number, tags: { ...tags, ...own } }]
        : [];
    });
    ends.forEach((from, index) => {
      const to = ends[index + 1];
      const street = streetOf(from.tags);
      if (to && street && step) {
        this.addresses.addRange(street, {
          first: from.number,
          last: to.number,
          step,
          line: line.slice(from.index, to.index + 1),
          postalCode: this.postalCodeOf(from.tags),
        });
      }
    });
  }

  /** A relation that names the street of its houses, as is common in France. */
  addAssociatedStreet({ members, tags = {} }: OsmRelation): void {
    for (const { type, ref } of members) {
      const house = this.numbered.find(type, ref);
      if (tags.name && house && !streetOf(house.tags)) {
        this.addHouses(tags.name, {
          ...house,
          tags: { ...tags, ...house.tags },
        });
      }
    }
  }
}
