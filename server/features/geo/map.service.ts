import type { MapScheme } from '#domain/api/geo';
import { WHOLE_WORLD, type Bounds } from '#domain/bounds';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../platform/context';
import { notFound } from '../../platform/errors';
import type { Tile } from '../../region/tiles/tile';
import type { RawReply } from '../route';
import { BACKDROP_MAX_ZOOM, townsTile, worldTile } from './map/backdrop';
import { buildStyle } from './map/style';
import { currentRegions } from './regions';

/** Each import gets new tile URLs, so a browser may keep what it has. */
const TILE_CACHING = { 'Cache-Control': 'public, max-age=2592000, immutable' };

const backdropTiles = new LRUCache<string, Buffer>({ max: 2000 });

const mappedRegions = (context: Context) =>
  currentRegions(context).filter(({ summary }) => summary.hasMap);

export function mapCoverage(context: Context): Bounds[] {
  return context.settings.MAP_STYLE_URL
    ? [WHOLE_WORLD]
    : mappedRegions(context).map(({ summary }) => summary.bounds);
}

export function mapStyle(context: Context, scheme: MapScheme): RawReply {
  const hosted = context.settings.MAP_STYLE_URL?.replace('{scheme}', scheme);
  return hosted
    ? { status: 302, headers: { Location: new URL(hosted).href }, body: '' }
    : { body: JSON.stringify(buildStyle(scheme, mappedRegions(context))) };
}

function findTile(
  context: Context,
  source: string,
  tile: Tile,
): Buffer | undefined {
  if (source !== 'world' && source !== 'towns') {
    // A page that was opened before an import still asks for the older edition.
    const region = mappedRegions(context).find(({ name }) =>
      source.startsWith(`${name}@`),
    );
    if (!region) {
      throw notFound('There is no such map source.');
    }
    return region.tile(tile);
  }
  const { z, x, y } = tile;
  if (z > BACKDROP_MAX_ZOOM[source] || Math.max(x, y) >= 2 ** z) {
    return undefined;
  }
  const key = [source, z, x, y].join();
  const draw = source === 'world' ? worldTile : townsTile;
  const data = backdropTiles.get(key) ?? draw(tile);
  backdropTiles.set(key, data);
  return data;
}

export function mapTile(
  context: Context,
  source: string,
  tile: Tile,
): RawReply {
  const body = findTile(context, source, tile);
  return body
    ? { body, headers: { ...TILE_CACHING, 'Content-Encoding': 'gzip' } }
    : { body: '', status: 204, headers: TILE_CACHING };
}
