import type { itemsApi } from '#domain/api/items';
import type { Routes } from '../route';

export const itemsRoutes: Routes<typeof itemsApi> = {};
