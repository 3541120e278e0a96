import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '../libs/theme/measures';
import { usePalette } from '../libs/theme/theme';

export function LoadingState() {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={palette.brandIcon}
      size="large"
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACE.section },
});
