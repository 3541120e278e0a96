import type { Page, PageQuery } from '#domain/api/parameters';
import type { ReportTarget } from '#domain/report';
import type { Knex } from 'knex';
import { takeTurn } from '../../platform/database/dialect';
import { notFound } from '../../platform/errors';
import { newestFirst } from '../../platform/paging';
import type { ReportRow } from '../../platform/tables/safety';

/** A rank is a time. This lifts a hold above every report that is not one. */
const HOLD_RANK_BONUS = 10 ** 15;

const reportsOn = (db: Knex, { targetType, targetId }: ReportTarget) =>
  db('reports').where({ targetType, targetId });

/** Reports and rulings on one target take turns. */
export const lockTarget = (transaction: Knex, { targetId }: ReportTarget) =>
  takeTurn(transaction, `reports:${targetId}`);

export async function getReport(db: Knex, id: string): Promise<ReportRow> {
  const report = await db('reports').where({ id }).first();
  if (!report) {
    throw notFound();
  }
  return report;
}

export function findOpenReport(
  db: Knex,
  reporterId: string,
  target: ReportTarget,
) {
  return reportsOn(db, target).where({ reporterId, status: 'open' }).first();
}

export async function storeReport(db: Knex, report: ReportRow) {
  const reportedPhotos = JSON.stringify(report.reportedPhotos);
  await db('reports').insert({ ...report, reportedPhotos });
}

/** Open reports, but for those by people who have put a hold on it before. */
export async function countTowardsHold(db: Knex, target: ReportTarget) {
  const spent = reportsOn(db, target).where({ causedHold: true });
  const ids = await reportsOn(db, target)
    .where({ status: 'open' })
    .whereNotIn('reporterId', spent.select('reporterId'))
    .pluck('id');
  return ids.length;
}

export async function markAsHolding(db: Knex, target: ReportTarget) {
  await reportsOn(db, target)
    .where({ status: 'open', causedHold: false })
    .update({ causedHold: true })
    .increment('rank', HOLD_RANK_BONUS);
}

/** Settles this report, and every open one on the same target. */
export function settleReports(
  db: Knex,
  report: ReportRow,
  status: 'dismissed' | 'actioned',
  now: number,
): Promise<ReportRow[]> {
  return reportsOn(db, report)
    .where(unsettled =>
      unsettled.where({ status: 'open' }).orWhere({ id: report.id }),
    )
    .update({ status, rank: now })
    .returning('*');
}

export function listReports(
  db: Knex,
  status: ReportRow['status'],
  page: PageQuery,
): Promise<Page<ReportRow>> {
  return newestFirst<ReportRow>(db('reports').where({ status }), page, {
    columns: ['rank', 'id'],
    positionOf: report => [report.rank, report.id],
  });
}

export async function countOpenReports(db: Knex): Promise<number> {
  const [counts] = await db('reports')
    .where({ status: 'open' })
    .count({ open: '*' });
  return Number(counts?.open);
}
