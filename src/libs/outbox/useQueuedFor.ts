import { useSyncExternalStore } from 'react';
import type { Writes } from './outbox';

/** The latest unsent write about a subject, to lay over what is cached. */
export function useQueuedFor<Payload>(
  writes: Writes<Payload>,
  subject: string,
): Payload | undefined {
  return useSyncExternalStore(writes.subscribe, () =>
    writes.pendingFor(subject),
  );
}
