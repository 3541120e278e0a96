import type { Point } from '#domain/geo';
import { canShowMap } from '../../components/map/can-show-map';

/** Gives a test of whether the map has streets to check a pin against. */
export function useHasStreets(): (point: Point) => boolean {
  return canShowMap;
}
