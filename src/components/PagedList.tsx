import type { ComponentProps, ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACE } from '../libs/theme/measures';
import { LoadingState } from './LoadingState';
import { QueryView } from './QueryView';

type ViewProps<Row> = ComponentProps<typeof QueryView<Row[]>>;

interface Props<Row> extends Pick<ViewProps<Row>, 'empty'> {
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
}: Props<Row>) {
  return (
    <QueryView query={query} empty={empty}>
      {rows => (
        <FlatList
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
