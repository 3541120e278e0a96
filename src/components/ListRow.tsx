import Chevron from '@material-design-icons/svg/filled/chevron_right.svg';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  /** An avatar or a thumbnail, in place of an icon. */
  left?: ReactNode;
  /** A chevron on a row that can be pressed, unless given. */
  right?: ReactNode;
  destructive?: boolean;
  onPress?: () => void;
}

/** It has no side padding: the list around it sets the gutter. */
export function ListRow({
  title,
  subtitle,
  icon,
  left,
  destructive,
  onPress,
  right = onPress && <Icon source={Chevron} tone="muted" />,
}: Props) {
  const content = (
    <>
      {icon && <Icon source={icon} tone={destructive ? 'error' : 'soft'} />}
      {left}
      <View style={styles.words}>
        <AppText variant="callout" tone={destructive ? 'error' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="hint" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {right}
    </>
  );
  return onPress ? (
    <Tappable onPress={() => onPress()} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 8,
  },
  words: { flex: 1, gap: 2 },
});
