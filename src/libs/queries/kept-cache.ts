import type { Query, QueryKey } from '@tanstack/react-query';
import { systemApi } from '#domain/api/system';
import { SECOND_MS } from '#domain/units';
import { reportFault } from '../../services/crash-reports.service';
import { settings } from '../../services/settings.service';
import { defineStored } from '../storage/stored-value';
import { queryClient, READS } from './query-client';

/** Android cannot read back a value of more than 2 MB: 3 bytes each at most. */
export const MAX_CACHE_CHARACTERS = 650_000;
const SAVE_DELAY_MS = SECOND_MS;

interface KeptReply {
  key: QueryKey;
  data: unknown;
  updatedAt: number;
}

const kept = defineStored<KeptReply[]>({
  name: 'cache',
  // A release may expect fields that older replies lack.
  version: settings.version,
  scope: 'account',
  initial: [],
});

const sizes = new WeakMap<object, number>();

const pathOf = (query: Query) => query.queryKey[1];

function sizeOf({ state }: Query): number {
  const data: object = Object(state.data);
  const size = sizes.get(data) ?? JSON.stringify(data).length;
  sizes.set(data, size);
  return size;
}

/**
 * The latest reply to each call, then the one before it, and so on, so that a
 * morning of moving the map does not push Saved or the Inbox out. Small ones
 * lead each round, so that a city's pins do not either.
 */
function mostUsefulFirst(queries: Query[]): Query[] {
  const countByPath = new Map<unknown, number>();
  return queries
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(query => {
      const round = countByPath.get(pathOf(query)) ?? 0;
      countByPath.set(pathOf(query), round + 1);
      return { query, round };
    })
    .sort((a, b) => a.round - b.round || sizeOf(a.query) - sizeOf(b.query))
    .map(({ query }) => query);
}

/** Stores what fits, and frees the memory of the rest unless it is on screen. */
export async function saveCache(): Promise<void> {
  const cache = queryClient.getQueryCache();
  const answered = cache.findAll({
    queryKey: READS,
    predicate: query => query.state.data !== undefined,
  });
  const replies: KeptReply[] = [];
  let room = MAX_CACHE_CHARACTERS;
  for (const query of mostUsefulFirst(answered)) {
    const size = sizeOf(query) + query.queryHash.length;
    if (size <= room) {
      room -= size;
      const { data, dataUpdatedAt: updatedAt } = query.state;
      replies.push({ key: query.queryKey, data, updatedAt });
    } else if (query.getObserversCount() === 0) {
      cache.remove(query);
    }
  }
  if (!isAlreadyKept(replies)) {
    await kept.set(replies).catch(reportFault);
  }
}

/** A refresh that changes nothing gives the very same object. */
function isAlreadyKept(replies: KeptReply[]): boolean {
  const before = new Set(kept.get().map(reply => reply.data));
  return (
    replies.length === before.size &&
    replies.every(reply => before.has(reply.data))
  );
}

export function restoreCache(): void {
  queryClient.clear();
  for (const { key, data, updatedAt } of kept.get()) {
    queryClient.setQueryData(key, data, { updatedAt });
  }
  void queryClient.invalidateQueries();
}

export function saveCacheAsItChanges(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated') {
      timer ??= setTimeout(() => {
        timer = undefined;
        void saveCache();
      }, SAVE_DELAY_MS);
    }
  });
  return () => {
    stop();
    clearTimeout(timer);
  };
}

/** Forgets all that was fetched for the account. */
export function clearCache(): Promise<void> {
  queryClient
    .getQueryCache()
    .findAll({ predicate: query => pathOf(query) !== systemApi.getConfig.path })
    .forEach(query => query.reset());
  return kept.clear();
}
