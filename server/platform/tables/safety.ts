import type { Report } from '#domain/report';
import type { Knex } from 'knex';

/** Held by reports until a moderator looks, or hidden by one. */
export type Moderation = 'held' | 'hidden' | null;

export interface ReportRow extends Omit<Report, 'createdAt'> {
  ownerId: string;
  reportedText: string;
  reportedPhotos: string[];
  /** Whether this is one of the reports that put a hold on the target. */
  causedHold: boolean;
  /** The queue shows the highest first. */
  rank: number;
  createdAt: number;
}

type EncodedReportRow = Omit<ReportRow, 'reportedPhotos'> & {
  reportedPhotos: string;
};

declare module 'knex/types/tables' {
  interface Tables {
    blocks: { blockerId: string; blockedId: string; createdAt: number };
    reports: Knex.CompositeTableType<ReportRow, EncodedReportRow>;
  }
}
