import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { COMPACT_FONT_SCALE, RADIUS } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';
import { AppText } from '../AppText';

interface Props {
  page: number;
  total: number;
  style?: StyleProp<ViewStyle>;
}

export function PhotoCounter({ page, total, style }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (total < 2) {
    return null;
  }
  return (
    <View aria-live="polite" style={[styles.pill, style]}>
      <AppText
        variant="hintStrong"
        tone="onScrim"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {t('sale.photos.counter', { number: page + 1, total })}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.scrim,
    pointerEvents: 'none',
  },
}));
