import { REPORTS_TO_AUTO_HIDE } from '#domain/limits';
import type { NewReport } from '#domain/report';
import { DAY_MS } from '#domain/units';
import { randomUUID } from 'node:crypto';
import { inTransaction, type Context } from '../../platform/context';
import { invalid, notFound } from '../../platform/errors';
import { spendQuota, type Quota } from '../../platform/quota';
import type { ReportRow } from '../../platform/tables/safety';
import type { Member } from '../../policy/viewer';
import { moderate } from './moderation.service';
import {
  countTowardsHold,
  findOpenReport,
  lockTarget,
  markAsHolding,
  storeReport,
} from './reports.store';
import { findContent, type Content } from './targets.store';

const REPORTS: Quota = {
  name: 'reports',
  max: 50,
  windowMs: DAY_MS,
  message: 'You have sent many reports today. Try again tomorrow.',
};

export function fileReport(
  outer: Context,
  reporter: Member,
  input: NewReport,
): Promise<ReportRow> {
  return inTransaction(outer, async context => {
    const { db, bus, clock } = context;
    await lockTarget(db, input);
    const earlier = await findOpenReport(db, reporter.id, input);
    if (earlier) {
      return earlier;
    }

    const content = await findContent(db, reporter, input);
    if (!content) {
      throw notFound();
    }
    if (content.ownerId === reporter.id) {
      throw invalid({ targetId: "You can't report yourself." });
    }
    await spendQuota(context, REPORTS, reporter.id);
    const report = buildReport(reporter, input, content, clock.now());
    await storeReport(db, report);
    await bus.publish(db, { type: 'reports:changed' });

    const reporters = await countTowardsHold(db, report);
    if (reporters >= REPORTS_TO_AUTO_HIDE && !content.moderation) {
      await markAsHolding(db, report);
      await moderate(context, report, 'held');
    }
    return report;
  });
}

function buildReport(
  reporter: Member,
  { note = '', ...input }: NewReport,
  content: Content,
  now: number,
): ReportRow {
  return {
    ...input,
    id: randomUUID(),
    reporterId: reporter.id,
    ownerId: content.ownerId,
    note,
    reportedText: content.lines.join('\n').trim(),
    reportedPhotos: content.photos,
    status: 'open',
    causedHold: false,
    rank: now,
    createdAt: now,
  };
}
