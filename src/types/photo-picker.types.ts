export type PhotoSource = 'camera' | 'library';

export interface PhotoFacts {
  /** Absent where the system gives the file a meaningless one. */
  name?: string;
  bytes: number;
}

export type PickOutcome<Photo extends PhotoFacts> =
  /** Some pickers ignore the limit, so there may be more than was asked. */
  | { status: 'picked'; photos: Photo[] }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'no-camera' }
  | { status: 'failed' };
