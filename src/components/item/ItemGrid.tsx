import { clamp } from 'es-toolkit';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ItemCard } from '#domain/item';
import { COLUMN_WIDTH, SPACE } from '../../libs/theme/measures';
import { PagedList } from '../PagedList';
import { ItemTile } from './ItemTile';

const ROOM_PER_COLUMN = 210;
const COLUMNS = { min: 2, max: 8 };

type ListProps = ComponentProps<typeof PagedList<ItemCard>>;

interface Props extends Pick<ListProps, 'query' | 'empty'> {
  /** It is on a `wide` Screen. */
  wide?: boolean;
  /** In place of each tile's heart. */
  renderCorner?: (item: ItemCard) => ReactNode;
}

export function ItemGrid({ wide, renderCorner, ...list }: Props) {
  const { width } = useWindowDimensions();
  const room = wide ? width : Math.min(width, COLUMN_WIDTH);
  const fitting = Math.floor(room / ROOM_PER_COLUMN);
  const columns = clamp(fitting, COLUMNS.min, COLUMNS.max);

  return (
    <PagedList
      {...list}
      // A list cannot change its columns while it is mounted.
      key={columns}
      numColumns={columns}
      columnWrapperStyle={styles.row}
      gap={SPACE.list}
      renderRow={item => (
        <View style={[styles.cell, { width: `${100 / columns}%` }]}>
          <ItemTile item={item} corner={renderCorner?.(item)} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACE.list / 2 },
  cell: { paddingHorizontal: SPACE.list / 2 },
});
