import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { FLOATING_SHADOW, RADIUS } from '../libs/theme/measures';
import type { Tone } from '../libs/theme/palettes';
import { themedStyles } from '../libs/theme/theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconSource } from './Icon';
import { Tappable } from './Tappable';

export interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  /** `overPhoto` is a dark disc; `floating` is a raised one, for maps. */
  variant?: 'plain' | 'overPhoto' | 'floating';
  tone?: Tone;
  size?: number;
  count?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = variant === 'overPhoto' ? 'onScrim' : 'text',
  size,
  count = 0,
  disabled,
  style,
}: IconButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Tappable
      aria-label={count > 0 ? t('common.withCount', { label, count }) : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.centred, disabled && styles.disabled, style]}
    >
      <View style={[styles.centred, styles.disc, styles[variant]]}>
        <Icon source={icon} size={size} tone={tone} />
      </View>
      <CountBadge count={count} style={styles.count} />
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  centred: { alignItems: 'center', justifyContent: 'center' },
  disc: { width: 40, height: 40, borderRadius: RADIUS.pill },
  plain: {},
  overPhoto: { backgroundColor: palette.scrim },
  floating: { backgroundColor: palette.raised, boxShadow: FLOATING_SHADOW },
  disabled: { opacity: 0.4 },
  count: { position: 'absolute', top: 2, right: 0 },
}));
