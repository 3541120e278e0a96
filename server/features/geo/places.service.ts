import { boundsAround } from '#domain/bounds';
import type { Point } from '#domain/geo';
import { find, setCache } from 'geo-tz';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../platform/context';
import { builtInTownAt, nearest } from '../../region/gazetteer';
import { currentRegions } from './regions';

const IMPORTED_TOWN_REACH_M = 1500;

// Left alone, the library keeps every border that it has ever read.
setCache({ store: new LRUCache({ max: 500 }) });

export function timeZoneAt({ lat, lng }: Point): string {
  return find(lat, lng)[0] ?? 'UTC';
}

/** Empty far from any town. */
export async function townAt(context: Context, point: Point): Promise<string> {
  const around = boundsAround(point, IMPORTED_TOWN_REACH_M);
  const imported = currentRegions(context).flatMap(region =>
    region.townsWithin(around),
  );
  return (
    nearest(imported, point, IMPORTED_TOWN_REACH_M)?.town ??
    builtInTownAt(point, context.settings.COUNTRY)
  );
}
