import type { messagingApi } from '#domain/api/messaging';
import type { Routes } from '../route';

export const messagingRoutes: Routes<typeof messagingApi> = {};
