import DoneAll from '@material-design-icons/svg/outlined/done_all.svg';
import Bell from '@material-design-icons/svg/outlined/notifications.svg';
import { useTranslation } from 'react-i18next';
import { AccountOnly } from '../../components/account/AccountOnly';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useBadgeCounts } from '../../libs/chat/useBadgeCounts';
import { showToast } from '../../libs/feedback/toast';
import {
  markNotificationsRead,
  useNotifications,
} from '../../libs/notifications/useNotifications';
import { describeError } from '../../libs/utils/error.utils';
import { NotificationRow } from './NotificationRow';

function markAllRead() {
  markNotificationsRead().catch(error => showToast(describeError(error)));
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const hasUnread = useBadgeCounts().notifications > 0;
  const markAll = hasUnread && (
    <IconButton
      icon={DoneAll}
      label={t('chat.notifications.markAllRead')}
      onPress={markAllRead}
    />
  );
  return (
    <Screen
      header={<Header title={t('chat.notifications.title')} right={markAll} />}
    >
      <AccountOnly
        icon={Bell}
        title={t('chat.notifications.guest')}
        hint={t('chat.notifications.hint')}
      >
        <NotificationList />
      </AccountOnly>
    </Screen>
  );
}

function NotificationList() {
  const { t } = useTranslation();
  const notifications = useNotifications();
  return (
    <PagedList
      query={notifications}
      renderRow={notification => (
        <NotificationRow notification={notification} />
      )}
      empty={
        <EmptyState
          icon={Bell}
          title={t('chat.notifications.empty')}
          hint={t('chat.notifications.hint')}
        />
      }
    />
  );
}
