import type { SaleCard } from '#domain/sale';

/** A sale, or the gap that one has left. */
export interface Row {
  id: string;
  sale?: SaleCard;
}

/**
 * Lays the latest cards out so that none of the held rows moves: arrivals go
 * last, and a sale that is no longer listed leaves its place empty.
 */
export function steadyRows(
  held: Row[],
  latest: SaleCard[],
  listed: { id: string }[],
): Row[] {
  const listedIds = new Set(listed.map(({ id }) => id));
  // A held sale that an arrival pushed onto the next page keeps its old card.
  const sales = new Map(
    held.map(({ id, sale }) => [id, listedIds.has(id) ? sale : undefined]),
  );
  latest.forEach(sale => sales.set(sale.id, sale));
  return Array.from(sales, ([id, sale]) => ({ id, sale }));
}
