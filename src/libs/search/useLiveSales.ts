import { useEffect, useState } from 'react';
import { salesApi, type SaleSearch } from '#domain/api/sales';
import { watchArea } from '../../services/socket.service';
import { useFrame } from '../hooks/useFrame';
import { refreshCalls } from '../queries/api-queries';
import { useSaleCards } from './useNearbySales';
import { lastLoadedCentre } from './whereabouts';

/** Spreads out the refreshes of everyone who is watching one area. */
const SPREAD_MS = 400;

/** Runs one refresh at a time, and one more for all that was heard meanwhile. */
function createRefresher() {
  let isWaiting = false;
  let previous = Promise.resolve();

  async function refresh() {
    await new Promise<void>(resolve =>
      setTimeout(resolve, Math.random() * SPREAD_MS),
    );
    isWaiting = false;
    await refreshCalls(salesApi.listSales, salesApi.listSalePins);
  }

  return () => {
    if (!isWaiting) {
      isWaiting = true;
      previous = previous.then(refresh);
    }
  };
}

/** Keeps the search's results current while connected, and at hand when not. */
export function useLiveSales(search: SaleSearch): void {
  const { lat, lng, radius } = search;
  const [refreshSoon] = useState(createRefresher);
  useEffect(() => watchArea({ lat, lng, radius }), [lat, lng, radius]);
  useFrame('sale:changed', refreshSoon);

  const { isSuccess, isPlaceholderData } = useSaleCards(search);
  useEffect(() => {
    if (isSuccess && !isPlaceholderData) {
      void lastLoadedCentre.set({ lat, lng });
    }
  }, [isSuccess, isPlaceholderData, lat, lng]);
}
