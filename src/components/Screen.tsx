import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useOnline } from '../libs/hooks/useOnline';
import { useUser } from '../libs/session/session';
import { COLUMN_WIDTH } from '../libs/theme/measures';
import { themedStyles } from '../libs/theme/theme';
import { StandingNotice } from './account/StandingNotice';
import { OfflineBanner } from './OfflineBanner';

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
  const isOffline = !useOnline();
  const isSuspended = useUser()?.status === 'suspended';
  const runsUnder = underStatusBar && !isOffline && !isSuspended;
  const clearance = {
    paddingTop: runsUnder ? 0 : insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  // A notice takes the status bar's place, so the content need not avoid it.
  const insetsLeft = useMemo(
    () => (underStatusBar && !runsUnder ? { ...insets, top: 0 } : insets),
    [insets, underStatusBar, runsUnder],
  );

  return (
    <View style={[styles.page, clearance]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isOffline && <OfflineBanner />}
        <StandingNotice />
        <View style={[styles.fill, !wide && styles.column]}>
          <SafeAreaInsetsContext value={insetsLeft}>
            {children}
          </SafeAreaInsetsContext>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
}));
