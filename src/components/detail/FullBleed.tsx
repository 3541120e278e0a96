import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../libs/theme/measures';

/** Takes back the panel's gutter, for a map or a shelf. */
export function FullBleed({ children }: { children: ReactNode }) {
  return <View style={styles.bleed}>{children}</View>;
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -SPACE.page },
});
