import { useEffect, useMemo } from 'react';
import type { SaleSearch } from '#domain/api/sales';
import { hasEnded } from '#domain/sale-state';
import { serverNow } from '../../libs/clock/server-clock';
import { newAmong, useNewCount } from '../../libs/new-sales/useNewCount';
import { useSaleCards, useSalePins } from '../../libs/search/useNearbySales';

const NONE: never[] = [];
const ROWS_TO_FILL_A_SCREEN = 12;

/** The pins and cards that the Map shows: none ended, and only new ones if asked. */
export function useShownSales(search: SaleSearch, onlyNew: boolean) {
  const { pins: allPins, isComplete } = useSalePins(search);
  const allCards = useSaleCards(search);
  const query = useSaleCards({ ...search, onlyNew });
  // Offline, the new ones are picked out of whatever was loaded.
  const loadedCards = query.data ?? allCards.data;

  // Unless it filters the Map, an opening must not render the Map again.
  const newCount = useNewCount(onlyNew ? allPins : NONE);

  const pins = useMemo(() => {
    if (!onlyNew) {
      return allPins;
    }
    return newCount > 0 ? newAmong(allPins, serverNow()) : NONE;
  }, [allPins, onlyNew, newCount]);

  // The pins change whenever a sale ends or stops being new, so they set the time.
  const asOf = useMemo(() => ({ pins, now: serverNow() }), [pins]);
  const cards = useMemo(() => {
    const unfinished = loadedCards?.filter(card => !hasEnded(card, asOf.now));
    return onlyNew && unfinished ? newAmong(unfinished, asOf.now) : unfinished;
  }, [loadedCards, onlyNew, asOf]);

  // The server cannot leave out what a guest opened, so a page may come up short.
  const { hasNextPage, fetchNextPage } = query;
  const isShort =
    hasNextPage &&
    (cards?.length ?? 0) < Math.min(pins.length, ROWS_TO_FILL_A_SCREEN);
  useEffect(() => {
    if (isShort) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }, [isShort, loadedCards, fetchNextPage]);

  const isLoaded = isComplete && !query.isPlaceholderData;
  return { allPins, pins, isLoaded, cards, query };
}

export type ShownSales = ReturnType<typeof useShownSales>;
