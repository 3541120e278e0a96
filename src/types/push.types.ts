export interface Notice {
  /** Showing the same id again replaces the earlier notice. */
  id: string;
  title: string;
  body: string;
  /** The app's path that a tap opens, such as `/item/123`. */
  link: string;
  /** No sound and no banner. */
  silent?: boolean;
}

export interface PushService {
  /** Asks for permission if it has to, and says whether notices will show. */
  register(): Promise<boolean>;
  /** A tap made before anyone listens, as at a cold start, waits for them. */
  onOpen(handler: (link: string) => void): () => void;
  /** Does nothing without permission. */
  show(notice: Notice): Promise<void>;
  /** Takes a delay, not a time, so that a wrong phone clock does not matter. */
  schedule(notice: Notice, delayMs: number): Promise<void>;
  /** The ids of the notices that are still to come. */
  scheduled(): Promise<string[]>;
  /** Withdraws a notice, whether shown or still to come. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** A browser forgets what was scheduled when its page closes. */
  remindsWhenClosed: boolean;
}
