import * as z from 'zod';
import { idSchema, timestampSchema } from './fields';
import { messageKindSchema } from './message';
import { coverSchema } from './photo';
import { publicUserSchema } from './user';

export const subjectRefSchema = z.object({
  subjectType: z.enum(['sale', 'item']),
  subjectId: idSchema,
});

export const threadSchema = z.object({
  id: idSchema,
  participantIds: z.array(idSchema).describe('The buyer, then the seller'),
  ...subjectRefSchema.shape,
  subject: z
    .object({ title: z.string(), cover: coverSchema })
    .nullable()
    .describe('Null once the sale or item is no longer available'),
  other: publicUserSchema
    .nullable()
    .describe('Null once their account is deleted'),
  lastMessageAt: timestampSchema,
  lastMessageText: z.string(),
  lastMessageKind: messageKindSchema.nullable(),
  unread: z.record(idSchema, z.int()),
  closed: z
    .enum(['sold', 'blocked', 'deleted'])
    .nullable()
    .describe('Why it is read-only. Only the blocker is told of a block'),
  canShareAddress: z.boolean(),
});

export type Thread = z.infer<typeof threadSchema>;
export type SubjectRef = z.infer<typeof subjectRefSchema>;
