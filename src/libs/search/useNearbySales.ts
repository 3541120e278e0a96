import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { salesApi, type SaleSearch } from '#domain/api/sales';
import { pinOf } from '#domain/sale-state';
import { useLastPassed } from '../clock/useLastPassed';
import { useOnline } from '../hooks/useOnline';
import { useApiQuery, usePagedQuery } from '../queries/api-queries';
import { useFilters } from './filters';
import { useSearchCentre } from './useSearchCentre';

/** The search behind the Map, or null until there is a place to search. */
export function useSaleSearch(): SaleSearch | null {
  const centre = useSearchCentre();
  const { radiusKm, categories, date } = useFilters();
  return useMemo(
    () =>
      centre && {
        ...centre,
        radius: radiusKm,
        category: categories.length > 0 ? categories : undefined,
        date,
        onlyNew: false,
      },
    [centre, radiusKm, categories, date],
  );
}

/** The last search's results stand in only while the next one's can come. */
function usePlaceholder() {
  return useOnline() ? keepPreviousData : undefined;
}

export function useSaleCards(search: SaleSearch) {
  return usePagedQuery(
    salesApi.listSales,
    { query: search },
    { placeholderData: usePlaceholder() },
  );
}

/**
 * Every unfinished sale that the search finds. When the pins cannot be had (a
 * city's are too many to store for offline), the loaded cards stand in.
 */
export function useSalePins(search: SaleSearch) {
  const isOnline = useOnline();
  const cards = useSaleCards(search);
  const { data, isError, isPlaceholderData } = useApiQuery(
    salesApi.listSalePins,
    { query: search },
    {
      // The first cards never wait behind thousands of pins.
      enabled: cards.data !== undefined && !cards.isPlaceholderData,
      placeholderData: usePlaceholder(),
    },
  );

  const standIns = !data && (isError || !isOnline) ? cards.data : undefined;
  const all = useMemo(
    () => data?.results ?? standIns?.map(pinOf) ?? [],
    [data, standIns],
  );
  const now = useLastPassed(
    useMemo(() => all.map(pin => Date.parse(pin.endsAt)), [all]),
  );
  const pins = useMemo(
    () => all.filter(pin => Date.parse(pin.endsAt) > now),
    [all, now],
  );
  return { pins, isComplete: data !== undefined && !isPlaceholderData };
}
