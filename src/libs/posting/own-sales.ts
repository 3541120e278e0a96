import { salesApi } from '#domain/api/sales';
import type { Sale } from '#domain/sale';
import type { NewSale, SaleChanges } from '#domain/sale-input';
import { callApi } from '../../services/api.service';
import { apiQuery, refreshCalls } from '../queries/api-queries';
import { dropCached, refreshCached } from '../queries/cached-records';
import { queryClient } from '../queries/query-client';
import { syncReminders } from './reminders';

function refreshLists() {
  void refreshCalls(
    salesApi.listSales,
    salesApi.listSalePins,
    salesApi.listMySales,
  );
  void syncReminders();
}

function showEverywhere(sale: Sale) {
  const { queryKey } = apiQuery(salesApi.getSale, { params: { id: sale.id } });
  queryClient.setQueryData(queryKey, sale);
  void refreshCached(sale.id);
  refreshLists();
}

export async function createOwnSale(body: NewSale) {
  showEverywhere(await callApi(salesApi.createSale, { body }));
}

export async function changeOwnSale(id: string, body: SaleChanges) {
  showEverywhere(await callApi(salesApi.changeSale, { params: { id }, body }));
}

export async function deleteOwnSale(id: string) {
  await callApi(salesApi.deleteSale, { params: { id } });
  dropCached(id);
  refreshLists();
}
