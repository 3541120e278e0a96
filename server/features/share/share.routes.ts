import type { shareApi } from '#domain/api/share';
import type { Routes } from '../route';

export const shareRoutes: Routes<typeof shareApi> = {};
