import type { notificationsApi } from '#domain/api/notifications';
import type { Routes } from '../route';

export const notificationsRoutes: Routes<typeof notificationsApi> = {};
