import { useSyncExternalStore } from 'react';
import { isNewSale } from '#domain/sale-state';
import { useFromNow } from '../clock/useNow';
import { isOpened, openedNotes, type Openable } from './opened';

/** Renders again only when the answer for this one sale changes. */
export function useIsNew(sale: Openable): boolean {
  const opened = useSyncExternalStore(openedNotes.subscribe, () =>
    isOpened(sale),
  );
  return useFromNow(now =>
    isNewSale({ createdAt: sale.createdAt, opened }, now),
  );
}
