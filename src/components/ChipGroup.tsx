import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { FieldNote } from './FieldNote';

interface Props {
  label?: string;
  /** Only one of the chips can be chosen. */
  exclusive?: boolean;
  error?: string;
  hint?: string;
  children: ReactNode;
}

export function ChipGroup({ label, exclusive, error, hint, children }: Props) {
  return (
    <View style={styles.field}>
      {label ? <AppText>{label}</AppText> : null}
      <View
        role={exclusive ? 'radiogroup' : 'group'}
        aria-label={label}
        style={styles.chips}
      >
        {children}
      </View>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
