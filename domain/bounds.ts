import { EARTH_RADIUS_M, toDegrees, toRadians, type Point } from './geo';

/** A box of degrees that does not cross the 180th meridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const WHOLE_WORLD: Bounds = {
  west: -180,
  south: -90,
  east: 180,
  north: 90,
};

/** Contains nothing, until it is stretched to a point. */
const NOWHERE: Bounds = { west: 180, south: 90, east: -180, north: -90 };

export function boundsOf(points: Iterable<Point>, start = NOWHERE): Bounds {
  const bounds = { ...start };
  for (const { lat, lng } of points) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function centreOf({ west, south, east, north }: Bounds): Point {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function growBounds(bounds: Bounds, metres: number): Bounds {
  const northward = toDegrees(metres / EARTH_RADIUS_M);
  const eastward = northward / Math.cos(toRadians(centreOf(bounds).lat));
  return {
    west: Math.max(bounds.west - eastward, WHOLE_WORLD.west),
    south: Math.max(bounds.south - northward, WHOLE_WORLD.south),
    east: Math.min(bounds.east + eastward, WHOLE_WORLD.east),
    north: Math.min(bounds.north + northward, WHOLE_WORLD.north),
  };
}

export const boundsAround = (centre: Point, metres: number) =>
  growBounds(boundsOf([centre]), metres);

export function contains(bounds: Bounds, { lat, lng }: Point): boolean {
  const { west, south, east, north } = bounds;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
