import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { LoadingState } from '../../components/LoadingState';
import { QueryView } from '../../components/QueryView';
import { SALE_ROW_HEIGHT, SaleRow } from '../../components/sale/SaleRow';
import { RADIUS, SPACE } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';
import { NoSales } from './NoSales';
import type { Row } from './steady-rows';
import type { ShownSales } from './useShownSales';

const ROW_GAP = 12;

interface Props {
  searchKey: string;
  rows: Row[] | undefined;
  query: ShownSales['query'];
  /** The list scrolls to the nearest of these whenever it is given others. */
  wantedIds?: string[];
  /** Given while only new sales are listed. */
  onShowAll?: () => void;
}

const renderRow = ({ item }: { item: Row }) => <Slot sale={item.sale} />;

export function SaleList({
  searchKey,
  rows,
  query,
  wantedIds,
  onShowAll,
}: Props) {
  const list = useRef<FlatList<Row>>(null);
  const animated = !useReducedMotion();

  const scrollToWanted = useEffectEvent(() => {
    const index = rows?.findIndex(row => wantedIds?.includes(row.id)) ?? -1;
    if (index >= 0) {
      list.current?.scrollToIndex({ index, animated });
    }
  });
  useEffect(() => scrollToWanted(), [wantedIds]);
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [searchKey],
  );

  return (
    <QueryView
      query={{ ...query, data: rows }}
      empty={<NoSales onShowAll={onShowAll} />}
    >
      {data => (
        <FlatList
          ref={list}
          data={data}
          renderItem={renderRow}
          initialNumToRender={8}
          windowSize={9}
          onEndReached={query.loadMore}
          onScrollToIndexFailed={({ index }) =>
            list.current?.scrollToOffset({
              offset: index * (SALE_ROW_HEIGHT + ROW_GAP),
              animated,
            })
          }
          ListFooterComponent={query.isLoadingMore ? LoadingState : null}
        />
      )}
    </QueryView>
  );
}

/** A sale that leaves keeps its row's height, which wrapped or large text adds to. */
function Slot({ sale }: Pick<Row, 'sale'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [rowHeight, setRowHeight] = useState(SALE_ROW_HEIGHT);
  return (
    <View style={styles.slot}>
      {sale ? (
        <View onLayout={event => setRowHeight(event.nativeEvent.layout.height)}>
          <SaleRow sale={sale} />
        </View>
      ) : (
        <View style={[styles.gap, { minHeight: rowHeight }]}>
          <AppText tone="muted">{t('map.noLongerListed')}</AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  slot: { paddingHorizontal: SPACE.list, paddingBottom: ROW_GAP },
  gap: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
    borderColor: palette.placeholder,
  },
}));
