import Dot from '@material-design-icons/svg/filled/circle.svg';
import Bubble from '@material-design-icons/svg/filled/chat_bubble.svg';
import Calendar from '@material-design-icons/svg/filled/event.svg';
import Cancelled from '@material-design-icons/svg/filled/event_busy.svg';
import Pin from '@material-design-icons/svg/filled/place.svg';
import Tag from '@material-design-icons/svg/filled/sell.svg';
import Hidden from '@material-design-icons/svg/filled/visibility_off.svg';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AppNotification, NotificationType } from '#domain/notification';
import { Icon, type IconSource } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { useFromNow } from '../../libs/clock/useNow';
import { toNotice } from '../../libs/notifications/alerts';
import { useOpenNotice } from '../../libs/notifications/useOpenNotice';
import { formatTimeAgo, joinFacts } from '../../libs/utils/format.utils';

const ICONS: Record<NotificationType, IconSource> = {
  new_post: Tag,
  message: Bubble,
  address_shared: Pin,
  sale_moved: Calendar,
  sale_day_cancelled: Cancelled,
  sale_ended: Cancelled,
  address_revealed: Pin,
  content_hidden: Hidden,
};

interface Props {
  notification: AppNotification;
}

export function NotificationRow({ notification }: Props) {
  const { t } = useTranslation();
  const openNotice = useOpenNotice();
  const when = useFromNow(now => formatTimeAgo(notification.createdAt, now));
  const { title, body, link } = toNotice(notification);
  const unreadDot = !notification.read && (
    <View role="img" aria-label={t('chat.notifications.unread')}>
      <Icon source={Dot} size={12} tone="brandIcon" />
    </View>
  );

  return (
    <ListRow
      left={<IconDisc icon={ICONS[notification.type]} />}
      title={title}
      subtitle={joinFacts(body, when)}
      right={unreadDot}
      onPress={() => openNotice(link)}
    />
  );
}
