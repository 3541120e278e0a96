import type { sellersApi } from '#domain/api/sellers';
import type { Routes } from '../route';

export const sellersRoutes: Routes<typeof sellersApi> = {};
