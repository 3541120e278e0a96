import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../libs/theme/palettes';
import { AppText } from './AppText';
import type { IconSource } from './Icon';
import { IconDisc } from './IconDisc';

interface Props {
  icon: IconSource;
  label: string;
  value?: string;
  valueTone?: Tone;
  right?: ReactNode;
  /** Further lines under the value. */
  children?: ReactNode;
}

export function FactRow({
  icon,
  label,
  value,
  valueTone,
  right,
  children,
}: Props) {
  return (
    <View style={styles.row}>
      <IconDisc icon={icon} />
      <View style={styles.words}>
        <AppText variant="caption" tone="muted">
          {label}
        </AppText>
        {value ? (
          <AppText variant="calloutStrong" tone={valueTone}>
            {value}
          </AppText>
        ) : null}
        {children}
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  words: { flex: 1, gap: 2 },
});
