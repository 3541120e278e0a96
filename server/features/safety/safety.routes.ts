import type { safetyApi } from '#domain/api/safety';
import type { Routes } from '../route';

export const safetyRoutes: Routes<typeof safetyApi> = {};
