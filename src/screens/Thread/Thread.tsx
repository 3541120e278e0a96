import Bubble from '@material-design-icons/svg/outlined/chat_bubble_outline.svg';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { messagingApi } from '#domain/api/messaging';
import { threadSchema, type Thread } from '#domain/thread';
import { AccountOnly } from '../../components/account/AccountOnly';
import { Banner } from '../../components/Banner';
import { Footer } from '../../components/Footer';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { otherNameIn } from '../../libs/chat/threads';
import { useFrame } from '../../libs/hooks/useFrame';
import { refreshCalls, useApiQuery } from '../../libs/queries/api-queries';
import { findCached } from '../../libs/queries/cached-records';
import { useUser } from '../../libs/session/session';
import type { StackProps } from '../../types/navigation.types';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { SubjectBar } from './SubjectBar';
import { ThreadMenu } from './ThreadMenu';
import { useMessages } from './useMessages';

export function ThreadScreen({ route }: StackProps<'Thread'>) {
  const { t } = useTranslation();
  const { threadId: id } = route.params;
  const query = useApiQuery(
    messagingApi.getThread,
    { params: { id } },
    {
      enabled: useUser() !== null,
      subscribed: useIsFocused(),
      placeholderData: () => findCached(threadSchema, id),
    },
  );
  // A refused message may mean that the item has sold or the account has gone.
  useFrame('error', () => refreshCalls(messagingApi.getThread));

  const header = (
    <Header
      title={query.data ? otherNameIn(query.data) : t('chat.thread.title')}
      right={query.data?.other && <ThreadMenu other={query.data.other} />}
    />
  );

  return (
    <Screen header={header}>
      <AccountOnly
        icon={Bubble}
        title={t('chat.inbox.guest.title')}
        hint={t('chat.inbox.guest.hint')}
      >
        <QueryView query={query}>
          {thread => <Conversation key={thread.id} thread={thread} />}
        </QueryView>
      </AccountOnly>
    </Screen>
  );
}

function Conversation({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const messages = useMessages(thread.id);
  const canWrite = useUser()?.status === 'active' && !thread.closed;
  return (
    <>
      <SubjectBar thread={thread} messages={messages} />
      <MessageList thread={thread} messages={messages} />
      {canWrite && <Composer threadId={thread.id} />}
      {thread.closed && (
        <Footer>
          <Banner message={t(`chat.thread.closed.${thread.closed}`)} />
        </Footer>
      )}
    </>
  );
}
