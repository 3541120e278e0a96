import type { Bounds } from '#domain/bounds';
import type { Point } from '#domain/geo';
import type { Line } from './shapes';

export interface House extends Point {
  number: string;
  postalCode: string | null;
  town: string | null;
}

/** The numbers from `first` to `last`, spread evenly along a line. */
export interface NumberRange {
  first: number;
  last: number;
  /** 2 when only odd or only even numbers are on it. */
  step: number;
  line: Line;
  postalCode: string | null;
}

/** By the words that OpenStreetMap and TIGER both use. */
export const RANGE_STEPS = new Map<string | undefined, number>([
  ['odd', 2],
  ['even', 2],
  ['all', 1],
]);

/** The part of one unbroken street that lies in one postal district. */
export interface Stretch extends Point {
  streetId: number;
  name: string;
  district: string;
}

/** Where a postal code or district lies, judged by its addresses. */
export interface PostalArea extends Point, Bounds {
  code: string;
  town: string;
}

export interface RegionSummary {
  source: string;
  /** The demo's town is ours, so its map does not credit OpenStreetMap. */
  isFictional: boolean;
  bounds: Bounds;
  streets: number;
  houses: number;
  ranges: number;
  hasMap: boolean;
  hasRoads: boolean;
}
