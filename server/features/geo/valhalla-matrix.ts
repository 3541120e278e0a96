import type { Drive } from '#domain/api/geo';
import type { Point } from '#domain/geo';
import { METRES_PER_KM } from '#domain/units';
import * as z from 'zod';

/** Valhalla takes the same JSON whether it is built in or hosted. */
export type Valhalla = (
  action: 'locate' | 'sources_to_targets',
  request: object,
) => Promise<unknown>;

export type DriveMatrix = (Drive | null)[][];

/** Left alone, Valhalla starts from a road 35 km away and says nothing. */
const FURTHEST_FROM_ROAD_M = 500;

const locatedSchema = z.array(
  z.object({ edges: z.array(z.unknown()).nullable() }),
);

const matrixSchema = z.object({
  sources_to_targets: z.array(
    z.array(
      z.object({
        distance: z.number().nullable(),
        time: z.number().nullable(),
      }),
    ),
  ),
});

const toLocation = ({ lat, lng }: Point) => ({
  lat,
  lon: lng,
  search_cutoff: FURTHEST_FROM_ROAD_M,
  // A blurred point may land beside a motorway, where no sale is held.
  search_filter: {
    max_road_class: 'trunk',
    exclude_ramp: true,
    exclude_tunnel: true,
  },
});

export async function measureDrives(
  valhalla: Valhalla,
  sources: Point[],
  targets: Point[],
): Promise<DriveMatrix> {
  // One point off the map would fail the whole matrix.
  const points = [...sources, ...targets];
  const located = locatedSchema.parse(
    await valhalla('locate', {
      costing: 'auto',
      locations: points.map(toLocation),
    }),
  );
  const onMap = new Set(
    points.filter((_, index) => located[index]?.edges?.length),
  );
  const starts = sources.filter(point => onMap.has(point));
  const ends = targets.filter(point => onMap.has(point));
  if (starts.length === 0 || ends.length === 0) {
    return sources.map(() => targets.map(() => null));
  }

  const { sources_to_targets: rows } = matrixSchema.parse(
    await valhalla('sources_to_targets', {
      costing: 'auto',
      verbose: true,
      sources: starts.map(toLocation),
      targets: ends.map(toLocation),
    }),
  );
  return sources.map(source =>
    targets.map(target => {
      const cell = rows[starts.indexOf(source)]?.[ends.indexOf(target)];
      if (!cell || cell.distance === null || cell.time === null) {
        return null;
      }
      return {
        distanceM: Math.round(cell.distance * METRES_PER_KM),
        durationS: Math.round(cell.time),
      };
    }),
  );
}
