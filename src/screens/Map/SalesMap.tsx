import MyLocation from '@material-design-icons/svg/filled/my_location.svg';
import Search from '@material-design-icons/svg/filled/search.svg';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SaleSearch } from '#domain/api/sales';
import { centreOf } from '#domain/bounds';
import { metresBetween, type Point } from '#domain/geo';
import type { SalePin } from '#domain/sale';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { MapCanvas } from '../../components/map/MapCanvas';
import { MapMarker } from '../../components/map/MapMarker';
import { VIEWER_FACE } from '../../components/map/marker-faces';
import { useOnline } from '../../libs/hooks/useOnline';
import { useViewerPoint } from '../../libs/search/useSearchCentre';
import {
  areaSearched,
  lookAround,
  searchAround,
} from '../../libs/search/whereabouts';
import { themedStyles } from '../../libs/theme/theme';
import type { Viewport } from '../../types/map.types';
import { clusterPins, type Spot } from './clusters';
import { SpotMarker } from './SpotMarker';
import { SpotSheet } from './SpotSheet';
import { diagonalOf, type Camera } from './useCamera';

/**
 * How far the map must be panned, as a share of its diagonal, to offer a
 * search. Lowering the drawer shifts the view's centre by a little less.
 */
const PAN_SHARE = 0.2;

interface Props {
  pins: SalePin[];
  search: SaleSearch;
  camera: Camera;
  covered: { top: number; bottom: number };
  /** Controls that float over the top edge. */
  children: ReactNode;
}

function isPannedFrom(point: Point, { centre, bounds }: Viewport): boolean {
  return metresBetween(point, centre) > diagonalOf(bounds) * PAN_SHARE;
}

export function SalesMap({ pins, search, camera, covered, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const viewerPoint = useViewerPoint();
  const isOnline = useOnline();
  const [viewport, setViewport] = useState<Viewport>();
  const [listedSpot, setListedSpot] = useState<Spot>();

  const findSpots = useMemo(() => clusterPins(pins), [pins]);
  const spots = useMemo(
    () => (viewport ? findSpots(viewport) : []),
    [findSpots, viewport],
  );
  const blurAreas = useMemo(
    () =>
      spots.filter(
        spot => spot.pins.length === 1 && spot.pins[0]?.addressBlurred,
      ),
    [spots],
  );

  const openCluster = (spot: Spot) =>
    spot.closeUp ? camera.zoomTo(spot.closeUp) : setListedSpot(spot);

  // Coming back from a detail reports the same view, which must redraw nothing.
  const settle = (latest: Viewport) =>
    setViewport(last => replaceEqualDeep(last, latest));

  function recentre() {
    if (areaSearched.get()) {
      areaSearched.set(null);
    } else {
      camera.showOverview();
    }
    void lookAround();
  }

  const offersSearch =
    isOnline &&
    viewport &&
    isPannedFrom(search, viewport) &&
    isPannedFrom(centreOf(camera.focus), viewport);

  return (
    <View style={styles.map}>
      <View style={styles.controls}>
        {children}
        {offersSearch && (
          <Chip
            floating
            icon={Search}
            label={t('map.searchHere')}
            onPress={() => searchAround(viewport.centre)}
          />
        )}
      </View>
      <MapCanvas
        label={t('map.label')}
        focus={camera.focus}
        covered={covered}
        blurAreas={blurAreas}
        onSettled={settle}
      >
        {viewerPoint && <MapMarker point={viewerPoint} face={VIEWER_FACE} />}
        {spots.map(spot => (
          <SpotMarker key={spot.key} spot={spot} onClusterPress={openCluster} />
        ))}
      </MapCanvas>
      <IconButton
        variant="floating"
        icon={MyLocation}
        size={20}
        label={t('map.recentre')}
        onPress={recentre}
        style={[styles.recentre, { bottom: covered.bottom }]}
      />
      <SpotSheet spot={listedSpot} onClose={() => setListedSpot(undefined)} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  map: { flex: 1, zIndex: 0, backgroundColor: palette.card },
  controls: { zIndex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  recentre: { position: 'absolute', right: 12, marginBottom: 24 },
}));
