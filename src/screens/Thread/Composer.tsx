import Pin from '@material-design-icons/svg/filled/place.svg';
import Send from '@material-design-icons/svg/filled/send.svg';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TEXT_LENGTH } from '#domain/limits';
import { cleanParagraphs, countCharacters } from '#domain/text';
import type { Thread } from '#domain/thread';
import { Chip } from '../../components/Chip';
import { FieldNote } from '../../components/FieldNote';
import { Footer } from '../../components/Footer';
import { IconButton } from '../../components/IconButton';
import {
  outgoingMessages,
  type OutgoingMessage,
} from '../../libs/chat/messages';
import { setTypedText, typedTexts } from '../../libs/chat/typed-texts';
import { showToast } from '../../libs/feedback/toast';
import { describeError } from '../../libs/utils/error.utils';
import { useStore } from '../../libs/utils/store.utils';
import { AttachButton } from './AttachButton';
import { MessageField } from './MessageField';

export function Composer({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const { id: threadId } = thread;
  const text = useStore(typedTexts)[threadId] ?? '';
  const body = cleanParagraphs(text);
  const length = countCharacters(body);
  const { max } = TEXT_LENGTH.message;
  const canSend = length > 0 && length <= max;

  /** False if the device could not store it. */
  async function queue(content: Omit<OutgoingMessage, 'threadId'>) {
    try {
      await outgoingMessages.enqueue({ ...content, threadId });
      return true;
    } catch (error) {
      showToast(describeError(error));
      return false;
    }
  }

  async function sendText() {
    if (canSend) {
      setTypedText(threadId, '');
      if (!(await queue({ kind: 'text', body }))) {
        setTypedText(threadId, text);
      }
    }
  }

  return (
    <Footer>
      {thread.canShareAddress && (
        <View style={styles.share}>
          <Chip
            icon={Pin}
            iconTone="brandIcon"
            label={t('chat.address.share')}
            onPress={() => queue({ kind: 'address' })}
          />
        </View>
      )}
      <View style={styles.row}>
        <AttachButton onChosen={file => queue({ kind: 'photo', file })} />
        <MessageField
          text={text}
          onChange={typed => setTypedText(threadId, typed)}
          onSubmit={sendText}
        />
        <IconButton
          icon={Send}
          tone={canSend ? 'brandIcon' : 'muted'}
          label={t('chat.composer.send')}
          disabled={!canSend}
          onPress={sendText}
        />
      </View>
      {length > max && (
        <FieldNote error={t('chat.composer.tooLong', { max, length })} />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  share: { alignItems: 'flex-start' },
  // The icons, not their larger touch targets, line up with the gutter.
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 4,
    marginHorizontal: -12,
  },
});
