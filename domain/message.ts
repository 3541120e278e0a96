import * as z from 'zod';
import { idSchema, timestampSchema } from './fields';
import { TEXT_LENGTH } from './limits';
import { photoUrlSchema } from './photo';
import { saleLocationSchema } from './sale';
import { paragraphsSchema } from './text';

export const messageKindSchema = z.enum(['text', 'photo', 'address']);

export const messageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  senderId: idSchema,
  kind: messageKindSchema,
  body: z.string(),
  photoUrl: photoUrlSchema.optional(),
  saleId: idSchema.optional().describe('The sale whose address was shared'),
  address: saleLocationSchema
    .optional()
    .describe('Present for as long as the buyer may see it'),
  masked: z.boolean().describe('Contact details were taken out of the body'),
  hidden: z.boolean().describe('Its content is withheld by moderation'),
  createdAt: timestampSchema,
});

export const newMessageSchema = z.object({
  id: idSchema.describe('Repeating it acknowledges the first result'),
  threadId: idSchema,
  kind: messageKindSchema,
  body: paragraphsSchema(TEXT_LENGTH.message).optional(),
  photoUrl: photoUrlSchema.optional(),
});

export type Message = z.infer<typeof messageSchema>;
export type MessageKind = Message['kind'];
export type NewMessage = z.infer<typeof newMessageSchema>;
