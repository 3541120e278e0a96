export interface SharedLink {
  title: string;
  /** Without the link, which is added in the way that each system wants. */
  text: string;
  url: string;
}

export type ShareOutcome = 'shared' | 'copied' | 'cancelled' | 'failed';
