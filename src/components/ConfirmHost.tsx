import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { openQuestion } from '../libs/feedback/confirm';
import { RADIUS, SPACE } from '../libs/theme/measures';
import { themedStyles } from '../libs/theme/theme';
import { useStore } from '../libs/utils/store.utils';
import { AppText } from './AppText';
import { Button } from './Button';

/** Draws the dialog that `askToConfirm` opens. */
export function ConfirmHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const question = useStore(openQuestion);
  if (!question) {
    return null;
  }

  const { title, message, confirmLabel, cancelLabel, destructive, answer } =
    question;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.centre}>
        <View style={styles.dialog} onAccessibilityEscape={() => answer(false)}>
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          {message ? (
            <AppText variant="callout" tone="soft" align="center">
              {message}
            </AppText>
          ) : null}
          <View style={styles.buttons}>
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="outline"
              onPress={() => answer(false)}
            />
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'action'}
              onPress={() => answer(true)}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles(palette => ({
  backdrop: { backgroundColor: palette.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.section,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: 12,
    padding: SPACE.section,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.page,
  },
  // Reversed, so that the safe answer sits last but takes the focus first.
  buttons: { flexDirection: 'column-reverse', gap: 12, marginTop: 12 },
}));
