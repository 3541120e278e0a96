import type { Knex } from 'knex';
import type { SaleRow } from '../../platform/tables/sales';

/** The sales that time alone revealed or ended after `since`, up to `until`. */
export async function findSalesChangedByTime(
  db: Knex,
  since: number,
  until: number,
): Promise<SaleRow[]> {
  const range: [number, number] = [since + 1, until];
  const [revealed, ended] = await Promise.all([
    db('sales').whereBetween('revealAt', range).whereNot({ status: 'draft' }),
    db('sales').whereBetween('endsAt', range).where({ status: 'active' }),
  ]);
  return [...revealed, ...ended];
}
