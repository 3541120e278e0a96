import { View } from 'react-native';
import { themedStyles } from '../libs/theme/theme';
import { ErrorState } from './ErrorState';

export function CrashNotice({ onRestart }: { onRestart: () => void }) {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <ErrorState cause="failed" onRetry={onRestart} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
}));
