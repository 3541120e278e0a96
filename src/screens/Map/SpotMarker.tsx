import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { SalePin } from '#domain/sale';
import { MapMarker } from '../../components/map/MapMarker';
import {
  clusterFace,
  newCountFace,
  saleFace,
} from '../../components/map/marker-faces';
import { useIsNew } from '../../libs/new-sales/useIsNew';
import { useNewCount } from '../../libs/new-sales/useNewCount';
import { useIsVisited } from '../../libs/saved/useMarks';
import { joinFacts } from '../../libs/utils/format.utils';
import type { Spot } from './clusters';

interface Props {
  spot: Spot;
  onClusterPress: (spot: Spot) => void;
}

export function SpotMarker({ spot, onClusterPress }: Props) {
  const [first, second] = spot.pins;
  return first && !second ? (
    <SaleMarker pin={first} />
  ) : (
    <ClusterMarker spot={spot} onPress={() => onClusterPress(spot)} />
  );
}

const SaleMarker = memo(function SaleMarkerView({ pin }: { pin: SalePin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNew = useIsNew(pin);
  const visited = useIsVisited()(pin);
  const label = joinFacts(
    t(isNew ? 'map.marker.newSale' : 'map.marker.sale'),
    t(`common.categories.${pin.category}`),
    t(pin.addressBlurred ? 'map.marker.blurred' : 'map.marker.exact'),
    visited && t('map.visited'),
  );
  return (
    <MapMarker
      point={pin}
      face={saleFace({ ...pin, isNew, visited })}
      label={label}
      onPress={() => navigation.navigate('SaleDetail', { saleId: pin.id })}
    />
  );
});

function ClusterMarker({ spot, onPress }: { spot: Spot; onPress: () => void }) {
  const { t } = useTranslation();
  const count = spot.pins.length;
  const newCount = useNewCount(spot.pins);
  const label = joinFacts(
    t('map.marker.cluster', { count }),
    newCount > 0 && t('map.newCount', { count: newCount }),
  );
  return (
    <>
      <MapMarker
        point={spot}
        face={clusterFace(count)}
        label={label}
        onPress={onPress}
      />
      {newCount > 0 && (
        <MapMarker
          point={spot}
          face={newCountFace(newCount)}
          onPress={onPress}
        />
      )}
    </>
  );
}
