import type { Api } from './endpoint';

export const mediaApi = {} as const satisfies Api;
