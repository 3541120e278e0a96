import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '../libs/theme/measures';
import { themedStyles } from '../libs/theme/theme';

/** The bar that keeps a screen's main buttons in view under its content. */
export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.footer}>{children}</View>;
}

const useStyles = themedStyles(palette => ({
  footer: {
    gap: 8,
    paddingHorizontal: SPACE.page,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: palette.rule,
    backgroundColor: palette.page,
  },
}));
