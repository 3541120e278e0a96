import type { ComponentProps, ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { SPACE } from '../libs/theme/measures';
import { LoadingState } from './LoadingState';
import { QueryView } from './QueryView';

type ViewProps<Row> = ComponentProps<typeof QueryView<Row[]>>;
type Columns<Row> = Pick<
  FlatListProps<Row>,
  'numColumns' | 'columnWrapperStyle'
>;

interface Props<Row> extends Pick<ViewProps<Row>, 'empty'>, Columns<Row> {
  /** What `usePagedQuery` gives. */
  query: ViewProps<Row>['query'] & {
    loadMore: () => unknown;
    isLoadingMore: boolean;
  };
  renderRow: (row: Row) => ReactElement;
  gap?: number;
}

/** A list that loads its next page as it nears the end. */
export function PagedList<Row extends { id: string }>({
  query,
  empty,
  renderRow,
  gap,
  ...columns
}: Props<Row>) {
  return (
    <QueryView query={query} empty={empty}>
      {rows => (
        <FlatList
          {...columns}
          keyboardShouldPersistTaps="handled"
          data={rows}
          renderItem={({ item }) => renderRow(item)}
          onEndReached={query.loadMore}
          ListFooterComponent={query.isLoadingMore ? LoadingState : undefined}
          contentContainerStyle={[styles.rows, { gap }]}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: SPACE.list, paddingVertical: 12 },
});
