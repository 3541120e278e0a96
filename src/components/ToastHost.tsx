import { useEffect } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND_MS } from '#domain/units';
import { currentToast } from '../libs/feedback/toast';
import { useAnnouncement } from '../libs/hooks/useAnnouncement';
import { FLOATING_SHADOW, RADIUS, SPACE } from '../libs/theme/measures';
import { themedStyles } from '../libs/theme/theme';
import { useStore } from '../libs/utils/store.utils';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

const TIME_TO_READ_MS = 5 * SECOND_MS;
const TIME_TO_ACT_MS = 10 * SECOND_MS;
/** Enough to clear the tab bar or a footer. */
const LIFT = 88;

const dismiss = () => currentToast.set(null);

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useStore(currentToast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(
      dismiss,
      toast.action ? TIME_TO_ACT_MS : TIME_TO_READ_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function act() {
    dismiss();
    toast?.action?.onPress();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.stage}>
      <View
        role="status"
        style={[styles.host, { marginBottom: insets.bottom + LIFT }]}
      >
        {toast && (
          <View style={styles.toast}>
            <AppText tone="onAction" style={styles.message}>
              {toast.message}
            </AppText>
            {toast.action && (
              <Tappable onPress={act} style={styles.action}>
                <AppText
                  variant="labelStrong"
                  tone="onAction"
                  style={styles.actionLabel}
                >
                  {toast.action.label}
                </AppText>
              </Tappable>
            )}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(palette => ({
  stage: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  host: {
    marginHorizontal: SPACE.list,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 16,
    borderRadius: RADIUS.card,
    backgroundColor: palette.action,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flexShrink: 1, paddingVertical: 14 },
  action: { alignItems: 'center', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
