import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Thread } from '#domain/thread';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { CountBadge } from '../../components/CountBadge';
import { Photo } from '../../components/Photo';
import { Tappable } from '../../components/Tappable';
import { otherNameIn } from '../../libs/chat/threads';
import { useFromNow } from '../../libs/clock/useNow';
import { useUser } from '../../libs/session/session';
import { RADIUS } from '../../libs/theme/measures';
import { formatTimeAgo, joinFacts } from '../../libs/utils/format.utils';

const PICTURE_SIZE = 56;

export function ThreadRow({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const when = useFromNow(now => formatTimeAgo(thread.lastMessageAt, now));

  const name = otherNameIn(thread);
  const about = thread.subject?.title ?? t('common.gone.title');
  const count = (user && thread.unread[user.id]) ?? 0;
  const unread = count > 0 && t('chat.inbox.unread', { count });
  const latest =
    thread.lastMessageText ||
    t(`chat.inbox.latest.${thread.lastMessageKind ?? 'none'}`);

  return (
    <Tappable
      aria-label={joinFacts(name, unread, about, latest, when)}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
      style={styles.row}
    >
      {thread.subject ? (
        <Photo {...thread.subject.cover} size="thumb" style={styles.photo} />
      ) : (
        <Avatar name={name} url={thread.other?.avatarUrl} size={PICTURE_SIZE} />
      )}
      <View style={styles.fill}>
        <View style={styles.line}>
          <AppText
            variant="calloutStrong"
            numberOfLines={1}
            style={styles.fill}
          >
            {name}
          </AppText>
          <AppText variant="caption" tone="muted">
            {when}
          </AppText>
        </View>
        <AppText variant="hint" tone="muted" numberOfLines={1}>
          {about}
        </AppText>
        <View style={styles.line}>
          <AppText
            variant={unread ? 'labelStrong' : 'label'}
            tone={unread ? 'text' : 'soft'}
            numberOfLines={1}
            style={styles.fill}
          >
            {latest}
          </AppText>
          <CountBadge count={count} />
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
  photo: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    borderRadius: RADIUS.thumb,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
});
