import Chevron from '@material-design-icons/svg/filled/chevron_right.svg';
import Pin from '@material-design-icons/svg/filled/place.svg';
import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Thread } from '#domain/thread';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { Tappable } from '../../components/Tappable';
import { queueMessage } from '../../libs/chat/messages';
import { RADIUS, SPACE } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';
import type { Messages } from './useMessages';

interface Props {
  thread: Thread;
  messages: Messages;
}

const hasJustShared = ({ sent, unsent }: Messages) =>
  sent[0]?.address !== undefined ||
  unsent.some(write => write.payload.kind === 'address');

/** Sharing cannot be undone, so its button is here, away from typing thumbs. */
export function SubjectBar({ thread, messages }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const linkTo = useLinkTo();
  const { id: threadId, subject, subjectType, subjectId } = thread;

  if (!subject) {
    return (
      <AppText tone="soft" align="center" style={styles.bar}>
        {t(`chat.thread.gone.${subjectType}`)}
      </AppText>
    );
  }
  return (
    <View style={styles.bar}>
      <Tappable
        onPress={() => linkTo(`/${subjectType}/${subjectId}`)}
        style={styles.link}
      >
        <Photo {...subject.cover} size="thumb" style={styles.photo} />
        <View style={styles.words}>
          <AppText variant="labelStrong" numberOfLines={1}>
            {subject.title}
          </AppText>
          <AppText variant="hint" tone="muted">
            {t(`chat.thread.open.${subjectType}`)}
          </AppText>
        </View>
        <Icon source={Chevron} tone="muted" />
      </Tappable>
      {thread.canShareAddress && (
        <Button
          compact
          variant="outline"
          icon={Pin}
          label={t('chat.address.share')}
          disabled={hasJustShared(messages)}
          onPress={() => queueMessage({ threadId, kind: 'address' })}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    gap: 10,
    paddingHorizontal: SPACE.list,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: palette.rule,
  },
  link: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  photo: { width: 44, height: 44, borderRadius: RADIUS.thumb },
  words: { flex: 1 },
}));
