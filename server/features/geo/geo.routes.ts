import type { geoApi } from '#domain/api/geo';
import type { Routes } from '../route';
import { geocode, suggestStreets } from './geocoding.service';
import { mapCoverage, mapStyle, mapTile } from './map.service';
import { driveBetween, driveTimesFrom } from './routing.service';

export const geoRoutes: Routes<typeof geoApi> = {
  geocode: ({ context, body }) => geocode(context, body),
  suggestStreets: ({ context, body }) => ({
    results: suggestStreets(context, body),
  }),
  getRoute: ({ context, query }) => driveBetween(context, query.from, query.to),
  getDriveTimes: async ({ context, body }) => ({
    results: await driveTimesFrom(context, body.from, body.to),
  }),
  getMapCoverage: ({ context }) => ({ areas: mapCoverage(context) }),
  getMapStyle: ({ context, params }) => mapStyle(context, params.scheme),
  getMapTile: ({ context, params }) => mapTile(context, params.source, params),
};
