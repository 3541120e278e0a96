import {
  boundsAround,
  contains,
  WHOLE_WORLD,
  type Bounds,
} from '#domain/bounds';
import { parsePostalCode } from '#domain/postal-code';
import { METRES_PER_KM } from '#domain/units';
import { Command, InvalidArgumentError, Option } from 'commander';
import { prepareDataFolder } from '../platform/data-folder';
import { OperatorError } from '../platform/errors';
import { parseSettings } from '../platform/settings';
import { removeRegion } from '../region/folders';
import { builtInCentre } from '../region/gazetteer';
import type { RegionSummary } from '../region/records';
import { watchRegions } from '../region/region.store';
import { importWithProgress } from './import-progress';

interface ImportOptions {
  name?: string;
  bbox?: Bounds;
  near?: string;
  km?: number;
}

const DEFAULT_KM = 50;

function parseBox(typed: string): Bounds {
  const numbers = typed
    .trim()
    .split(/[\s,]+/)
    .map(Number);
  const [west = NaN, south = NaN, east = NaN, north = NaN] = numbers;
  const isOnEarth =
    contains(WHOLE_WORLD, { lat: south, lng: west }) &&
    contains(WHOLE_WORLD, { lat: north, lng: east });
  if (numbers.length !== 4 || !isOnEarth || west >= east || south >= north) {
    throw new InvalidArgumentError(
      'Expected WEST,SOUTH,EAST,NORTH in degrees, such as -76.9,39.2,-76.4,39.6.',
    );
  }
  return { west, south, east, north };
}

function parseKm(typed: string): number {
  const km = Number(typed.replace(/km$/i, ''));
  if (!Number.isFinite(km) || km <= 0) {
    throw new InvalidArgumentError('Expected a distance above 0, such as 30.');
  }
  return km;
}

function chosenArea({ bbox, near, km }: ImportOptions, country: string) {
  if (near === undefined) {
    if (km) {
      throw new OperatorError('--km also needs --near POSTAL.');
    }
    return bbox;
  }
  const centre = builtInCentre(parsePostalCode(near, country) ?? '', country);
  if (!centre) {
    throw new OperatorError(
      `${near} is not a built-in postal code of COUNTRY ${country}. Those of US and CA are built in; elsewhere, use --bbox.`,
    );
  }
  return boundsAround(centre, (km ?? DEFAULT_KM) * METRES_PER_KM);
}

function describe({
  streets,
  houses,
  ranges,
  hasMap,
  hasRoads,
}: RegionSummary) {
  const counts = Object.entries({
    street: streets,
    house: houses,
    'address range': ranges,
  })
    .filter(([, count]) => count > 0)
    .map(
      ([thing, count]) =>
        `${count.toLocaleString('en-US')} ${thing}${count > 1 ? 's' : ''}`,
    );
  return [...counts, hasMap && 'map', hasRoads && 'drive times']
    .filter(Boolean)
    .join(', ');
}

async function importFile(file: string, options: ImportOptions) {
  const { DATA_DIR: dataDir, COUNTRY: country } = parseSettings(process.env);
  const area = chosenArea(options, country);
  await prepareDataFolder(dataDir);
  const { name, summary } = await importWithProgress({
    file,
    dataDir,
    country,
    area,
    name: options.name,
  });
  console.log(`Imported ${name}: ${describe(summary)}.`);
  if (summary.hasMap && !summary.hasRoads) {
    console.log(
      'It has no drive times: they need roads in the file, and either @valhallajs/valhallajs or VALHALLA_URL.',
    );
  }
}

function listRegions() {
  const watcher = watchRegions(parseSettings(process.env).DATA_DIR);
  const lines = watcher.current().map(({ name, importedAt, summary }) => {
    const day = new Date(importedAt).toISOString().slice(0, 10);
    return `${name}: ${describe(summary)} (${summary.source}, imported ${day})`;
  });
  watcher.close();
  console.log(
    lines.join('\n') ||
      'There are no regions. Add one with: yard-sale region import FILE',
  );
}

async function remove(name: string) {
  if (!(await removeRegion(parseSettings(process.env).DATA_DIR, name))) {
    throw new OperatorError(
      `There is no region named ${name}. See: yard-sale region list`,
    );
  }
  console.log(`Removed ${name}.`);
}

export const regionCommand = new Command('region').description(
  'manage the addresses, roads and map tiles',
);

regionCommand
  .command('import')
  .description('add a region, or replace the one of the same name')
  .argument('<file>', 'an .osm.pbf extract or a TIGER .csv')
  .option('--name <name>', "the region's name (default: the file's)")
  .addOption(
    new Option('--bbox <west,south,east,north>', 'import only this box')
      .argParser(parseBox)
      .conflicts('near'),
  )
  .option('--near <postal>', 'import only the area around this postal code')
  .option(
    '--km <distance>',
    `how far --near reaches (default: ${DEFAULT_KM})`,
    parseKm,
  )
  .action(importFile);

regionCommand
  .command('list')
  .description('list the imported regions')
  .action(listRegions);

regionCommand
  .command('remove')
  .description('remove a region')
  .argument('<name>', 'as `region list` shows it')
  .action(remove);
