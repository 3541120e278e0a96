export type GoogleOutcome =
  | { status: 'signed-in'; idToken: string }
  | { status: 'cancelled' }
  | { status: 'failed' };
