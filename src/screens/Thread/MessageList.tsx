import Wave from '@material-design-icons/svg/outlined/waving_hand.svg';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import type { Message } from '#domain/message';
import type { Thread } from '#domain/thread';
import { MINUTE_MS } from '#domain/units';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { QueryView } from '../../components/QueryView';
import { useUser } from '../../libs/session/session';
import { SPACE } from '../../libs/theme/measures';
import { SentMessage } from './SentMessage';
import { UnsentMessage } from './UnsentMessage';
import { useMarkRead } from './useMarkRead';
import type { Messages } from './useMessages';

/** Messages closer together than this share one time. */
const PAUSE_MS = 15 * MINUTE_MS;

const followsPause = (message: Message, previous?: Message) =>
  !previous ||
  Date.parse(message.createdAt) - Date.parse(previous.createdAt) > PAUSE_MS;

interface Props {
  thread: Thread;
  messages: Messages;
}

export function MessageList({ thread, messages }: Props) {
  const { t } = useTranslation();
  const userId = useUser()?.id;
  const { query, sent, unsent } = messages;
  useMarkRead(thread.id, sent.find(({ senderId }) => senderId !== userId)?.id);

  if (sent.length + unsent.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon={Wave}
              title={t('chat.thread.empty.title')}
              hint={t('chat.thread.empty.hint')}
            />
          )}
        </QueryView>
      </ScrollView>
    );
  }

  return (
    <FlatList
      inverted
      data={[...unsent, ...sent]}
      renderItem={({ item, index }) =>
        'payload' in item ? (
          <UnsentMessage write={item} />
        ) : (
          <SentMessage
            message={item}
            other={thread.other}
            isOwn={item.senderId === userId}
            showsTime={followsPause(item, sent[index - unsent.length + 1])}
          />
        )
      }
      onEndReached={query.loadMore}
      ListFooterComponent={query.isLoadingMore ? LoadingState : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.messages}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  messages: { gap: 6, padding: SPACE.list },
});
