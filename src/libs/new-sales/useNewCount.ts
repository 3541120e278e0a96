import { useMemo, useSyncExternalStore } from 'react';
import { isNewSale, newUntil } from '#domain/sale-state';
import { useLastPassed } from '../clock/useLastPassed';
import { isOpened, openedNotes, type Openable } from './opened';

export function newAmong<Sale extends Openable>(
  sales: readonly Sale[],
  now: number,
): Sale[] {
  const notes = openedNotes.get();
  return sales.filter(sale =>
    isNewSale(
      { createdAt: sale.createdAt, opened: isOpened(sale, notes) },
      now,
    ),
  );
}

/** Renders again only when the count changes, or one of the sales turns old. */
export function useNewCount(sales: readonly Openable[]): number {
  const deadlines = useMemo(
    () => sales.map(sale => newUntil(Date.parse(sale.createdAt))),
    [sales],
  );
  const now = useLastPassed(deadlines);
  const recent = useMemo(
    () =>
      sales.filter(({ createdAt }) =>
        isNewSale({ createdAt, opened: false }, now),
      ),
    [sales, now],
  );

  return useSyncExternalStore(openedNotes.subscribe, () => {
    const notes = openedNotes.get();
    return recent.filter(sale => !isOpened(sale, notes)).length;
  });
}
