import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldNote } from '../../components/FieldNote';
import { DraftPhotoImage } from '../../components/posting/DraftPhotoImage';
import {
  discardMessage,
  retryMessage,
  type OutgoingMessage,
} from '../../libs/chat/messages';
import type { QueuedWrite } from '../../libs/outbox/outbox';
import { AddressCard } from './AddressCard';
import { useBubbleStyles } from './bubble-styles';

interface Props {
  write: QueuedWrite<OutgoingMessage>;
}

export function UnsentMessage({ write }: Props) {
  const bubbles = useBubbleStyles();
  const { kind, body, file } = write.payload;
  return (
    <View style={bubbles.ownSide}>
      {kind === 'address' && <AddressCard />}
      {kind === 'photo' && (
        <View style={bubbles.photo}>
          <DraftPhotoImage file={file} />
        </View>
      )}
      {kind === 'text' && (
        <View style={[bubbles.bubble, bubbles.ownBubble]}>
          <AppText selectable variant="callout" tone="onAction">
            {body}
          </AppText>
        </View>
      )}
      <Progress write={write} />
    </View>
  );
}

function Progress({ write }: Props) {
  const { t } = useTranslation();
  if (!write.failure) {
    return <FieldNote hint={t('chat.message.pending')} />;
  }
  return (
    <View style={styles.failure}>
      <FieldNote error={write.failure.message} />
      <View style={styles.choices}>
        <Button
          variant="link"
          label={t('chat.message.discard')}
          onPress={() => discardMessage(write)}
        />
        <Button
          variant="link"
          label={t('chat.message.retry')}
          onPress={() => retryMessage(write)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { maxWidth: '100%', alignItems: 'flex-end' },
  choices: { flexDirection: 'row', gap: 16 },
});
