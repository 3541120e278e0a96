import * as z from 'zod';
import { idSchema, pointSchema } from '../fields';
import { RADIUS_KM } from '../limits';
import { messageSchema, newMessageSchema } from '../message';
import { notificationSchema } from '../notification';
import { radiusKmSchema } from './parameters';

export const SOCKET_PATH = '/socket';
export const CLOSE_UNAUTHENTICATED = 4401;
export const CLOSE_TOO_MANY_FRAMES = 4429;
export const MAX_WATCHED_SALES = 20;

function frame<Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape,
) {
  return z.object({ type: z.literal(type), ...shape });
}

/** Each watch replaces the socket's earlier watch of the same kind. */
export const clientFrameSchema = z.discriminatedUnion('type', [
  frame('auth', { token: z.string().catch('') }),
  frame('ping', {}),
  frame('area:watch', {
    ...pointSchema.shape,
    radius: radiusKmSchema.default(RADIUS_KM.default),
  }),
  frame('sales:watch', { saleIds: z.array(idSchema).max(MAX_WATCHED_SALES) }),
  frame('message:send', newMessageSchema.shape),
  frame('thread:read', { threadId: idSchema }),
]);

export const serverFrameSchema = z.discriminatedUnion('type', [
  frame('ready', {}),
  frame('pong', {}),
  frame('error', {
    id: z.string().optional(),
    status: z.int().describe('What an HTTP call would have answered'),
    code: z.string(),
    message: z.string(),
  }),
  // Anything that the client has fetched may be out of date.
  frame('resync', {}),
  frame('account:changed', {}),
  frame('sale:changed', { saleId: idSchema }),
  frame('opened:changed', { saleIds: z.array(idSchema), opened: z.boolean() }),
  frame('message:ack', {
    id: idSchema,
    message: messageSchema,
    masked: z.boolean(),
  }),
  frame('message:new', { message: messageSchema }),
  frame('address:shared', { saleId: idSchema }),
  frame('thread:read', { threadId: idSchema }),
  frame('notification:new', { notification: notificationSchema }),
  // A later post was combined into it, which calls for no sound.
  frame('notification:updated', { notification: notificationSchema }),
  frame('notifications:read', {}),
  frame('reports:changed', {}),
]);

export type ClientFrame = z.input<typeof clientFrameSchema>;
export type ServerFrame = z.output<typeof serverFrameSchema>;
