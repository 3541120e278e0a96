import * as z from 'zod';
import { idSchema, timestampSchema } from './fields';
import { TEXT_LENGTH } from './limits';
import { photoUrlSchema } from './photo';
import { paragraphsSchema } from './text';

export const REPORT_REASONS = [
  'scam',
  'prohibited',
  'offensive',
  'spam',
  'other',
] as const;

export const reportTargetSchema = z.object({
  targetType: z.enum(['user', 'sale', 'item', 'message']),
  targetId: idSchema,
});

export const newReportSchema = reportTargetSchema.extend({
  reason: z.enum(REPORT_REASONS),
  note: paragraphsSchema(TEXT_LENGTH.reportNote).optional(),
});

export const reportStatusSchema = z.enum(['open', 'dismissed', 'actioned']);

export const reportSchema = reportTargetSchema.extend({
  id: idSchema,
  reporterId: idSchema,
  reason: z.enum(REPORT_REASONS),
  note: z.string(),
  status: reportStatusSchema,
  createdAt: timestampSchema,
});

/** A report as a moderator sees it. */
export const queuedReportSchema = reportSchema.extend({
  reportedText: z.string().describe('As it read when it was reported'),
  reportedPhotos: z.array(photoUrlSchema),
  targetState: z.enum(['shown', 'held', 'hidden', 'deleted']),
  owner: z
    .object({ id: idSchema, displayName: z.string(), suspended: z.boolean() })
    .nullable()
    .describe('Null once their account is deleted'),
});

export const moderationActionSchema = z
  .enum(['dismiss', 'hide', 'suspend', 'unhide', 'reinstate'])
  .describe('The last two undo a hide and a suspension');

export type Report = z.infer<typeof reportSchema>;
export type NewReport = z.infer<typeof newReportSchema>;
export type QueuedReport = z.infer<typeof queuedReportSchema>;
export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type ModerationAction = z.infer<typeof moderationActionSchema>;
