import Sqlite, { type Database } from 'better-sqlite3';
import type { PostalCentre } from './gazetteer';
import type {
  House,
  NumberRange,
  PostalArea,
  RegionSummary,
  Stretch,
} from './records';
import type { Tile } from './tiles/tile';

const COLUMNS = {
  summary: 'json',
  stretches: 'streetId, name, district, lat, lng',
  houses: 'streetId, number, lat, lng, postalCode, town',
  ranges: 'streetId, json',
  postal_areas: 'code, town, lat, lng, west, south, east, north',
  towns: 'town, lat, lng',
  tiles: 'z, x, y, data',
};

const INDEXES = `
  create index stretches_by_district on stretches (district);
  create index houses_by_street on houses (streetId, number);
  create index ranges_by_street on ranges (streetId);
  create index postal_areas_by_code on postal_areas (code);
  create index towns_by_place on towns (lat, lng);
  create unique index tiles_by_place on tiles (z, x, y);`;

/** With no journal: a file that is not finished is thrown away whole. */
export function openForBulkWriting(path: string): Database {
  const database = new Sqlite(path);
  database.unsafeMode();
  database.pragma('journal_mode = off');
  database.exec('begin');
  return database;
}

/** Fills the file that `Region` reads. */
export function createRegionWriter(database: Database) {
  function createTable<Row extends object>(name: keyof typeof COLUMNS) {
    database.exec(`create table ${name} (${COLUMNS[name]})`);
    const values = COLUMNS[name].replace(/\w+/g, '@$&');
    const insert = database.prepare(`insert into ${name} values (${values})`);
    return (row: Row) => insert.run(row);
  }

  const addRange = createTable<{ streetId: number; json: string }>('ranges');
  const addSummary = createTable<{ json: string }>('summary');

  return {
    addStretch: createTable<Stretch>('stretches'),
    addHouse: createTable<House & { streetId: number }>('houses'),
    addPostalArea: createTable<PostalArea>('postal_areas'),
    addTown: createTable<PostalCentre>('towns'),
    addTile: createTable<Tile & { data: Buffer }>('tiles'),
    addRange: (streetId: number, range: NumberRange) =>
      addRange({ streetId, json: JSON.stringify(range) }),
    finish(summary: RegionSummary) {
      addSummary({ json: JSON.stringify(summary) });
      database.exec(`${INDEXES} commit;`);
    },
  };
}

export type RegionWriter = ReturnType<typeof createRegionWriter>;
