import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../libs/theme/measures';
import { themedStyles } from '../libs/theme/theme';
import type { Action } from '../types/action.types';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconSource } from './Icon';

interface Props {
  icon: IconSource;
  title: string;
  hint?: string;
  /** The way out. */
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, action, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.ring}>
        <Icon source={icon} size={28} tone="muted" />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {hint ? (
        <AppText tone="soft" align="center" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACE.page,
  },
  ring: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
    borderColor: palette.placeholder,
  },
  hint: { maxWidth: 300 },
  action: { marginTop: 12, paddingHorizontal: 28 },
}));
