import { systemApi, type ServerConfig } from '#domain/api/system';
import { HOUR_MS } from '#domain/units';
import { useApiQuery } from './api-queries';

/** Undefined until the server has been reached once. */
export function useServerConfig(): ServerConfig | undefined {
  return useApiQuery(systemApi.getConfig, {}, { staleTime: HOUR_MS }).data;
}
