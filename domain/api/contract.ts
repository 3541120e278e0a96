import { accountsApi } from './accounts';
import { geoApi } from './geo';
import { itemsApi } from './items';
import { mediaApi } from './media';
import { messagingApi } from './messaging';
import { notificationsApi } from './notifications';
import { safetyApi } from './safety';
import { salesApi } from './sales';
import { savedApi } from './saved';
import { sellersApi } from './sellers';
import { shareApi } from './share';
import { systemApi } from './system';

/** Every HTTP call. Routes, the app's client and OpenAPI derive from it. */
export const contract = {
  ...systemApi,
  ...accountsApi,
  ...mediaApi,
  ...geoApi,
  ...salesApi,
  ...shareApi,
  ...itemsApi,
  ...savedApi,
  ...sellersApi,
  ...messagingApi,
  ...notificationsApi,
  ...safetyApi,
};
