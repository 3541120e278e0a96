import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { useFromNow } from '../../libs/clock/useNow';
import { formatTimeAgo } from '../../libs/utils/format.utils';

export function SentTime({ timestamp }: { timestamp: string }) {
  const when = useFromNow(now => formatTimeAgo(timestamp, now));
  return (
    <AppText variant="caption" tone="muted" align="center" style={styles.time}>
      {when}
    </AppText>
  );
}

const styles = StyleSheet.create({
  time: { paddingVertical: 10 },
});
