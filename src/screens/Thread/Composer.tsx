import Send from '@material-design-icons/svg/filled/send.svg';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TEXT_LENGTH } from '#domain/limits';
import { cleanParagraphs, countCharacters } from '#domain/text';
import { FieldNote } from '../../components/FieldNote';
import { Footer } from '../../components/Footer';
import { IconButton } from '../../components/IconButton';
import { queueMessage } from '../../libs/chat/messages';
import { setTypedText, typedTexts } from '../../libs/chat/typed-texts';
import { useStore } from '../../libs/utils/store.utils';
import { AttachButton } from './AttachButton';
import { MessageField } from './MessageField';

export function Composer({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  const text = useStore(typedTexts)[threadId] ?? '';
  const body = cleanParagraphs(text);
  const length = countCharacters(body);
  const { max } = TEXT_LENGTH.message;
  const canSend = length > 0 && length <= max;

  async function sendText() {
    if (canSend) {
      setTypedText(threadId, '');
      if (!(await queueMessage({ threadId, kind: 'text', body }))) {
        setTypedText(threadId, text);
      }
    }
  }

  return (
    <Footer>
      <View style={styles.row}>
        <AttachButton
          onChosen={file => queueMessage({ threadId, kind: 'photo', file })}
        />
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
  // The icons, not their larger touch targets, line up with the gutter.
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 4,
    marginHorizontal: -12,
  },
});
