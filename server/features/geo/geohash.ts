import type { Point } from '#domain/geo';
import geohash from 'ngeohash';

/** A cell is about 150 m across. */
const GEOHASH_LENGTH = 7;

export const geohashOf = ({ lat, lng }: Point) =>
  geohash.encode(lat, lng, GEOHASH_LENGTH);
