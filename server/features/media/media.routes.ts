import type { mediaApi } from '#domain/api/media';
import type { Routes } from '../route';

export const mediaRoutes: Routes<typeof mediaApi> = {};
