import { View, type StyleProp, type ViewStyle } from 'react-native';
import { COMPACT_FONT_SCALE, RADIUS } from '../libs/theme/measures';
import { themedStyles } from '../libs/theme/theme';
import { AppText } from './AppText';

const HIGHEST_SHOWN = 99;

interface Props {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Absent at zero. Whatever holds it says the count in its own label. */
export function CountBadge({ count, style }: Props) {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText
        variant="badge"
        tone="onBrand"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {count > HIGHEST_SHOWN ? `${HIGHEST_SHOWN}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.fresh,
  },
}));
