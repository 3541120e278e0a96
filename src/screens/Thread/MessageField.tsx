import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputKeyPressEvent,
} from 'react-native';
import { AppText } from '../../components/AppText';
import { RADIUS } from '../../libs/theme/measures';
import { themedStyles, usePalette } from '../../libs/theme/theme';
import { TYPE } from '../../libs/theme/typography';

const MAX_LINES_SHOWN = 5;

interface Props {
  text: string;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

interface BrowserKey {
  key: string;
  shiftKey?: boolean;
  isComposing?: boolean;
}

const isSendKey = ({ key, shiftKey, isComposing }: BrowserKey) =>
  Platform.OS === 'web' && key === 'Enter' && !shiftKey && !isComposing;

export function MessageField({ text, onChange, onSubmit }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();

  function submitOnEnter(event: TextInputKeyPressEvent) {
    if (isSendKey(event.nativeEvent)) {
      event.preventDefault();
      onSubmit();
    }
  }

  return (
    <View style={styles.frame}>
      {/* An unseen copy sets the height: a browser's field does not grow. */}
      <AppText
        aria-hidden
        numberOfLines={MAX_LINES_SHOWN}
        style={[styles.field, styles.unseen]}
      >
        {`${text} `}
      </AppText>
      <TextInput
        multiline
        aria-label={t('chat.composer.label')}
        placeholder={t('chat.composer.label')}
        placeholderTextColor={palette.muted}
        value={text}
        onChangeText={onChange}
        onKeyPress={submitOnEnter}
        style={[styles.field, StyleSheet.absoluteFill]}
      />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  frame: { flex: 1 },
  field: {
    ...TYPE.callout,
    paddingHorizontal: 16,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    borderColor: palette.fieldEdge,
    color: palette.text,
  },
  unseen: { opacity: 0 },
}));
