import type { Api } from './endpoint';

export const shareApi = {} as const satisfies Api;
