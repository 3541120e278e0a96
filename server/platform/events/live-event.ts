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
  /** Some of the user's sessions ended, or their role or status changed. */
  | { type: 'account:changed'; userId: string }
  /** Raised in a process that was cut off and may have missed events. */
  | { type: 'bus:resumed' };
