import Bubble from '@material-design-icons/svg/outlined/chat_bubble_outline.svg';
import Bell from '@material-design-icons/svg/outlined/notifications.svg';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { messagingApi } from '#domain/api/messaging';
import { AccountOnly } from '../../components/account/AccountOnly';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useBadgeCounts } from '../../libs/chat/useBadgeCounts';
import { useGoToTab } from '../../libs/hooks/useGoToTab';
import { usePagedQuery } from '../../libs/queries/api-queries';
import type { TabProps } from '../../types/navigation.types';
import { ThreadRow } from './ThreadRow';

export function InboxScreen({ navigation }: TabProps<'Inbox'>) {
  const { t } = useTranslation();
  const { notifications } = useBadgeCounts();
  const bell = (
    <IconButton
      icon={Bell}
      label={t('chat.notifications.title')}
      count={notifications}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
  return (
    <Screen header={<TabHeader title={t('common.tabs.Inbox')} action={bell} />}>
      <AccountOnly
        icon={Bubble}
        title={t('chat.inbox.guest.title')}
        hint={t('chat.inbox.guest.hint')}
      >
        <Threads />
      </AccountOnly>
    </Screen>
  );
}

function Threads() {
  const { t } = useTranslation();
  const goToTab = useGoToTab();
  const threads = usePagedQuery(
    messagingApi.listThreads,
    { query: {} },
    { subscribed: useIsFocused() },
  );
  return (
    <PagedList
      query={threads}
      renderRow={thread => <ThreadRow thread={thread} />}
      empty={
        <EmptyState
          icon={Bubble}
          title={t('chat.inbox.empty.title')}
          hint={t('chat.inbox.empty.hint')}
          action={{
            label: t('common.gone.action'),
            onPress: () => goToTab('Map'),
          }}
        />
      }
    />
  );
}
