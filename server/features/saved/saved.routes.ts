import type { savedApi } from '#domain/api/saved';
import type { Routes } from '../route';

export const savedRoutes: Routes<typeof savedApi> = {};
