import * as z from 'zod';
import { salesApi } from '#domain/api/sales';
import { ApiError, offlineError } from '../../services/api-error';
import { loadStorage } from '../../services/storage.service';
import { apiQuery, pagedQuery } from './api-queries';
import {
  findCached,
  forgetWithdrawnRecords,
  patchCached,
} from './cached-records';
import { MAX_CACHE_CHARACTERS, restoreCache, saveCache } from './kept-cache';
import { queryClient } from './query-client';

const detail = apiQuery(salesApi.getSale, { params: { id: 'a' } }).queryKey;
const listAt = lat =>
  pagedQuery(salesApi.listSales, { query: { lat, lng: 0 } }).queryKey;
const listed = () => queryClient.getQueryData(listAt(0)).pages[0].results;

async function failToRefresh(error) {
  const queryFn = () => Promise.reject(error);
  await queryClient.prefetchQuery({ queryKey: detail, queryFn, retry: false });
}

async function restart() {
  await saveCache();
  await loadStorage();
  restoreCache();
}

forgetWithdrawnRecords();

beforeEach(async () => {
  await loadStorage();
  restoreCache();
  const results = [
    { id: 'a', title: 'Newer' },
    { id: 'b', title: 'Other' },
  ];
  queryClient.setQueryData(
    detail,
    { id: 'a', title: 'Older', items: [] },
    { updatedAt: 1 },
  );
  queryClient.setQueryData(
    listAt(0),
    { pages: [{ results }] },
    { updatedAt: 2 },
  );
});

test('the latest copy that fits the schema is found', () => {
  expect(findCached(z.object({ title: z.string() }), 'a').title).toBe('Newer');
  expect(findCached(z.object({ items: z.array(z.any()) }), 'a').title).toBe(
    'Older',
  );
  expect(findCached(z.object({}), 'c')).toBeUndefined();
});

test('a patch reaches every copy, and replaces no other object', () => {
  const [, other] = listed();
  patchCached('a', { favorite: true });
  const patched = listed();
  expect(patched).toEqual([{ id: 'a', title: 'Newer', favorite: true }, other]);
  expect(patched[1]).toBe(other);
  expect(queryClient.getQueryData(detail).favorite).toBe(true);

  patchCached('a', { favorite: true });
  expect(listed()).toBe(patched);
});

test('a failed refresh keeps what was cached, also across a restart', async () => {
  await failToRefresh(offlineError());
  await restart();
  expect(queryClient.getQueryData(detail).title).toBe('Older');
});

test('a 404 removes the record everywhere', async () => {
  await saveCache();
  await failToRefresh(
    new ApiError(404, { code: 'not_found', message: 'Gone.' }),
  );
  await restart();
  expect(queryClient.getQueryData(detail)).toBeUndefined();
  expect(listed().map(sale => sale.id)).toEqual(['b']);
});

test('past its limit, the cache drops old searches before anything else', async () => {
  const searches = [1, 2, 3, 4, 5];
  for (const lat of searches) {
    const filler = 'x'.repeat(MAX_CACHE_CHARACTERS * 0.4);
    queryClient.setQueryData(listAt(lat), { filler }, { updatedAt: 10 + lat });
  }
  await restart();
  expect(searches.filter(lat => queryClient.getQueryData(listAt(lat)))).toEqual(
    [4, 5],
  );
  expect(queryClient.getQueryData(detail)).toBeDefined();
});

test('pins that would take all the room give way to everything else', async () => {
  const pins = apiQuery(salesApi.listSalePins, { query: {} }).queryKey;
  const filler = 'x'.repeat(MAX_CACHE_CHARACTERS - 100);
  queryClient.setQueryData(pins, { filler }, { updatedAt: 10 });
  await restart();
  expect(queryClient.getQueryData(pins)).toBeUndefined();
  expect(listed()).toHaveLength(2);
});
