import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../libs/hooks/useAnnouncement';
import { RADIUS } from '../libs/theme/measures';
import type { Tone } from '../libs/theme/palettes';
import { themedStyles } from '../libs/theme/theme';
import type { Action } from '../types/action.types';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconSource } from './Icon';

const ICON_TONES = {
  info: 'soft',
  notice: 'brandIcon',
  error: 'error',
} satisfies Record<string, Tone>;

interface Props {
  message: string;
  title?: string;
  kind?: keyof typeof ICON_TONES;
  icon?: IconSource;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  kind = 'info',
  icon,
  action,
  style,
}: Props) {
  const styles = useStyles();
  const isError = kind === 'error';
  useAnnouncement(isError ? message : undefined);

  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[styles.banner, styles[kind], style]}
    >
      {icon && <Icon source={icon} size={20} tone={ICON_TONES[kind]} />}
      <View style={styles.words}>
        {title ? <AppText variant="labelStrong">{title}</AppText> : null}
        <AppText tone={isError ? 'error' : 'text'}>{message}</AppText>
      </View>
      {action && <Button {...action} variant="link" style={styles.action} />}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
  },
  words: { flex: 1, gap: 2, paddingVertical: 12 },
  action: { maxWidth: '40%' },
  info: { backgroundColor: palette.card },
  notice: { backgroundColor: palette.brandWash },
  error: {
    borderWidth: 1,
    borderColor: palette.error,
    backgroundColor: palette.errorWash,
  },
}));
