import { QueryClient } from '@tanstack/react-query';
import { ApiError } from '../../services/api-error';

const MAX_RETRIES = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: (failures, error) =>
        failures < MAX_RETRIES &&
        error instanceof ApiError &&
        error.isTemporary,
    },
    // A write that should wait for a connection goes through the outbox.
    mutations: { networkMode: 'always' },
  },
});

/** The start of the key of every GET. */
export const READS = ['get'] as const;

// Reads are kept for use offline: it is their total size that is limited.
queryClient.setQueryDefaults(READS, { gcTime: Infinity });
