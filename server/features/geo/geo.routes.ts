import type { geoApi } from '#domain/api/geo';
import type { Routes } from '../route';

export const geoRoutes: Routes<typeof geoApi> = {};
