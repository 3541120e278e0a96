import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { themedStyles } from '../../libs/theme/theme';

interface Props {
  title?: string;
  children: ReactNode;
}

export function Section({ title, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title ? (
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  section: {
    paddingVertical: 8,
    borderTopWidth: 1,
    borderTopColor: palette.rule,
  },
  title: { paddingVertical: 8 },
}));
