import BottomSheet from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { Tappable } from '../../components/Tappable';
import {
  FLOATING_SHADOW,
  HEADER_HEIGHT,
  RADIUS,
  TOUCH_TARGET,
} from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';
import { QUICK_FILTERS_HEIGHT } from './QuickFilters';

const GRIP_HEIGHT = 12;
const HEAD_HEIGHT = GRIP_HEIGHT + TOUCH_TARGET;
const HALF_OPEN_SHARE = 0.46;
const STOP = { closed: 0, half: 1, full: 2 };

/** Where the drawer rests, for the map to know how much of it is covered. */
export function useDrawer() {
  const window = useWindowDimensions();
  const [stageHeight, setStageHeight] = useState(
    window.height - 2 * HEADER_HEIGHT,
  );
  const [stop, setStop] = useState(STOP.half);
  const half = Math.max(
    HEAD_HEIGHT + 1,
    Math.round(stageHeight * HALF_OPEN_SHARE),
  );
  // Fully open, it still shows the filters and the pill that announces arrivals.
  const full = Math.max(
    half + 1,
    stageHeight - QUICK_FILTERS_HEIGHT - TOUCH_TARGET - 8,
  );

  function measureStage({ nativeEvent }: LayoutChangeEvent) {
    setStageHeight(nativeEvent.layout.height);
  }

  return {
    stop,
    setStop,
    half,
    full,
    measureStage,
    covers: stop === STOP.closed ? HEAD_HEIGHT : half,
  };
}

interface Props {
  drawer: ReturnType<typeof useDrawer>;
  summary: ReactNode;
  children: ReactNode;
}

// The sheet takes its handle as a component, so its content comes by context.
const HeadContext = createContext<ReactNode>(null);
const Head = () => useContext(HeadContext);

/** It is moved by its head, so that the list scrolls with the map in view. */
export function Drawer({ drawer, summary, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { stop, setStop, half, full } = drawer;
  const snapPoints = useMemo(() => [HEAD_HEIGHT, half, full], [half, full]);
  const isFull = stop === STOP.full;

  const head = (
    <View style={styles.head}>
      <Tappable
        aria-label={t(isFull ? 'map.drawer.lower' : 'map.drawer.raise')}
        onPress={() => setStop(isFull ? STOP.closed : stop + 1)}
        style={StyleSheet.absoluteFill}
      >
        <View style={styles.grip} />
      </Tappable>
      {summary}
    </View>
  );

  return (
    <HeadContext value={head}>
      <BottomSheet
        index={stop}
        onChange={setStop}
        snapPoints={snapPoints}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        handleComponent={Head}
        backgroundComponent={null}
        style={styles.sheet}
        // As one accessible slider, it would hide its rows from screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <View style={{ height: (isFull ? full : half) - HEAD_HEIGHT }}>
          {children}
        </View>
      </BottomSheet>
    </HeadContext>
  );
}

const useStyles = themedStyles(palette => ({
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.page,
    boxShadow: FLOATING_SHADOW,
  },
  head: { paddingTop: GRIP_HEIGHT },
  grip: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.fieldEdge,
  },
}));
