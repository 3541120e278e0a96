import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../libs/theme/measures';
import type { Tone } from '../libs/theme/palettes';
import { themedStyles, usePalette } from '../libs/theme/theme';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { Tappable } from './Tappable';

const LABEL_TONES = {
  action: 'onAction',
  brand: 'onBrand',
  outline: 'text',
  link: 'brandText',
  danger: 'error',
} satisfies Record<string, Tone>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_TONES;
  icon?: IconSource;
  /** The smaller size, for a button inside a card or a row. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says, where the label alone is not enough. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'action',
  icon,
  compact = false,
  busy = false,
  disabled = false,
  spokenLabel = label,
  style,
}: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const isLink = variant === 'link';
  const isSmall = compact || isLink;
  const tone = disabled ? 'soft' : LABEL_TONES[variant];

  return (
    <Tappable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.pill,
        isSmall && styles.small,
        styles[variant],
        disabled && !isLink && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {icon && !busy && (
        <Icon source={icon} size={isSmall ? 18 : 20} tone={tone} />
      )}
      <AppText
        variant={isSmall ? 'control' : 'calloutStrong'}
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  pill: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
  },
  small: { minHeight: TOUCH_TARGET, gap: 6, paddingHorizontal: 16 },
  label: { flexShrink: 1 },
  action: { backgroundColor: palette.action },
  brand: { backgroundColor: palette.brand },
  outline: { borderWidth: 1.5, borderColor: palette.text },
  danger: { borderWidth: 1.5, borderColor: palette.error },
  link: { paddingHorizontal: 0 },
  disabled: {
    backgroundColor: palette.placeholder,
    borderColor: palette.placeholder,
  },
}));
