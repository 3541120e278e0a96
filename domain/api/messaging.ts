import type { Api } from './endpoint';

export const messagingApi = {} as const satisfies Api;
