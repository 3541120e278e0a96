import type { contract } from '#domain/api/contract';
import { accountsRoutes } from '../features/accounts/accounts.routes';
import { geoRoutes } from '../features/geo/geo.routes';
import { itemsRoutes } from '../features/items/items.routes';
import { mediaRoutes } from '../features/media/media.routes';
import { messagingRoutes } from '../features/messaging/messaging.routes';
import { notificationsRoutes } from '../features/notifications/notifications.routes';
import type { Routes } from '../features/route';
import { safetyRoutes } from '../features/safety/safety.routes';
import { salesRoutes } from '../features/sales/sales.routes';
import { savedRoutes } from '../features/saved/saved.routes';
import { sellersRoutes } from '../features/sellers/sellers.routes';
import { shareRoutes } from '../features/share/share.routes';
import { systemRoutes } from '../features/system/system.routes';

export const routes: Routes<typeof contract> = {
  ...systemRoutes,
  ...accountsRoutes,
  ...mediaRoutes,
  ...geoRoutes,
  ...salesRoutes,
  ...shareRoutes,
  ...itemsRoutes,
  ...savedRoutes,
  ...sellersRoutes,
  ...messagingRoutes,
  ...notificationsRoutes,
  ...safetyRoutes,
};
