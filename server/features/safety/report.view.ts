import { toTimestamp } from '#domain/fields';
import type { QueuedReport, Report } from '#domain/report';
import { keyBy, pick } from 'es-toolkit';
import type { Knex } from 'knex';
import type { UserRow } from '../../platform/tables/accounts';
import type { ReportRow } from '../../platform/tables/safety';
import { findUsers } from '../accounts/users.store';
import { findModerationOf } from './targets.store';

export function toReport(row: ReportRow): Report {
  return {
    ...pick(row, ['id', 'reporterId', 'targetType', 'targetId']),
    ...pick(row, ['reason', 'note', 'status']),
    createdAt: toTimestamp(row.createdAt),
  };
}

const toOwner = ({ id, displayName, status }: UserRow) => ({
  id,
  displayName,
  suspended: status === 'suspended',
});

export async function toQueuedReports(
  db: Knex,
  rows: ReportRow[],
): Promise<QueuedReport[]> {
  const ownerIds = rows.map(row => row.ownerId);
  const [targets, owners] = await Promise.all([
    findModerationOf(db, rows),
    findUsers(db, ownerIds),
  ]);
  const ownersById = keyBy(owners.map(toOwner), owner => owner.id);

  return rows.map(row => {
    const target = targets.find(
      ({ targetType, targetId }) =>
        targetType === row.targetType && targetId === row.targetId,
    );
    return {
      ...toReport(row),
      ...pick(row, ['reportedText', 'reportedPhotos']),
      targetState: target ? (target.moderation ?? 'shown') : 'deleted',
      owner: ownersById[row.ownerId] ?? null,
    };
  });
}
