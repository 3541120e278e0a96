import type { Context } from '../../platform/context';
import type { SaleRow } from '../../platform/tables/sales';

/** Runs in the transaction that saves a sale. `before` is null for a new one. */
export async function sendSaleNotices(
  _context: Context,
  _before: SaleRow | null,
  _after: SaleRow,
) {}
