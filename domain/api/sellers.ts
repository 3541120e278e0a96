import type { Api } from './endpoint';

export const sellersApi = {} as const satisfies Api;
