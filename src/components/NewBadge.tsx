import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { COMPACT_FONT_SCALE, RADIUS } from '../libs/theme/measures';
import { themedStyles } from '../libs/theme/theme';
import { AppText } from './AppText';

export function NewBadge({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <AppText
        variant="badge"
        tone="onBrand"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.word}
      >
        {t('common.new')}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.fresh,
  },
  word: { textTransform: 'uppercase' },
}));
