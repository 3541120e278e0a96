import type { Api } from './endpoint';

export const notificationsApi = {} as const satisfies Api;
