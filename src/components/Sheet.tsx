import Close from '@material-design-icons/svg/filled/close.svg';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../libs/hooks/useIsWide';
import { COLUMN_WIDTH, RADIUS, SPACE } from '../libs/theme/measures';
import { themedStyles } from '../libs/theme/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const RISE = 48;
const DRAG_TO_CLOSE = 80;

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** On iOS, called once the sheet has left the screen. */
  onDismiss?: () => void;
  children: ReactNode;
}

/**
 * A panel over the foot of the screen, or the middle of a wide window. A drag,
 * a tap outside or Back closes it.
 */
export function Sheet({ visible, onDismiss, ...panel }: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={panel.title}
      visible={visible}
      onRequestClose={panel.onClose}
      onDismiss={onDismiss}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.stage, { paddingTop: top + SPACE.section }]}
        >
          <View
            aria-hidden
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => panel.onClose()}
          />
          <Panel {...panel} />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

function settle(offset: Animated.Value) {
  Animated.spring(offset, {
    toValue: 0,
    bounciness: 0,
    speed: 20,
    useNativeDriver: Platform.OS !== 'web',
  }).start();
}

function Panel({
  title,
  onClose,
  children,
}: Pick<Props, 'title' | 'onClose' | 'children'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const rise = useReducedMotion() ? 0 : RISE;
  const [offset] = useState(() => new Animated.Value(rise));
  useEffect(() => settle(offset), [offset]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > DRAG_TO_CLOSE ? onClose() : settle(offset),
    );

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        isWide && styles.centred,
        { paddingBottom: bottom, transform: [{ translateY: offset }] },
      ]}
    >
      <View style={styles.head}>
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.grip}>
            <AppText role="heading" variant="title" numberOfLines={2}>
              {title}
            </AppText>
          </View>
        </GestureDetector>
        <IconButton
          icon={Close}
          tone="soft"
          label={t('common.close')}
          onPress={onClose}
          style={styles.close}
        />
      </View>
      {!isWide && <View style={styles.handle} />}
      {children}
    </Animated.View>
  );
}

const useStyles = themedStyles(palette => ({
  backdrop: { flex: 1, backgroundColor: palette.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.page,
  },
  centred: {
    marginVertical: 'auto',
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  head: { flexDirection: 'row', alignItems: 'flex-start' },
  close: { marginTop: 14, marginRight: 8 },
  grip: { flex: 1, paddingLeft: SPACE.page, paddingTop: 24, paddingBottom: 10 },
  handle: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.placeholder,
    pointerEvents: 'none',
  },
}));
