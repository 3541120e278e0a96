import { clientFrameSchema } from '#domain/api/socket';
import * as z from 'zod';
import { toMessage } from '../features/messaging/message.view';
import { sendMessage } from '../features/messaging/messages.service';
import { markThreadRead } from '../features/messaging/threads.service';
import {
  invalid,
  parseOrRefuse,
  Refusal,
  unauthenticated,
} from '../platform/errors';
import type { Member } from '../policy/viewer';
import type { Connection } from './connection';
import type { Hub } from './hub';

type Frame = z.output<typeof clientFrameSchema>;

const CLOSE_INTERNAL_ERROR = 1011;

/** Lets a client match an error to a frame that is otherwise invalid. */
const identifiedSchema = z.object({ id: z.string().max(100) });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw invalid({ frame: 'Expected a JSON object.' });
  }
}

async function requireMember(hub: Hub, from: Connection): Promise<Member> {
  const member = await hub.identify(from);
  if (!member) {
    throw unauthenticated();
  }
  return member;
}

async function handle(hub: Hub, from: Connection, frame: Frame) {
  const { context } = hub;
  switch (frame.type) {
    case 'auth':
      from.token = frame.token;
      if (await hub.identify(from)) {
        from.send({ type: 'ready' });
      }
      break;
    case 'ping':
      from.send({ type: 'pong' });
      break;
    case 'area:watch':
      from.area = frame;
      break;
    case 'sales:watch':
      from.saleIds = frame.saleIds;
      break;
    case 'message:send': {
      const sender = await requireMember(hub, from);
      const row = await sendMessage(context, sender, frame, from.id);
      const message = await toMessage(context, sender, row);
      const { id, masked } = message;
      from.send({ type: 'message:ack', id, message, masked });
      break;
    }
    case 'thread:read': {
      const reader = await requireMember(hub, from);
      await markThreadRead(context, reader, frame.threadId, from.id);
      break;
    }
  }
}

/**
 * A refusal is answered. Any other failure closes the socket, so that the
 * client sends again all that was not acknowledged, in its first order.
 */
export async function receiveFrame(hub: Hub, from: Connection, text: string) {
  let json: unknown;
  try {
    json = parseJson(text);
    await handle(hub, from, parseOrRefuse(clientFrameSchema, json));
  } catch (error) {
    if (!(error instanceof Refusal)) {
      from.socket.close(CLOSE_INTERNAL_ERROR);
      throw error;
    }
    const { status, code, message } = error;
    const id = identifiedSchema.safeParse(json).data?.id;
    from.send({ type: 'error', id, status, code, message });
  }
}
