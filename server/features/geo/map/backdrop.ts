import { contains, growBounds } from '#domain/bounds';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { once } from 'es-toolkit';
import type { Feature } from 'geojson';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { feature, mesh } from 'topojson-client';
import { groupBy } from '../../../region/addresses/tally';
import {
  worldTowns,
  zipTowns,
  type PostalCentre,
} from '../../../region/gazetteer';
import {
  boundsOfTile,
  encodeTile,
  type Tile,
} from '../../../region/tiles/tile';

// What the map shows where no streets are imported: land, borders and towns.

type Topology = Parameters<typeof mesh>[0];
type Shapes = Extract<
  Parameters<typeof mesh>[1],
  { type: 'GeometryCollection' }
>;
type Atlas<Name extends string> = Topology & { objects: Record<Name, Shapes> };

export const BACKDROP_MAX_ZOOM = { world: 6, towns: 9 } as const;

const TOWNS_PER_WIDE_TILE = 16;
const NAMESAKE_M = 40_000;

function readAtlas<Name extends string>(file: string): Atlas<Name> {
  return JSON.parse(
    readFileSync(createRequire(import.meta.url).resolve(file), 'utf8'),
  );
}

/** A ring that crosses the 180th meridian must run on, not jump around the map. */
function unwrapRing(ring: number[][]): void {
  ring.forEach((position, index) => {
    const [lng = 0] = position;
    const [previous = lng] = ring[index - 1] ?? [];
    position[0] = lng + 360 * Math.round((previous - lng) / 360);
  });
}

const worldShapes = once(() => {
  const world = readAtlas<'land' | 'countries'>(
    'world-atlas/countries-50m.json',
  );
  const us = readAtlas<'states'>('us-atlas/states-10m.json');
  const land = feature(world, world.objects.land);
  for (const { geometry } of land.features) {
    if (geometry.type === 'MultiPolygon') {
      geometry.coordinates.flat().forEach(unwrapRing);
    }
  }
  const geometries = [
    mesh(world, world.objects.countries, (a, b) => a !== b),
    mesh(us, us.objects.states, (a, b) => a !== b),
  ];
  return {
    land: new GeoJSONVT(land),
    borders: new GeoJSONVT({ type: 'GeometryCollection', geometries }),
  };
});

const cut = (index: GeoJSONVT, { z, x, y }: Tile) =>
  index.getTile(z, x, y) ?? { features: [] };

export function worldTile(tile: Tile): Buffer {
  const { land, borders } = worldShapes();
  return encodeTile({ land: cut(land, tile), borders: cut(borders, tile) });
}

/** Largest first. Up close, villages that have only a ZIP code join them. */
function townsIn(tile: Tile): PostalCentre[] {
  const bounds = boundsOfTile(tile);
  const isClose = tile.z === BACKDROP_MAX_ZOOM.towns;
  const around = isClose ? growBounds(bounds, NAMESAKE_M) : bounds;
  const isAround = (town: PostalCentre) => contains(around, town);
  const ranked = worldTowns()
    .filter(isAround)
    .sort((a, b) => b.population - a.population);
  if (!isClose) {
    return ranked.slice(0, TOWNS_PER_WIDE_TILE);
  }
  const byName = groupBy(
    [...ranked, ...zipTowns().filter(isAround)],
    ({ town }) => town,
  );
  return [...byName.values()]
    .flatMap(namesakes => namesakes.slice(0, 1))
    .filter(town => contains(bounds, town));
}

export function townsTile(tile: Tile): Buffer {
  const features = townsIn(tile).map(({ town, lat, lng }, rank): Feature => ({
    type: 'Feature',
    properties: { name: town, rank },
    geometry: { type: 'Point', coordinates: [lng, lat] },
  }));
  const index = new GeoJSONVT({ type: 'FeatureCollection', features });
  return encodeTile({ towns: cut(index, tile) });
}
