import type { MapScheme } from '#domain/api/geo';
import { growBounds, type Bounds } from '#domain/bounds';
import type { Region } from '../../../region/region.store';
import { REGION_ZOOM } from '../../../region/tiles/map-features';
import { BACKDROP_MAX_ZOOM } from './backdrop';
import { PALETTES, type Palette } from './palette';
import { byZoom, lettering, streetLayers, type Layer } from './street-layers';

const credit = (text: string, url: string) =>
  `<a href="${url}" target="_blank" rel="noopener">${text}</a>`;

const OSM_CREDIT = credit(
  '© OpenStreetMap contributors',
  'https://www.openstreetmap.org/copyright',
);
const GEONAMES_CREDIT = credit('GeoNames', 'https://www.geonames.org');

/** Lakes and woods reach past a region's last street. */
const TILE_MARGIN_M = 5000;

/** The world's coast is miles out up close, so the sea fades before it floods towns. */
const SEA_ZOOM = { fadesFrom: 7.5, goneAt: 9 };

const vectorSource = (id: string, details: object) => ({
  type: 'vector',
  tiles: [`/tiles/${id}/{z}/{x}/{y}`],
  ...details,
});

function regionSource({ id, summary }: Region) {
  const { west, south, east, north } = growBounds(
    summary.bounds,
    TILE_MARGIN_M,
  );
  return vectorSource(id, {
    bounds: [west, south, east, north],
    minzoom: REGION_ZOOM.min,
    maxzoom: REGION_ZOOM.max,
    attribution: summary.isFictional ? 'Fictional town' : OSM_CREDIT,
  });
}

function worldLayers({ land, water, border }: Palette): Layer[] {
  const { fadesFrom, goneAt } = SEA_ZOOM;
  const layer = (id: string) => ({
    id,
    source: 'world',
    'source-layer': id,
    maxzoom: goneAt,
  });
  return [
    {
      id: 'sea',
      type: 'background',
      paint: { 'background-color': byZoom(fadesFrom, water, goneAt, land) },
    },
    { ...layer('land'), type: 'fill', paint: { 'fill-color': land } },
    {
      ...layer('borders'),
      type: 'line',
      paint: { 'line-color': border, 'line-width': 0.8 },
    },
  ];
}

function isOutside({ west, south, east, north }: Bounds) {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return ['!', ['within', { type: 'Polygon', coordinates: [ring] }]];
}

/** Once its tiles show, a region names its own towns. */
function townLayers(palette: Palette, regions: Region[]): Layer[] {
  const towns = {
    source: 'towns',
    'source-layer': 'towns',
    ...lettering(palette, 'townText', {
      'text-size': byZoom(4, 11, 11, 14),
      'text-padding': 14,
      'symbol-sort-key': ['get', 'rank'],
    }),
  };
  const filter = [
    'all',
    ...regions.map(({ summary }) => isOutside(summary.bounds)),
  ];
  return [
    { ...towns, id: 'towns-far', maxzoom: REGION_ZOOM.min },
    { ...towns, id: 'towns-near', minzoom: REGION_ZOOM.min, filter },
  ];
}

/** A MapLibre style that draws the regions over the backdrop. */
export function buildStyle(scheme: MapScheme, regions: Region[]) {
  const palette = PALETTES[scheme];
  const streets = streetLayers(palette).flatMap(layer =>
    regions.map(({ id }) => ({
      ...layer,
      id: `${layer.id}/${id}`,
      source: id,
    })),
  );
  return {
    version: 8,
    sources: {
      world: vectorSource('world', { maxzoom: BACKDROP_MAX_ZOOM.world }),
      towns: vectorSource('towns', {
        maxzoom: BACKDROP_MAX_ZOOM.towns,
        attribution: GEONAMES_CREDIT,
      }),
      ...Object.fromEntries(
        regions.map(region => [region.id, regionSource(region)]),
      ),
    },
    layers: [
      ...worldLayers(palette),
      ...streets,
      ...townLayers(palette, regions),
    ],
  };
}
