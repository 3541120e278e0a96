import { itemsApi } from '#domain/api/items';
import type { Item } from '#domain/item';
import type { ItemChanges, NewItem } from '#domain/item-input';
import { callApi } from '../../services/api.service';
import { apiQuery, refreshCalls } from '../queries/api-queries';
import { dropCached, refreshCached } from '../queries/cached-records';
import { queryClient } from '../queries/query-client';

function showEverywhere(item: Item) {
  const { queryKey } = apiQuery(itemsApi.getItem, { params: { id: item.id } });
  queryClient.setQueryData(queryKey, item);
  void refreshCached(item.id);
  void refreshCalls(itemsApi.listItems, itemsApi.listMyItems);
  if (item.saleId) {
    void refreshCached(item.saleId);
  }
}

export async function createOwnItem(body: NewItem) {
  showEverywhere(await callApi(itemsApi.createItem, { body }));
}

export async function changeOwnItem(id: string, body: ItemChanges) {
  showEverywhere(await callApi(itemsApi.changeItem, { params: { id }, body }));
}

export async function deleteOwnItem(id: string) {
  await callApi(itemsApi.deleteItem, { params: { id } });
  dropCached(id);
}
