import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from '../libs/theme/measures';
import { themedStyles } from '../libs/theme/theme';

interface Props {
  header?: ReactNode;
  /** Fills a wide window instead of keeping to the centred column. */
  wide?: boolean;
  /** The content runs under the status bar, and keeps its own controls clear. */
  underStatusBar?: boolean;
  children?: ReactNode;
}

/** The frame of every screen: clear of the system's bars and the keyboard. */
export function Screen({ header, wide, underStatusBar, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const clearance = {
    paddingTop: underStatusBar ? 0 : insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.page, clearance]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        <View style={[styles.fill, !wide && styles.column]}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
}));
