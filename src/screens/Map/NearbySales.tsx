import { useState } from 'react';
import { View } from 'react-native';
import type { SaleSearch } from '#domain/api/sales';
import { canShowMap } from '../../components/map/can-show-map';
import { serverNow } from '../../libs/clock/server-clock';
import { useIsWide } from '../../libs/hooks/useIsWide';
import { newAmong } from '../../libs/new-sales/useNewCount';
import { themedStyles } from '../../libs/theme/theme';
import { ArrivalsPill } from './ArrivalsPill';
import { Drawer, useDrawer } from './Drawer';
import { ListSummary } from './ListSummary';
import { QuickFilters, QUICK_FILTERS_HEIGHT } from './QuickFilters';
import { SaleList } from './SaleList';
import { SalesMap } from './SalesMap';
import { useCamera } from './useCamera';
import { useShownSales } from './useShownSales';
import { useSteadyRows } from './useSteadyRows';

/** The map with its list: in a drawer on a phone, beside it in a wide window. */
export function NearbySales({ search }: { search: SaleSearch }) {
  const styles = useStyles();
  const hasMap = canShowMap();
  const hasDrawer = !useIsWide() && hasMap;
  const drawer = useDrawer();
  const [onlyNew, setOnlyNew] = useState(false);
  const [wantedIds, setWantedIds] = useState<string[]>();
  const searchKey = JSON.stringify({ ...search, onlyNew });
  const shown = useShownSales(search, onlyNew);
  const { rows, arrivals, release } = useSteadyRows(shown, searchKey);
  const camera = useCamera(search);

  function showArrivals() {
    camera.show(arrivals);
    setWantedIds(arrivals.map(pin => pin.id));
    release();
  }

  function changeOnlyNew(isOn: boolean) {
    const newPins = newAmong(shown.allPins, serverNow());
    if (isOn && newPins.length > 0) {
      camera.show([search, ...newPins]);
    }
    setOnlyNew(isOn);
  }

  const controls = (
    <>
      <QuickFilters
        pins={shown.allPins}
        onlyNew={onlyNew}
        onOnlyNewChange={changeOnlyNew}
      />
      <ArrivalsPill arrivals={arrivals} onPress={showArrivals} />
    </>
  );
  const summary = <ListSummary pins={shown.allPins} />;
  const list = (
    <SaleList
      searchKey={searchKey}
      rows={rows}
      query={shown.query}
      wantedIds={wantedIds}
      onShowAll={onlyNew ? () => setOnlyNew(false) : undefined}
    />
  );

  return (
    <View style={styles.stage} onLayout={drawer.measureStage}>
      {!hasDrawer && (
        <View style={hasMap ? styles.sidebar : styles.fill}>
          {!hasMap && controls}
          {summary}
          {list}
        </View>
      )}
      {hasMap && (
        <SalesMap
          pins={shown.pins}
          search={search}
          camera={camera}
          covered={{
            top: QUICK_FILTERS_HEIGHT,
            bottom: hasDrawer ? drawer.covers : 0,
          }}
        >
          {controls}
        </SalesMap>
      )}
      {hasDrawer && (
        <Drawer drawer={drawer} summary={summary}>
          {list}
        </Drawer>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  stage: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  fill: { flex: 1 },
  sidebar: {
    width: 420,
    paddingTop: 8,
    borderRightWidth: 1,
    borderRightColor: palette.rule,
  },
}));
