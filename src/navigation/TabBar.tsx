import PostChosen from '@material-design-icons/svg/filled/add_circle.svg';
import InboxChosen from '@material-design-icons/svg/filled/chat_bubble.svg';
import SavedChosen from '@material-design-icons/svg/filled/favorite.svg';
import MapChosen from '@material-design-icons/svg/filled/map.svg';
import PostIdle from '@material-design-icons/svg/outlined/add_circle_outline.svg';
import InboxIdle from '@material-design-icons/svg/outlined/chat_bubble_outline.svg';
import SavedIdle from '@material-design-icons/svg/outlined/favorite_border.svg';
import ListingsIdle from '@material-design-icons/svg/outlined/grid_view.svg';
import MapIdle from '@material-design-icons/svg/outlined/map.svg';
import ListingsChosen from '@material-design-icons/svg/sharp/grid_view.svg';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { COLUMN_WIDTH } from '../libs/theme/measures';
import { themedStyles } from '../libs/theme/theme';

const TABS = [
  { name: 'Map', idle: MapIdle, chosen: MapChosen },
  { name: 'Listings', idle: ListingsIdle, chosen: ListingsChosen },
  { name: 'Post', idle: PostIdle, chosen: PostChosen },
  { name: 'Saved', idle: SavedIdle, chosen: SavedChosen },
  { name: 'Inbox', idle: InboxIdle, chosen: InboxChosen },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, idle, chosen }) => {
          const isChosen = state.routeNames[state.index] === name;
          const tone = isChosen ? 'action' : 'muted';
          const label = t(`common.tabs.${name}`);
          return (
            <Tappable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isChosen}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon source={isChosen ? chosen : idle} size={26} tone={tone} />
              <AppText
                variant="badge"
                tone={tone}
                allowFontScaling={false}
                style={styles.label}
              >
                {label}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: { alignItems: 'center', backgroundColor: palette.page },
  tabs: { width: '100%', maxWidth: COLUMN_WIDTH, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: 8 },
  label: { fontSize: 12, lineHeight: 15, textTransform: 'uppercase' },
}));
