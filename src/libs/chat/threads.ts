import { messagingApi } from '#domain/api/messaging';
import type { SubjectRef, Thread } from '#domain/thread';
import { t } from '../i18n/i18n';
import { keyOfCall } from '../queries/api-queries';
import { queryClient } from '../queries/query-client';
import { createStore } from '../utils/store.utils';

/** The thread that the user is looking at, whose news needs no alert. */
export const threadInView = createStore<string | null>(null);

export const otherNameIn = ({ other }: Pick<Thread, 'other'>) =>
  other?.displayName ?? t('chat.deletedUser');

/** Lets a thread that was opened before be opened again offline. */
export function findCachedThread({ subjectId }: SubjectRef) {
  return queryClient
    .getQueriesData<Thread>({ queryKey: keyOfCall(messagingApi.getThread) })
    .map(([, thread]) => thread)
    .find(thread => thread?.subjectId === subjectId);
}
