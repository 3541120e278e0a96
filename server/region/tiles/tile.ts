import type { Bounds } from '#domain/bounds';
import { toDegrees, toRadians } from '#domain/geo';
import type { GeoJSONVTTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { gzipSync } from 'node:zlib';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** Shapes are drawn this share of a tile past its edge, to hide the seams. */
const MARGIN = 1 / 64;

export function tilesCovering(bounds: Bounds, z: number): Tile[] {
  const count = 2 ** z;
  const column = (lng: number) => ((lng + 180) / 360) * count;
  const row = (lat: number) =>
    ((1 - Math.asinh(Math.tan(toRadians(lat))) / Math.PI) / 2) * count;
  const span = (from: number, to: number) => {
    const first = Math.max(0, Math.floor(from - MARGIN));
    const last = Math.min(count - 1, Math.floor(to + MARGIN));
    return Array.from({ length: last - first + 1 }, (_, step) => first + step);
  };
  const rows = span(row(bounds.north), row(bounds.south));
  return span(column(bounds.west), column(bounds.east)).flatMap(x =>
    rows.map(y => ({ z, x, y })),
  );
}

export function childrenOf({ z, x, y }: Tile): Tile[] {
  return [0, 1].flatMap(across =>
    [0, 1].map(down => ({ z: z + 1, x: 2 * x + across, y: 2 * y + down })),
  );
}

export function boundsOfTile({ z, x, y }: Tile): Bounds {
  const lng = (column: number) => (column / 2 ** z) * 360 - 180;
  const lat = (row: number) =>
    toDegrees(Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))));
  return { west: lng(x), east: lng(x + 1), north: lat(y), south: lat(y + 1) };
}

/** A gzipped Mapbox vector tile. */
export const encodeTile = (layers: Record<string, GeoJSONVTTile>): Buffer =>
  gzipSync(fromGeojsonVt(layers, { version: 2, extent: 4096 }));
