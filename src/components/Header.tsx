import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useScreenTitle } from '../libs/hooks/useScreenTitle';
import {
  COMPACT_FONT_SCALE,
  HEADER_HEIGHT,
  TOUCH_TARGET,
} from '../libs/theme/measures';
import { themedStyles } from '../libs/theme/theme';
import { AppText } from './AppText';
import { BackButton } from './BackButton';

interface Props {
  title: string;
  /** The back button, unless given. */
  left?: ReactNode;
  right?: ReactNode;
}

export function Header({ title, left = <BackButton />, right }: Props) {
  const styles = useStyles();
  useScreenTitle(title);
  return (
    <View style={styles.bar}>
      <View style={styles.slot}>{left}</View>
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.slot, styles.rightSlot]}>{right}</View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    borderBottomWidth: 1,
    borderBottomColor: palette.rule,
    backgroundColor: palette.page,
  },
  slot: {
    flex: 1,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
  },
  rightSlot: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
}));
