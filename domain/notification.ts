import * as z from 'zod';
import { idSchema, timestampSchema } from './fields';

export const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  type: z.enum([
    'new_post',
    'message',
    'address_shared',
    'sale_moved',
    'sale_day_cancelled',
    'sale_ended',
    'address_revealed',
    'content_hidden',
  ]),
  refType: z.enum(['sale', 'item', 'seller', 'thread']),
  refId: idSchema.describe('What a tap opens'),
  actorName: z.string().describe('Who posted, wrote or changed it'),
  title: z.string().nullable().describe('Of the sale or item that it opens'),
  count: z.int().describe('How many posts or unread messages it stands for'),
  read: z.boolean(),
  createdAt: timestampSchema,
});

export type AppNotification = z.infer<typeof notificationSchema>;
export type NotificationType = AppNotification['type'];
