import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { Page } from '#domain/api/parameters';
import { queryClient } from './query-client';

interface Dated {
  id: string;
  createdAt: string;
}

const newestFirst = (a: Dated, b: Dated) =>
  Date.parse(b.createdAt) - Date.parse(a.createdAt);

function withRecord(pages: Page<Dated>[], record: Dated): Page<Dated>[] {
  return pages.map((page, index) => {
    const others = page.results.filter(({ id }) => id !== record.id);
    const results =
      index === 0 ? [record, ...others].sort(newestFirst) : others;
    return { ...page, results };
  });
}

/** Puts a record that came over the socket into a cached, paged list. */
export function addToNewestFirst(queryKey: QueryKey, record: Dated): void {
  queryClient.setQueryData<InfiniteData<Page<Dated>>>(
    queryKey,
    list => list && { ...list, pages: withRecord(list.pages, record) },
  );
  // The reply on its way may be from before the record, and would drop it.
  if (queryClient.isFetching({ queryKey })) {
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  }
}
