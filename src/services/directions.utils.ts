import type { Point } from '#domain/geo';

/** A point, or an address as it was typed. */
export type Destination = Point | string;

function encode(destination: Destination): string {
  return typeof destination === 'string'
    ? encodeURIComponent(destination)
    : `${destination.lat.toFixed(6)},${destination.lng.toFixed(6)}`;
}

export const appleMapsUrl = (destination: Destination) =>
  `https://maps.apple.com/?daddr=${encode(destination)}&dirflg=d`;

export const googleMapsUrl = (destination: Destination) =>
  `https://www.google.com/maps/dir/?api=1&destination=${encode(destination)}`;

/** Android hands this to whichever maps app its owner prefers. */
export const anyMapsUrl = (destination: Destination) =>
  `geo:0,0?q=${encode(destination)}`;
