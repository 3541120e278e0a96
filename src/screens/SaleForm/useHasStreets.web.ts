import { geoApi } from '#domain/api/geo';
import { contains } from '#domain/bounds';
import type { Point } from '#domain/geo';
import { useApiQuery } from '../../libs/queries/api-queries';

export function useHasStreets(): (point: Point) => boolean {
  const areas = useApiQuery(geoApi.getMapCoverage, {}).data?.areas ?? [];
  return point => areas.some(area => contains(area, point));
}
