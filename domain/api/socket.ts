import * as z from 'zod';
import { idSchema, pointSchema } from '../fields';
import { radiusKmSchema } from './parameters';

export const SOCKET_PATH = '/socket';
export const CLOSE_UNAUTHENTICATED = 4401;

function frame<Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape,
) {
  return z.object({ type: z.literal(type), ...shape });
}

export const clientFrameSchema = z.discriminatedUnion('type', [
  frame('auth', { token: z.string() }),
  frame('ping', {}),
  frame('area:watch', { ...pointSchema.shape, radius: radiusKmSchema }),
]);

export const serverFrameSchema = z.discriminatedUnion('type', [
  frame('ready', {}),
  frame('pong', {}),
  frame('error', {
    id: z.string().optional(),
    code: z.string(),
    message: z.string(),
  }),
  frame('sale:changed', { saleId: idSchema }),
  frame('opened:changed', { saleIds: z.array(idSchema), opened: z.boolean() }),
]);

export type ClientFrame = z.input<typeof clientFrameSchema>;
export type ServerFrame = z.output<typeof serverFrameSchema>;
