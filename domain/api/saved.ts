import type { Api } from './endpoint';

export const savedApi = {} as const satisfies Api;
