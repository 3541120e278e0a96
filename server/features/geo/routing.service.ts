import type { Drive } from '#domain/api/geo';
import { contains, growBounds } from '#domain/bounds';
import { metresBetween, roundPoint, type Point } from '#domain/geo';
import { HOUR_MS, SECOND_MS } from '#domain/units';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { perServer, type Context } from '../../platform/context';
import { notFound, TooManyRequests } from '../../platform/errors';
import type { Region } from '../../region/region.store';
import { askEngine } from './engine-client';
import { currentRegions } from './regions';
import {
  measureDrives,
  type DriveMatrix,
  type Valhalla,
} from './valhalla-matrix';

/** One road network. A drive never crosses from one to another. */
interface Router {
  id: string;
  covers(point: Point): boolean;
  valhalla: Valhalla;
}

const CALLS_AT_ONCE = 2;
export const MAX_WAITING_CALLS = 24;
const CACHED_DRIVES = 50_000;
const ORIGIN_DECIMALS = 3;
const REGION_MARGIN_M = 500;

/** Across the widest search and more, but never a search of the whole country. */
const LONGEST_TRIP_M = 150_000;

const routingOf = perServer(() => ({
  inTurn: pLimit(CALLS_AT_ONCE),
  drives: new LRUCache<string, { drive: Drive | null }>({
    max: CACHED_DRIVES,
    ttl: HOUR_MS,
  }),
}));

function regionRouter(region: Region): Router {
  const bounds = growBounds(region.summary.bounds, REGION_MARGIN_M);
  return {
    id: region.id,
    covers: point => contains(bounds, point),
    valhalla: region.askRoads,
  };
}

function routersOf(context: Context): Router[] {
  const url = context.settings.VALHALLA_URL;
  if (url) {
    const valhalla: Valhalla = (action, request) =>
      askEngine(`${url}/${action}`, request);
    return [{ id: 'hosted', covers: () => true, valhalla }];
  }
  return currentRegions(context)
    .filter(({ summary }) => summary.hasRoads)
    .map(regionRouter);
}

/** Remembers each answer, "no route" too, but never a failure. */
async function measureMissing(
  context: Context,
  router: Router,
  sources: Point[],
  targets: Point[],
) {
  const { inTurn, drives } = routingOf(context);
  if (inTurn.pendingCount >= MAX_WAITING_CALLS) {
    throw new TooManyRequests(
      SECOND_MS,
      'Drive times are busy. Try again in a moment.',
    );
  }
  try {
    const rows = await inTurn(() =>
      measureDrives(router.valhalla, sources, targets),
    );
    sources.forEach((from, row) =>
      targets.forEach((to, column) =>
        drives.set(keyOf(router, from, to), {
          drive: rows[row]?.[column] ?? null,
        }),
      ),
    );
  } catch (error) {
    context.log.warn({ err: error }, 'Routing failed');
  }
}

function keyOf(router: Router, from: Point, to: Point): string {
  return [router.id, from.lat, from.lng, to.lat, to.lng].join();
}

/**
 * A row for each source, with null where there is no route or no road data.
 * Throws `TooManyRequests` when too many calls are waiting.
 */
export async function driveMatrix(
  context: Context,
  sources: Point[],
  targets: Point[],
): Promise<DriveMatrix> {
  const { drives } = routingOf(context);
  const routers = routersOf(context);
  const known = (from: Point, to: Point) =>
    routers
      .map(router => drives.get(keyOf(router, from, to))?.drive)
      .find(Boolean) ?? null;

  // The boxes of neighbouring regions overlap, so each gets its try.
  for (const router of routers) {
    const isMissing = (from: Point, to: Point) =>
      metresBetween(from, to) <= LONGEST_TRIP_M &&
      !drives.has(keyOf(router, from, to)) &&
      !known(from, to);
    const starts = sources.filter(router.covers);
    const ends = targets.filter(
      to => router.covers(to) && starts.some(from => isMissing(from, to)),
    );
    if (ends.length > 0) {
      await measureMissing(context, router, starts, ends);
    }
  }
  return sources.map(from => targets.map(to => known(from, to)));
}

/** The origin is rounded to a block, so that neighbours share their answers. */
export async function driveTimesFrom(
  context: Context,
  origin: Point,
  targets: Point[],
) {
  const [row = []] = await driveMatrix(
    context,
    [roundPoint(origin, ORIGIN_DECIMALS)],
    targets,
  );
  return row;
}

export async function driveBetween(
  context: Context,
  from: Point,
  to: Point,
): Promise<Drive> {
  const [drive] = (await driveMatrix(context, [from], [to])).flat();
  if (!drive) {
    throw notFound('There is no route between those points.');
  }
  return drive;
}
