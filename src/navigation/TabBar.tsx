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
import { View } from 'react-native';
import type { SaleSearch } from '#domain/api/sales';
import { useBadgeCounts } from '../libs/chat/useBadgeCounts';
import { useNewCount } from '../libs/new-sales/useNewCount';
import { useSalePins, useSaleSearch } from '../libs/search/useNearbySales';
import { COLUMN_WIDTH } from '../libs/theme/measures';
import { themedStyles } from '../libs/theme/theme';
import { TabButton, type TabButtonProps } from './TabButton';

const TABS = [
  { name: 'Map', idle: MapIdle, chosen: MapChosen },
  { name: 'Listings', idle: ListingsIdle, chosen: ListingsChosen },
  { name: 'Post', idle: PostIdle, chosen: PostChosen },
  { name: 'Saved', idle: SavedIdle, chosen: SavedChosen },
  { name: 'Inbox', idle: InboxIdle, chosen: InboxChosen },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const search = useSaleSearch();
  const { messages } = useBadgeCounts();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, idle, chosen }) => {
          const isChosen = state.routeNames[state.index] === name;
          const tab = {
            name,
            isChosen,
            icon: isChosen ? chosen : idle,
            onPress: () => navigation.navigate(name),
          };
          if (name === 'Map' && search) {
            return <MapTab key={name} {...tab} search={search} />;
          }
          const count = name === 'Inbox' ? messages : 0;
          return <TabButton key={name} {...tab} count={count} />;
        })}
      </View>
    </View>
  );
}

function MapTab({ search, ...tab }: TabButtonProps & { search: SaleSearch }) {
  return <TabButton {...tab} count={useNewCount(useSalePins(search).pins)} />;
}

const useStyles = themedStyles(palette => ({
  bar: { alignItems: 'center', backgroundColor: palette.page },
  tabs: { width: '100%', maxWidth: COLUMN_WIDTH, flexDirection: 'row' },
}));
