import { useIsFocused } from '@react-navigation/native';
import { messagingApi } from '#domain/api/messaging';
import { messagesOf, outgoingMessages } from '../../libs/chat/messages';
import { usePagedQuery } from '../../libs/queries/api-queries';
import { useStore } from '../../libs/utils/store.utils';

/** What the server has of a thread, and what is still to go, each newest first. */
export function useMessages(threadId: string) {
  const query = usePagedQuery(messagingApi.listMessages, messagesOf(threadId), {
    subscribed: useIsFocused(),
  });
  const sent = query.data ?? [];
  const unsent = useStore(outgoingMessages)
    .filter(write => write.payload.threadId === threadId)
    .filter(write => !sent.some(message => message.id === write.id))
    .reverse();
  return { query, sent, unsent };
}

export type Messages = ReturnType<typeof useMessages>;
