import { useEffect, useState } from 'react';
import type { SaleCard } from '#domain/sale';
import { isNewSale } from '#domain/sale-state';
import { useFromNow } from '../clock/useNow';
import { useUser } from '../session/session';
import { isOpened, markOpened } from './opened';

/**
 * Marks the sale opened, and tells whether it is new to the viewer apart from
 * this viewing. The seller's arrival from Publish is not an opening.
 */
export function useFirstViewing(
  sale: SaleCard | undefined,
  justPublished = false,
): boolean {
  const user = useUser();
  const [onArrival, setOnArrival] = useState<{
    saleId: string;
    opened: boolean;
  }>();
  if (sale && sale.id !== onArrival?.saleId) {
    setOnArrival({ saleId: sale.id, opened: isOpened(sale) });
  }

  const isFromPublish = justPublished && sale?.sellerId === user?.id;
  const counts =
    sale !== undefined && sale.status !== 'draft' && !isFromPublish;
  const { id, createdAt } = sale ?? {};
  useEffect(() => {
    if (counts && id && createdAt) {
      void markOpened({ id, createdAt });
    }
  }, [counts, id, createdAt]);

  return useFromNow(
    now =>
      sale?.status === 'active' &&
      isNewSale(
        { createdAt: sale.createdAt, opened: onArrival?.opened ?? true },
        now,
      ),
  );
}
