import { boundsOf, type Bounds } from '#domain/bounds';
import type { Point } from '#domain/geo';
import type { Geometry } from 'geojson';
import type { Tags } from '../osm/elements';
import type { Line, Polygon } from '../shapes';

export const REGION_ZOOM = { min: 8, max: 14 } as const;

/** From an OpenStreetMap tag to what it is drawn as, and from which zoom. */
type Legend<Kind> = [
  key: string,
  values: string,
  kind: Kind,
  minZoom: number,
][];

export type LineKind =
  | 'highway'
  | 'major'
  | 'middle'
  | 'minor'
  | 'service'
  | 'path'
  | 'rail'
  | 'river'
  | 'stream'
  | 'coast';
export type AreaKind = 'water' | 'park' | 'wood' | 'campus' | 'building';
export type PlaceKind = 'city' | 'town' | 'neighbourhood' | 'house';

export interface MapFeature {
  layer: 'lines' | 'areas' | 'places';
  kind: LineKind | AreaKind | PlaceKind;
  name?: string;
  minZoom: number;
  bounds: Bounds;
  geometry: Geometry;
}

function classifier<Kind>(legend: Legend<Kind>) {
  const rules = legend.map(([key, values, kind, minZoom]) => ({
    key,
    values: new Set<string | undefined>(values.split(' ')),
    drawing: { kind, minZoom },
  }));
  return (tags: Tags) =>
    rules.find(({ key, values }) => values.has(tags[key]))?.drawing;
}

const classifyLine = classifier<LineKind>([
  ['highway', 'motorway trunk', 'highway', 8],
  ['highway', 'primary', 'major', 8],
  ['highway', 'motorway_link trunk_link primary_link', 'major', 12],
  ['highway', 'secondary', 'middle', 9],
  ['highway', 'tertiary secondary_link tertiary_link', 'middle', 10],
  ['highway', 'residential unclassified living_street road', 'minor', 10],
  ['highway', 'service pedestrian', 'service', 14],
  ['highway', 'footway path cycleway track', 'path', 14],
  ['railway', 'rail light_rail subway', 'rail', 11],
  ['waterway', 'river canal', 'river', 8],
  ['waterway', 'stream', 'stream', 11],
  ['natural', 'coastline', 'coast', 8],
]);

const classifyGround = classifier<AreaKind>([
  ['natural', 'water bay', 'water', 8],
  ['waterway', 'riverbank', 'water', 8],
  ['landuse', 'reservoir', 'water', 8],
  ['leisure', 'park garden golf_course common dog_park pitch', 'park', 8],
  ['landuse', 'cemetery grass recreation_ground village_green', 'park', 8],
  ['natural', 'wood', 'wood', 8],
  ['landuse', 'forest', 'wood', 8],
  ['leisure', 'nature_reserve', 'wood', 8],
  ['landuse', 'retail commercial industrial', 'campus', 12],
  ['amenity', 'school college university hospital', 'campus', 12],
]);

const classifyPlace = classifier<PlaceKind>([
  ['place', 'city', 'city', 8],
  ['place', 'town', 'town', 8],
  ['place', 'village', 'town', 10],
  ['place', 'suburb', 'neighbourhood', 11],
  ['place', 'hamlet quarter neighbourhood', 'neighbourhood', 12],
]);

const BUILDING = { kind: 'building', minZoom: REGION_ZOOM.max } as const;

/** An area appears once it spans this share of a tile, about four pixels. */
const SMALLEST_VISIBLE_SHARE = 1 / 128;

const toPosition = ({ lat, lng }: Point) => [lng, lat];

export function lineFeature(tags: Tags, lines: Line[]): MapFeature | undefined {
  const drawing = classifyLine(tags);
  const isBuried = tags.tunnel !== undefined && !tags.highway;
  if (!drawing || isBuried || tags.footway || lines.length === 0) {
    return undefined;
  }
  return {
    ...drawing,
    layer: 'lines',
    name: tags.name ?? tags.ref,
    bounds: boundsOf(lines.flat()),
    geometry: {
      type: 'MultiLineString',
      coordinates: lines.map(line => line.map(toPosition)),
    },
  };
}

/** `shape` is called only for an area that is drawn. */
export function areaFeature(
  tags: Tags,
  shape: () => Polygon[],
): MapFeature | undefined {
  const drawing = tags.building ? BUILDING : classifyGround(tags);
  const polygons = drawing ? shape() : [];
  if (!drawing || polygons.length === 0) {
    return undefined;
  }
  const bounds = boundsOf(polygons.flat(2));
  const degrees = Math.max(
    bounds.east - bounds.west,
    bounds.north - bounds.south,
  );
  const visibleFrom = Math.ceil(
    Math.log2((360 * SMALLEST_VISIBLE_SHARE) / degrees),
  );
  const closed = (ring: Line) => [...ring, ...ring.slice(0, 1)].map(toPosition);
  return {
    layer: 'areas',
    kind: drawing.kind,
    minZoom: Math.min(Math.max(drawing.minZoom, visibleFrom), REGION_ZOOM.max),
    bounds,
    geometry: {
      type: 'MultiPolygon',
      coordinates: polygons.map(polygon => polygon.map(closed)),
    },
  };
}

export function placeFeature(tags: Tags, point: Point): MapFeature | undefined {
  const drawing = classifyPlace(tags);
  return drawing && tags.name
    ? label({ ...drawing, name: tags.name }, point)
    : undefined;
}

export function label(
  { kind, name, minZoom }: Pick<MapFeature, 'kind' | 'name' | 'minZoom'>,
  point: Point,
): MapFeature {
  const geometry: Geometry = { type: 'Point', coordinates: toPosition(point) };
  return {
    layer: 'places',
    kind,
    name,
    minZoom,
    bounds: boundsOf([point]),
    geometry,
  };
}
