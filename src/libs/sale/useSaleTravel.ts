import type { SaleLocation } from '#domain/sale';
import { exactPointOf } from '#domain/sale-state';
import { knownPointOf } from '#domain/trip';
import { useTravel } from '../search/useTravel';

/** The way to the best point that this viewer has for a sale. */
export function useSaleTravel(sale: SaleLocation) {
  const travel = useTravel(knownPointOf(sale));
  const approximate = exactPointOf(sale) === null || sale.pinApproximate;
  return travel && { ...travel, approximate };
}
