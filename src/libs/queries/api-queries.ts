import {
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type * as z from 'zod';
import type { Endpoint, InputOf, ResponseOf } from '#domain/api/endpoint';
import type { Page } from '#domain/api/parameters';
import { callApi } from '../../services/api.service';
import { queryClient } from './query-client';

type Cursor = string | undefined;

interface PagedEndpoint extends Endpoint {
  query: z.ZodObject;
  response: z.ZodType<Page<{ id: string }>>;
}

type PageOf<Call extends PagedEndpoint> = z.output<Call['response']>;
type ResultOf<Call extends PagedEndpoint> = PageOf<Call>['results'][number];

type Options<Reply, Data> = Omit<
  UseQueryOptions<Reply, Error, Data>,
  'queryKey' | 'queryFn'
>;

type PagedOptions<Call extends PagedEndpoint> = Pick<
  UseInfiniteQueryOptions<
    PageOf<Call>,
    Error,
    ResultOf<Call>[],
    QueryKey,
    Cursor
  >,
  'enabled' | 'placeholderData' | 'staleTime' | 'subscribed'
>;

/** Every query's key is this, then the call's input. */
export const keyOfCall = ({ method, path }: Endpoint): QueryKey => [
  method,
  path,
];

export function apiQuery<Call extends Endpoint>(
  endpoint: Call,
  input: InputOf<Call>,
) {
  return queryOptions<ResponseOf<Call>>({
    queryKey: [...keyOfCall(endpoint), input],
    queryFn: () => callApi(endpoint, input),
  });
}

export function useApiQuery<Call extends Endpoint, Data = ResponseOf<Call>>(
  endpoint: Call,
  input: InputOf<Call>,
  options?: Options<ResponseOf<Call>, Data>,
) {
  const { queryKey, queryFn } = apiQuery(endpoint, input);
  return useQuery<ResponseOf<Call>, Error, Data>({
    queryKey,
    queryFn,
    ...options,
  });
}

export function pagedQuery<Call extends PagedEndpoint>(
  endpoint: Call,
  input: InputOf<Call>,
) {
  const { query } = input as { query?: object };
  const queryKey: QueryKey = [...keyOfCall(endpoint), input, 'pages'];
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam: cursor }) =>
      callApi(endpoint, { ...input, query: { ...query, cursor } }) as Promise<
        PageOf<Call>
      >,
    initialPageParam: undefined as Cursor,
    getNextPageParam: (page): Cursor => page.next ?? undefined,
  });
}

/** A record that moved between two requests is on both pages. */
function joinPages<Result extends { id: string }>({
  pages,
}: InfiniteData<Page<Result>>): Result[] {
  const results = pages.flatMap(page => page.results);
  return [...new Map(results.map(result => [result.id, result])).values()];
}

/** The pages loaded so far, as one list. */
export function usePagedQuery<Call extends PagedEndpoint>(
  endpoint: Call,
  input: InputOf<Call>,
  options?: PagedOptions<Call>,
) {
  const list = useInfiniteQuery({
    ...pagedQuery(endpoint, input),
    ...options,
    select: joinPages<ResultOf<Call>>,
  });

  async function loadMore() {
    // Asking for a page during a refresh would cancel one or the other.
    if (list.isRefetching) {
      await list.refetch({ cancelRefetch: false });
    }
    if (list.hasNextPage) {
      await list.fetchNextPage({ cancelRefetch: false });
    }
  }

  return { ...list, loadMore, isLoadingMore: list.isFetchingNextPage };
}

/** Fetches again what these calls gave, whatever their input was. */
export async function refreshCalls(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(
    endpoints.map(async endpoint => {
      const filter = { queryKey: keyOfCall(endpoint) };
      // A first fetch that is under way would otherwise stand, though it is old.
      await queryClient.cancelQueries({ ...filter, type: 'active' });
      await queryClient.invalidateQueries(filter);
    }),
  );
}
