import { GeoJSONVT } from '@maplibre/geojson-vt';
import type { Database } from 'better-sqlite3';
import type { Feature } from 'geojson';
import type { RegionWriter } from '../region-writer';
import { Spool } from '../spool';
import { REGION_ZOOM, type MapFeature } from './map-features';
import { childrenOf, encodeTile, tilesCovering, type Tile } from './tile';

/**
 * Each tile at the top of a band is cut up by itself, so memory holds either
 * the roads of a county or everything in a few square miles, never both.
 */
const ZOOM_BANDS = [
  { top: REGION_ZOOM.min, bottom: 9 },
  { top: 10, bottom: 11 },
  { top: 12, bottom: REGION_ZOOM.max },
];

function toGeoJson(feature: MapFeature, id: number): Feature {
  const { geometry, kind, name } = feature;
  const properties = name ? { kind, name } : { kind };
  return { type: 'Feature', id, geometry, properties };
}

function cutTiles(root: Tile, features: MapFeature[], region: RegionWriter) {
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features: features.map(toGeoJson) },
    { maxZoom: REGION_ZOOM.max, indexMaxZoom: 0 },
  );
  const cut = (tile: Tile) => {
    const shapes = index.getTile(tile.z, tile.x, tile.y)?.features ?? [];
    if (shapes.length === 0) {
      return;
    }
    const layer = (name: MapFeature['layer']) => ({
      features: shapes.filter(({ id }) => {
        const feature = features[Number(id)];
        return feature?.layer === name && feature.minZoom <= tile.z;
      }),
    });
    const layers = {
      areas: layer('areas'),
      lines: layer('lines'),
      places: layer('places'),
    };
    region.addTile({ ...tile, data: encodeTile(layers) });
    if (!ZOOM_BANDS.some(({ bottom }) => bottom === tile.z)) {
      childrenOf(tile).forEach(cut);
    }
  };
  cut(root);
}

/** Collects what the map draws, then cuts it into vector tiles. */
export class TileBuilder {
  private readonly spool: Spool<MapFeature>;

  constructor(scratch: Database) {
    this.spool = new Spool(scratch, 'features');
  }

  add(feature: MapFeature | undefined): void {
    if (!feature) {
      return;
    }
    const roots = ZOOM_BANDS.filter(({ bottom }) => feature.minZoom <= bottom)
      .flatMap(({ top }) => tilesCovering(feature.bounds, top))
      .map(root => JSON.stringify(root));
    this.spool.add(roots, feature);
  }

  writeTo(region: RegionWriter, onProgress: (share: number) => void): void {
    for (const { key, values, share } of this.spool.groups()) {
      cutTiles(JSON.parse(key), values, region);
      onProgress(share);
    }
  }
}
