import type { Api } from './endpoint';

export const safetyApi = {} as const satisfies Api;
