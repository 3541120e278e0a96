export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number) => (radians * 180) / Math.PI;

/** Great-circle distance. */
export function metresBetween(from: Point, to: Point): number {
  const northward = Math.sin(toRadians(to.lat - from.lat) / 2);
  const eastward = Math.sin(toRadians(to.lng - from.lng) / 2);
  const narrowing = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  const haversine = northward ** 2 + narrowing * eastward ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Where one arrives after `metres` on a bearing (degrees from north). */
export function movePoint(from: Point, metres: number, bearing: number): Point {
  const arc = metres / EARTH_RADIUS_M;
  const heading = toRadians(bearing);
  const fromLat = toRadians(from.lat);
  const lat = Math.asin(
    Math.sin(fromLat) * Math.cos(arc) +
      Math.cos(fromLat) * Math.sin(arc) * Math.cos(heading),
  );
  const turn = Math.atan2(
    Math.sin(heading) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * Math.sin(lat),
  );
  return {
    lat: toDegrees(lat),
    lng: wrapLongitude(from.lng + toDegrees(turn)),
  };
}

function wrapLongitude(lng: number): number {
  return lng - 360 * Math.floor((lng + 180) / 360);
}

/** Five decimals are about a metre, three about a city block. */
export function roundPoint({ lat, lng }: Point, decimals: number): Point {
  return {
    lat: Number(lat.toFixed(decimals)),
    lng: Number(lng.toFixed(decimals)),
  };
}
