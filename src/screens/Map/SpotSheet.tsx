import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { salesApi } from '#domain/api/sales';
import { saleCardSchema } from '#domain/sale';
import { QueryView } from '../../components/QueryView';
import { SaleRow } from '../../components/sale/SaleRow';
import { Sheet } from '../../components/Sheet';
import { useApiQuery } from '../../libs/queries/api-queries';
import { findCached } from '../../libs/queries/cached-records';
import { SPACE } from '../../libs/theme/measures';
import type { Spot } from './clusters';

interface Props {
  spot: Spot | undefined;
  onClose: () => void;
}

/** Lists sales that no zoom can tell apart, such as two in one building. */
export function SpotSheet({ spot, onClose }: Props) {
  const { t } = useTranslation();
  if (!spot) {
    return null;
  }
  return (
    <Sheet
      visible
      title={t('map.marker.cluster', { count: spot.pins.length })}
      onClose={onClose}
    >
      <FlatList
        data={spot.pins}
        windowSize={3}
        renderItem={({ item }) => <SpotRow saleId={item.id} onOpen={onClose} />}
        contentContainerStyle={styles.rows}
      />
    </Sheet>
  );
}

/** It has no heart, since a guest's sign-in would open under the sheet. */
function SpotRow({ saleId, onOpen }: { saleId: string; onOpen: () => void }) {
  const query = useApiQuery(salesApi.getSale, { params: { id: saleId } });
  const data = query.data ?? findCached(saleCardSchema, saleId);
  return (
    <View style={styles.row}>
      <QueryView query={{ ...query, data }}>
        {sale => <SaleRow sale={sale} onOpen={onOpen} trailing={false} />}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: SPACE.list, paddingVertical: 4 },
  row: { paddingBottom: 12 },
});
