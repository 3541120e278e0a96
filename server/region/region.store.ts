import type { Bounds } from '#domain/bounds';
import { spellingsOf, type StreetName } from '#domain/street-name';
import Sqlite from 'better-sqlite3';
import { once } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { join } from 'node:path';
import {
  currentEditions,
  DATABASE_FILE,
  GRAPH_FOLDER,
  type Edition,
} from './folders';
import type { PostalCentre } from './gazetteer';
import type {
  House,
  NumberRange,
  PostalArea,
  RegionSummary,
  Stretch,
} from './records';
import { openRoadGraph } from './roads/valhalla';
import type { Tile } from './tiles/tile';

export interface SpelledStretch extends Stretch {
  spelling: StreetName;
}

const CACHED_STRETCHES = 50_000;

function openRegion(edition: Edition) {
  const database = new Sqlite(join(edition.folder, DATABASE_FILE), {
    readonly: true,
  });
  const rows = <Row>(sql: string) => database.prepare<unknown[], Row>(sql);
  const values = <Value>(sql: string) => rows<Value>(sql).pluck();

  const summary: RegionSummary = JSON.parse(
    values<string>('select json from summary').get() ?? '',
  );
  const area = rows<PostalArea>('select * from postal_areas where code = ?');
  const districts = rows<PostalArea>(
    "select * from postal_areas where code not like '% %'",
  );
  const stretches = rows<Stretch>('select * from stretches where district = ?');
  const numbered = rows<House>(
    'select * from houses where streetId = ? and number = ?',
  );
  const houses = rows<House>('select * from houses where streetId = ?');
  const ranges = values<string>('select json from ranges where streetId = ?');
  const tile = values<Buffer>(
    'select data from tiles where z = @z and x = @x and y = @y',
  );
  const towns = rows<PostalCentre>(
    'select * from towns where lat between @south and @north and lng between @west and @east',
  );

  const spelled = new LRUCache<string, SpelledStretch[]>({
    maxSize: CACHED_STRETCHES,
    sizeCalculation: found => found.length + 1,
    memoMethod: district =>
      stretches
        .all(district)
        .flatMap(stretch =>
          spellingsOf(stretch.name).map(spelling => ({ ...stretch, spelling })),
        ),
  });

  const roads = openRoadGraph(join(edition.folder, GRAPH_FOLDER));

  return {
    ...edition,
    summary,
    askRoads: roads.ask,
    districts: once(() => districts.all()),
    postalArea: (code: string) => area.get(code),
    stretchesIn: (district: string) => spelled.memo(district),
    housesOn: (streetId: number) => houses.all(streetId),
    housesNumbered: (streetId: number, number: string) =>
      numbered.all(streetId, number),
    rangesOn: (streetId: number) =>
      ranges.all(streetId).map((json): NumberRange => JSON.parse(json)),
    townsWithin: (bounds: Bounds) => towns.all(bounds),
    tile: ({ z, x, y }: Tile) => tile.get({ z, x, y }),
    close() {
      roads.close();
      database.close();
    },
  };
}

export type Region = ReturnType<typeof openRegion>;

/** The regions of a data folder, following imports made by other processes. */
export function watchRegions(dataDir: string) {
  let open: Region[] = [];
  return {
    current(): Region[] {
      const before = open;
      open = currentEditions(dataDir).map(
        edition =>
          before.find(({ id }) => id === edition.id) ?? openRegion(edition),
      );
      before
        .filter(region => !open.includes(region))
        .forEach(region => region.close());
      return open;
    },
    close(): void {
      open.splice(0).forEach(region => region.close());
    },
  };
}
