import type { Point } from '#domain/geo';
import { find } from 'geo-tz';
import type { Context } from '../../platform/context';

export function timeZoneAt({ lat, lng }: Point): string {
  return find(lat, lng)[0] ?? 'UTC';
}

export async function townAt(_context: Context, _point: Point) {
  return '';
}
