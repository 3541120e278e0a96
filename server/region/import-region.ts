import { WHOLE_WORLD, type Bounds } from '#domain/bounds';
import { foldAddress } from '#domain/street-words';
import type { Database } from 'better-sqlite3';
import { access, constants, rm, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { OperatorError } from '../platform/errors';
import { AddressBuilder } from './addresses/address-builder';
import { readTiger } from './addresses/tiger';
import {
  DATABASE_FILE,
  deleteFolder,
  GRAPH_FOLDER,
  publishDraft,
  startDraft,
} from './folders';
import { MAX_WHOLE_FILE_MB, tooLarge } from './limits';
import { ExtractReader } from './osm/extract-reader';
import { readPbf } from './osm/pbf-reader';
import { writePbf } from './osm/pbf-writer';
import type { RegionSummary } from './records';
import {
  createRegionWriter,
  openForBulkWriting,
  type RegionWriter,
} from './region-writer';
import type { RoadExtract } from './roads/road-extract';
import { buildRoadGraph, canRoute } from './roads/valhalla';

export type ImportStage = 'Reading' | 'Addresses' | 'Map tiles' | 'Roads';

export interface ImportRequest {
  file: string;
  dataDir: string;
  country: string;
  /** Taken from the file if absent. A region of the same name is replaced. */
  name?: string;
  /** The part to keep. */
  area?: Bounds;
  onProgress?: (stage: ImportStage, share: number) => void;
}

interface Job {
  request: ImportRequest;
  draft: string;
  scratch: Database;
  region: RegionWriter;
  addresses: AddressBuilder;
  progress: (stage: ImportStage) => (share: number) => void;
}

type Contents = Pick<RegionSummary, 'isFictional' | 'hasMap' | 'hasRoads'>;

const MAX_NAME_LENGTH = 60;
const SCRATCH_FILE = 'scratch.sqlite';

function regionName({ file, name }: ImportRequest): string {
  const written = name ?? basename(file).replace(/(\.osm)?\.\w+$/i, '');
  const words = foldAddress(written).match(/\w+/g);
  if (!words) {
    throw new OperatorError(
      'Give the region a --name in Latin letters or digits.',
    );
  }
  return words.join('-').slice(0, MAX_NAME_LENGTH);
}

async function checkFile({ file, area }: ImportRequest): Promise<void> {
  const found = await stat(file).catch(() => undefined);
  if (!found?.isFile()) {
    throw new OperatorError(`There is no file at ${file}.`);
  }
  await access(file, constants.R_OK).catch(() => {
    throw new OperatorError(`This account may not read ${file}.`);
  });
  const megabytes = Math.round(found.size / 1e6);
  if (!area && megabytes > MAX_WHOLE_FILE_MB) {
    throw tooLarge(
      `The file is ${megabytes} MB (the limit is ${MAX_WHOLE_FILE_MB})`,
    );
  }
}

function writeAddresses({ request, addresses, region, progress }: Job): void {
  addresses.writeTo(region, progress('Addresses'));
  if (addresses.counts.streets === 0) {
    throw new OperatorError(
      request.area
        ? 'The file has no streets in that area. Check --near, or that --bbox reads WEST,SOUTH,EAST,NORTH.'
        : 'The file has no named streets or addresses.',
    );
  }
}

async function writeRoads({ draft, progress }: Job, roads: RoadExtract) {
  const roadsFile = join(draft, 'roads.osm.pbf');
  progress('Roads')(0);
  await writePbf(roadsFile, roads.elements());
  await buildRoadGraph(roadsFile, join(draft, GRAPH_FOLDER));
  await rm(roadsFile);
  progress('Roads')(1);
}

async function importTiger(job: Job): Promise<Contents> {
  const { file, area = WHOLE_WORLD } = job.request;
  await readTiger(file, area, job.addresses, job.progress('Reading'));
  writeAddresses(job);
  return { isFictional: false, hasMap: false, hasRoads: false };
}

async function importExtract(job: Job): Promise<Contents> {
  const { file, country, area = WHOLE_WORLD } = job.request;
  const extract = new ExtractReader(job.addresses, job.scratch, area, country);
  await readPbf(file, extract.visit, job.progress('Reading'));
  writeAddresses(job);
  extract.labelRemainingTowns();
  extract.tiles.writeTo(job.region, job.progress('Map tiles'));
  const hasRoads = !extract.roads.isEmpty && (await canRoute());
  if (hasRoads) {
    await writeRoads(job, extract.roads);
  }
  return { isFictional: extract.isFictional, hasMap: true, hasRoads };
}

async function fillDraft(
  request: ImportRequest,
  draft: string,
): Promise<RegionSummary> {
  const { file, country, onProgress } = request;
  const scratch = openForBulkWriting(join(draft, SCRATCH_FILE));
  const output = openForBulkWriting(join(draft, DATABASE_FILE));
  try {
    const region = createRegionWriter(output);
    const addresses = new AddressBuilder(scratch, country);
    const progress: Job['progress'] = stage => share =>
      onProgress?.(stage, share);
    const importFile = /\.csv$/i.test(file) ? importTiger : importExtract;
    const contents = await importFile({
      request,
      draft,
      scratch,
      region,
      addresses,
      progress,
    });
    const { bounds, counts } = addresses;
    const summary = { source: basename(file), bounds, ...counts, ...contents };
    region.finish(summary);
    return summary;
  } finally {
    output.close();
    scratch.close();
    await rm(scratch.name, { force: true });
  }
}

/** Until it succeeds, a running server keeps using what was there before. */
export async function importRegion(request: ImportRequest) {
  await checkFile(request);
  const name = regionName(request);
  const draft = await startDraft(request.dataDir, name);
  try {
    const summary = await fillDraft(request, draft);
    await publishDraft(request.dataDir, name, draft);
    return { name, summary };
  } finally {
    await deleteFolder(draft);
  }
}
