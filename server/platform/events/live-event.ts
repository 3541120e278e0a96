import type { Point } from '#domain/geo';

/** What processes tell each other. Send ids: an event must fit 8,000 bytes. */
export type LiveEvent =
  /** `points` are where the public saw the sale before and after. */
  | { type: 'sale:changed'; saleId: string; sellerId: string; points: Point[] }
  | {
      type: 'opened:changed';
      userId: string;
      saleIds: string[];
      opened: boolean;
    }
  /** `socketId` is where it came from, which needs no telling. */
  | {
      type: 'message:new';
      messageId: string;
      userIds: string[];
      socketId?: string;
    }
  | { type: 'thread:read'; threadId: string; userId: string; socketId: string }
  | {
      type: 'notification:new' | 'notification:updated';
      idsByUser: Record<string, string>;
    }
  | { type: 'notifications:read'; userId: string }
  /** Any process may carry on with it. */
  | { type: 'broadcast:unfinished' }
  /** A block or a ruling changed what these users may see. */
  | { type: 'visibility:changed'; userIds: string[] }
  | { type: 'reports:changed' }
  /** Some of the user's sessions ended, or their role or standing changed. */
  | { type: 'account:changed'; userId: string }
  /** Raised in a process that was cut off and may have missed events. */
  | { type: 'bus:resumed' };

export type EventOf<Type extends LiveEvent['type']> = LiveEvent & {
  type: Type;
};
