import type { Api } from './endpoint';

export const itemsApi = {} as const satisfies Api;
