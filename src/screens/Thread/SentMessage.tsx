import More from '@material-design-icons/svg/filled/more_horiz.svg';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Message } from '#domain/message';
import type { Thread } from '#domain/thread';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { OpenablePhoto } from '../../components/photos/OpenablePhoto';
import { Tappable } from '../../components/Tappable';
import { otherNameIn } from '../../libs/chat/threads';
import { AddressCard } from './AddressCard';
import { useBubbleStyles } from './bubble-styles';
import { MessageMenu } from './MessageMenu';
import { SentTime } from './SentTime';

interface ContentProps {
  message: Message;
  other: Thread['other'];
  isOwn: boolean;
}

function whyWithheld({ message, other, isOwn }: ContentProps) {
  if (message.hidden) {
    return 'hidden';
  }
  return message.photoUrl && !isOwn && !other ? 'photoDeleted' : null;
}

export const SentMessage = memo(function SentMessageRow({
  showsTime,
  ...content
}: ContentProps & { showsTime: boolean }) {
  const { t } = useTranslation();
  const bubbles = useBubbleStyles();
  const { message, isOwn } = content;
  const withheld = whyWithheld(content);
  return (
    <View>
      {showsTime && <SentTime timestamp={message.createdAt} />}
      <View style={isOwn ? bubbles.ownSide : bubbles.otherSide}>
        {withheld ? (
          <View style={bubbles.bubble}>
            <AppText variant="hint" tone="soft">
              {t(`chat.message.${withheld}`)}
            </AppText>
          </View>
        ) : (
          <Content {...content} />
        )}
      </View>
    </View>
  );
});

function Content({ message, other, isOwn }: ContentProps) {
  const { t } = useTranslation();
  const bubbles = useBubbleStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = () => setIsMenuOpen(true);
  const { body: text, photoUrl } = message;
  const name = isOwn ? t('chat.message.you') : otherNameIn({ other });

  return (
    <>
      {message.kind === 'address' && <AddressCard message={message} />}
      {photoUrl ? (
        <View style={styles.photoRow}>
          <OpenablePhoto
            url={photoUrl}
            size="card"
            label={t('chat.message.openPhoto')}
            style={bubbles.photo}
          />
          {!isOwn && (
            <IconButton
              icon={More}
              size={20}
              tone="muted"
              label={t('chat.message.menu')}
              onPress={openMenu}
            />
          )}
        </View>
      ) : null}
      {text ? (
        <Tappable
          aria-label={t('chat.message.from', { name, text })}
          accessibilityHint={t('chat.message.menu')}
          onPress={openMenu}
          onLongPress={openMenu}
          style={[bubbles.bubble, isOwn && bubbles.ownBubble]}
        >
          <AppText variant="callout" tone={isOwn ? 'onAction' : 'text'}>
            {text}
          </AppText>
        </Tappable>
      ) : null}
      {isOwn && message.masked && (
        <AppText role="status" variant="hint" tone="brandText" align="right">
          {t('chat.message.masked')}
        </AppText>
      )}
      <MessageMenu
        message={message}
        isOwn={isOwn}
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  photoRow: { flexDirection: 'row', alignItems: 'center' },
});
