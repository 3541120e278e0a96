import type { Api } from './endpoint';

export const geoApi = {} as const satisfies Api;
